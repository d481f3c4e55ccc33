import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import type { PressHandler } from '../usePressGuard.ts';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

export interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: PressHandler;
    color?: ColorName;
    disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'primary', disabled }: IconButtonProps): ReactElement {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
            <Icon name={icon} color={disabled ? 'outline' : color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
    },
});
