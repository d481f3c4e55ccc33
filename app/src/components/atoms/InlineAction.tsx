import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors.ts';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import type { PressHandler } from '../usePressGuard.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

export interface InlineActionProps {
    label: string;
    onPress: PressHandler;
    accessibilityLabel?: string;
    color?: ColorName;
}

/** A text button whose label aligns with the surrounding text. */
export function InlineAction({
    label,
    onPress,
    accessibilityLabel = label,
    color = 'primary',
}: InlineActionProps): ReactElement {
    return (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.action}>
            <AppText variant="label" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: {
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE,
        marginHorizontal: -spacing.md,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
});
