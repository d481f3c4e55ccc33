import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { IconButton, type IconButtonProps } from '../components/atoms/IconButton.tsx';

/** Sets the screen's title, and the icon button at the end of its header. */
export function useHeader(title: string, action?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): void {
    const navigation = useNavigation();
    const { icon, label, onPress } = action ?? {};
    // Keeps an inline handler out of the dependencies below, because setOptions renders the whole navigator.
    const latestOnPress = useRef(onPress);

    useLayoutEffect(() => {
        latestOnPress.current = onPress;
    });

    useLayoutEffect(() => {
        navigation.setOptions({
            title,
            headerRight:
                icon && label
                    ? () => <IconButton icon={icon} label={label} onPress={() => latestOnPress.current?.()} />
                    : undefined,
        });
    }, [navigation, title, icon, label]);
}
