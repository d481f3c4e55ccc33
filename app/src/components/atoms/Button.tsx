import { type ReactElement, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { DialogVisibilityContext } from '../dialogVisibilityContext.ts';
import { type PressHandler, usePressGuard } from '../usePressGuard.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

type ButtonVariant = 'primary' | 'outlined' | 'text' | 'destructive';

interface ButtonColors {
    content: ColorName;
    background?: ColorName;
    border?: ColorName;
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
    primary: { content: 'onPrimary', background: 'primary' },
    outlined: { content: 'primary', border: 'outlineVariant' },
    text: { content: 'primary' },
    destructive: { content: 'error', border: 'outlineVariant' },
};

/** Neutral colors, because a faded accent color still looks enabled in the dark theme. */
function getDisabledColors(variant: ButtonVariant): ButtonColors {
    const { background, border } = variantColors[variant];

    return { content: 'outline', background: background && 'secondaryContainer', border };
}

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
    const isDialogVisible = use(DialogVisibilityContext);
    const { content, background, border } = disabled ? getDisabledColors(variant) : variantColors[variant];
    const isBusy = busy || isRunning;
    // A handler that awaits a confirmation has not started its work yet.
    const hasSpinner = isBusy && !isDialogVisible;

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
            ]}
        >
            {hasSpinner && <ActivityIndicator aria-hidden color={colors[content]} />}
            {!hasSpinner && icon && <Icon name={icon} color={content} size={20} />}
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
        padding: spacing.sm,
        borderRadius: radii.control,
    },
});
