import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { IconName } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { type PressHandler, usePressGuard } from '../usePressGuard.ts';
import { Icon } from './Icon.tsx';

export interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: PressHandler;
    color?: ColorName;
    disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'primary', disabled }: IconButtonProps): ReactElement {
    const { handlePress } = usePressGuard(onPress);

    return (
        <PaperIconButton
            icon={() => <Icon name={icon} color={disabled ? 'outline' : color} />}
            accessibilityLabel={label}
            disabled={disabled}
            onPress={handlePress}
            hitSlop={0}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, margin: 0, borderRadius: radii.round },
});
