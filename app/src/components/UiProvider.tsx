import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../locales/i18n.ts';
import { darkPaperTheme, lightPaperTheme } from '../theme/paperTheme.ts';
import { DialogProvider } from './molecules/DialogProvider.tsx';
import { OverlayHost } from './molecules/Overlay.tsx';
import { SnackbarProvider } from './molecules/SnackbarProvider.tsx';

/** Provides everything that the shared components need. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
    const theme = useColorScheme() === 'dark' ? darkPaperTheme : lightPaperTheme;

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <I18nextProvider i18n={i18n}>
                <PaperProvider theme={theme}>
                    <OverlayHost>
                        <DialogProvider>
                            <SnackbarProvider>{children}</SnackbarProvider>
                        </DialogProvider>
                    </OverlayHost>
                </PaperProvider>
            </I18nextProvider>
        </SafeAreaProvider>
    );
}
