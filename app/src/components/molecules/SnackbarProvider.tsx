import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

const DISPLAY_DURATION_MS = 3500;
/** Clears a footer of two buttons, or the tab bar with one button above it. */
const BOTTOM_OFFSET = 128;

type ShowSnackbar = (message: string) => void;

const SnackbarContext = createContext<ShowSnackbar>(() => {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
});

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
    const [message, setMessage] = useState<string | null>(null);

    const showSnackbar = useCallback<ShowSnackbar>((text) => {
        setMessage(text);

        // Paper marks the snackbar as a live region, which iOS does not have.
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, []);

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {message !== null && (
                <Portal>
                    <View style={styles.layer}>
                        <Snackbar
                            key={message}
                            visible
                            elevation={0}
                            duration={DISPLAY_DURATION_MS}
                            onDismiss={() => setMessage(null)}
                        >
                            {message}
                        </Snackbar>
                    </View>
                </Portal>
            )}
        </SnackbarContext>
    );
}

export function useSnackbar(): ShowSnackbar {
    return use(SnackbarContext);
}

const styles = StyleSheet.create({
    layer: { flex: 1, marginBottom: BOTTOM_OFFSET, pointerEvents: 'none' },
});
