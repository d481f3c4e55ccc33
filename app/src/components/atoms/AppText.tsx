import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { customText } from 'react-native-paper';
import type { ColorName } from '../../theme/colors.ts';
import type { TextVariant } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';

const Text = customText<TextVariant>();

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
    children,
    ...textProps
}: AppTextProps): ReactElement {
    const colors = useColors();

    return (
        <Text {...textProps} variant={variant} style={[styles.text, { color: colors[color], textAlign: align }, style]}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    // Text in a row wraps instead of pushing its siblings off the screen.
    text: { flexShrink: 1, maxWidth: '100%' },
});
