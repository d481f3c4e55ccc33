import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Icon } from '../atoms/Icon.tsx';

interface ChipProps {
    label: string;
    icon?: IconName;
    checked: boolean;
    onPress: () => void;
}

function Chip({ label, icon, checked, onPress }: ChipProps): ReactElement {
    const colors = useColors();
    const contentColor = checked ? 'primary' : 'onSurface';
    const checkedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };

    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={checked}
            onPress={onPress}
            style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
        >
            <View style={[styles.chip, checked ? checkedStyle : { borderColor: colors.outlineVariant }]}>
                {icon && <Icon name={icon} color={contentColor} size={16} />}
                <AppText variant="label" color={contentColor}>
                    {label}
                </AppText>
            </View>
        </Pressable>
    );
}

interface ChoiceChipsProps<Value> {
    /** The group's accessible name. It is not displayed. */
    label: string;
    options: readonly { value: Value; label: string; icon?: IconName }[];
    value: Value;
    onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Chip
                    key={option.label}
                    label={option.label}
                    icon={option.icon}
                    checked={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // The chips' touch targets extend into the gaps around the group.
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
    touchTarget: {
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE,
        maxWidth: '100%',
        paddingVertical: spacing.xs,
    },
    pressed: { opacity: 0.6 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderWidth: 1,
        borderRadius: radii.round,
    },
});
