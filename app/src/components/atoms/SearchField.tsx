import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { inputStyles } from './inputStyles.ts';

interface SearchFieldProps {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();

    return (
        <View style={[styles.box, { backgroundColor: colors.secondaryContainer }]}>
            <Icon name="search" size={20} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                cursorColor={colors.primary}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                value={value}
                onChangeText={onChangeText}
                style={[inputStyles.text, styles.input, { color: colors.onSurface }]}
            />
            {value !== '' && (
                <IconButton
                    icon="close"
                    label={t('actions.clearSearch')}
                    color="onSurfaceVariant"
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.md,
        borderRadius: radii.control,
    },
    input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE },
});
