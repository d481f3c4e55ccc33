import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { UiProvider } from './components/UiProvider.tsx';
import { PressErrorContext } from './components/usePressGuard.ts';
import { useDeviceLanguage } from './locales/useDeviceLanguage.ts';
import { AppNavigator } from './navigation/AppNavigator.tsx';
import { DataProvider } from './providers/DataProvider.tsx';
import { getRuntime } from './runtime/runtime.ts';
import type { Services } from './services/services.ts';
import { ServicesContext } from './services/servicesContext.ts';
import { useAppFonts } from './theme/useAppFonts.ts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
    const areFontsReady = useAppFonts();

    useDeviceLanguage(services);

    useEffect(() => {
        if (areFontsReady) {
            SplashScreen.hide();
        }
    }, [areFontsReady]);

    if (!areFontsReady) {
        return null;
    }

    return (
        <GestureHandlerRootView>
            <StatusBar style="auto" />
            <ServicesContext value={services}>
                <PressErrorContext value={getRuntime(services).showError}>
                    <UiProvider>
                        <DataProvider>
                            <AppNavigator />
                        </DataProvider>
                    </UiProvider>
                </PressErrorContext>
            </ServicesContext>
        </GestureHandlerRootView>
    );
}
