import { type ReactElement, type ReactNode, use } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { DISABLED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { Touchable } from '../atoms/Touchable.tsx';
import type { PressHandler } from '../usePressGuard.ts';
import { RowGroupContext } from './RowGroup.tsx';

export interface ListRowContent {
    icon?: IconName;
    title: string;
    subtitle?: string;
    disabled?: boolean;
}

type ListRowProps = ListRowContent &
    Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
        color?: ColorName;
        trailing: ReactNode;
        onPress: PressHandler;
    };

/** The layout of the settings, switch, checkbox and radio rows. */
export function ListRow({
    icon,
    title,
    subtitle,
    color = 'onSurface',
    trailing,
    ...touchableProps
}: ListRowProps): ReactElement {
    const colors = useColors();
    const isInGroup = use(RowGroupContext);

    return (
        <Touchable
            {...touchableProps}
            aria-label={title}
            accessibilityHint={subtitle}
            style={[
                styles.row,
                isInGroup ? styles.grouped : styles.standalone,
                touchableProps.disabled && styles.disabled,
            ]}
        >
            {icon && isInGroup && (
                <Icon name={icon} size={22} color={color === 'onSurface' ? 'onSurfaceVariant' : color} />
            )}
            {icon && !isInGroup && (
                <View style={[styles.iconRing, { borderColor: colors.outlineVariant }]}>
                    <Icon name={icon} size={20} color={color} />
                </View>
            )}
            <Column grow>
                <AppText color={color}>{title}</AppText>
                {subtitle ? (
                    <AppText variant="caption" color="onSurfaceVariant" numberOfLines={4}>
                        {subtitle}
                    </AppText>
                ) : null}
            </Column>
            {trailing}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: TOUCH_TARGET_SIZE },
    grouped: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    standalone: {
        marginHorizontal: -spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
    },
    disabled: { opacity: DISABLED_OPACITY },
    iconRing: { padding: spacing.sm, borderWidth: 1, borderRadius: radii.round },
});
