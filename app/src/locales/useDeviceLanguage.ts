import { useLayoutEffect } from 'react';
import type { Services } from '../services/services.ts';
import { i18n, selectLanguage } from './i18n.ts';

/** Keeps the app in the device's language. Android does not restart an app when that changes. */
export function useDeviceLanguage({ appState, deviceInfo }: Services): void {
    useLayoutEffect(() => {
        function applyDeviceLanguage(): void {
            const language = selectLanguage(deviceInfo.getLanguageTags());

            if (language !== i18n.language) {
                void i18n.changeLanguage(language);
            }
        }

        applyDeviceLanguage();

        return appState.subscribe(applyDeviceLanguage);
    }, [appState, deviceInfo]);
}
