import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { type PressHandler, usePressGuard } from '../usePressGuard.ts';

type TouchableProps = AccessibilityProps & {
    onPress: PressHandler;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
};

export function Touchable({ onPress, role = 'button', children, ...rippleProps }: TouchableProps): ReactElement {
    const { handlePress } = usePressGuard(onPress);

    // `borderless` clips the ripple to the border radius, and TouchableRipple accepts exactly one child.
    return (
        <TouchableRipple {...rippleProps} borderless role={role} onPress={handlePress}>
            <>{children}</>
        </TouchableRipple>
    );
}
