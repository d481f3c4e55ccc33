import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors.ts';
import { type TextVariant, typography } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';

type AppTextProps = TextProps & {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
};

export function AppText({
    variant = 'body',
    color = 'onSurface',
    align,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const colors = useColors();

    return (
        <Text
            {...textProps}
            style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
        />
    );
}

const styles = StyleSheet.create({
    // Text in a row wraps instead of pushing its siblings off the screen.
    text: { flexShrink: 1, maxWidth: '100%' },
});
