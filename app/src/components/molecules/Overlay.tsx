import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

/** Registers an open overlay, and returns the function that unregisters it. */
const RegisterOverlayContext = createContext<(() => () => void) | null>(null);

/** Hides the screen from screen readers while an overlay is open. Paper's Modal does that only on iOS. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
    const [overlayCount, setOverlayCount] = useState(0);

    const registerOverlay = useCallback(() => {
        setOverlayCount((count) => count + 1);

        return () => setOverlayCount((count) => count - 1);
    }, []);

    return (
        <RegisterOverlayContext value={registerOverlay}>
            <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.host}>
                {children}
            </View>
        </RegisterOverlayContext>
    );
}

interface OverlayProps extends PropsWithChildren {
    onDismiss: () => void;
    style?: StyleProp<ViewStyle>;
}

/**
 * Shows its children over a backdrop while mounted. It is a portal and not a native modal, because iOS cannot
 * present a dialog or the share sheet while a native modal is closing.
 */
export function Overlay({ onDismiss, style, children }: OverlayProps): ReactElement {
    const { t } = useTranslation();
    const registerOverlay = use(RegisterOverlayContext);

    useEffect(() => {
        Keyboard.dismiss();

        return registerOverlay?.();
    }, [registerOverlay]);

    return (
        <Portal>
            <Modal
                visible
                onDismiss={onDismiss}
                overlayAccessibilityLabel={t('actions.dismiss')}
                style={style}
                contentContainerStyle={styles.content}
            >
                {children}
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    host: { flex: 1 },
    content: { shadowOpacity: 0, elevation: 0 },
});
