import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { DISABLED_OPACITY, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { type PressHandler, usePressGuard } from '../usePressGuard.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

type ButtonVariant = 'primary' | 'outlined' | 'text' | 'destructive';

const variantColors: Record<ButtonVariant, { content: ColorName; background?: ColorName; border?: ColorName }> = {
    primary: { content: 'onPrimary', background: 'primary' },
    outlined: { content: 'primary', border: 'outlineVariant' },
    text: { content: 'primary' },
    destructive: { content: 'error', border: 'outlineVariant' },
};

interface ButtonProps {
    label: string;
    onPress: PressHandler;
    variant?: ButtonVariant;
    icon?: IconName;
    disabled?: boolean;
    busy?: boolean;
}

/** Unlike Paper's Button, wraps its label at large text sizes. */
export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    disabled = false,
    busy = false,
}: ButtonProps): ReactElement {
    const colors = useColors();
    const { isRunning, handlePress } = usePressGuard(onPress);
    const { content, background, border } = variantColors[variant];
    const isBusy = busy || isRunning;

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            onPress={handlePress}
            style={[
                styles.button,
                background && { backgroundColor: colors[background] },
                border && { borderWidth: 1, borderColor: colors[border] },
                disabled && styles.disabled,
            ]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
            {!isBusy && icon && <Icon name={icon} color={content} size={20} />}
            <AppText variant="subtitle" color={content} align="center">
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
    },
    disabled: { opacity: DISABLED_OPACITY },
});
