import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { AppText } from './AppText.tsx';
import type { IconButtonProps } from './IconButton.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Touchable } from './Touchable.tsx';

export function RoundAction({ icon, label, onPress, disabled }: Omit<IconButtonProps, 'color'>): ReactElement {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.action}>
            <IconCircle icon={icon} tone={disabled ? 'neutral' : 'primary'} size={TOUCH_TARGET_SIZE} />
            <AppText variant="caption" color={disabled ? 'onSurfaceVariant' : 'onSurface'} align="center">
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: { alignItems: 'center', gap: spacing.xs, minWidth: 64, padding: spacing.xs, borderRadius: radii.control },
});
