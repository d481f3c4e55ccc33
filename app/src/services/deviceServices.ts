import Constants from 'expo-constants';
import { parseAppConfig } from '../config/appConfig.ts';
import { createNativeAppState } from './appState/nativeAppState.ts';
import { createExpoClipboard } from './clipboard/expoClipboard.ts';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity.ts';
import { createExpoAddressBook } from './contacts/expoAddressBook.ts';
import { createExpoCryptography } from './cryptography/expoCryptography.ts';
import { createNativeDatePicker } from './datePicker/nativeDatePicker.tsx';
import { createExpoDeviceInfo } from './deviceInfo/expoDeviceInfo.ts';
import { createAsyncKeyValueStorage } from './keyValueStorage/asyncKeyValueStorage.ts';
import { createExpoLinks } from './links/expoLinks.ts';
import { createExpoLocation } from './location/expoLocation.ts';
import { createExpoPush } from './push/expoPush.ts';
import { createExpoScanner } from './scanner/expoScanner.tsx';
import { createExpoSecureStorage } from './secureStorage/expoSecureStorage.ts';
import type { Services } from './services.ts';
import { createExpoSharing } from './sharing/expoSharing.ts';
import { createEidVerifier } from './verification/eidVerifier.tsx';

export function createDeviceServices(): Services {
    const services: Omit<Services, 'idVerifier'> = {
        addressBook: createExpoAddressBook(),
        appState: createNativeAppState(),
        clipboard: createExpoClipboard(),
        config: parseAppConfig(Constants.expoConfig?.extra?.appConfig),
        connectivity: createNetInfoConnectivity(),
        cryptography: createExpoCryptography(),
        datePicker: createNativeDatePicker(),
        deviceInfo: createExpoDeviceInfo(),
        // Expo installs its streaming implementation as the global fetch.
        fetch: (url, init) => fetch(url, init),
        keyValueStorage: createAsyncKeyValueStorage(),
        links: createExpoLinks(),
        location: createExpoLocation(),
        push: createExpoPush(),
        scanner: createExpoScanner(),
        secureStorage: createExpoSecureStorage(),
        sharing: createExpoSharing(),
    };

    return { ...services, idVerifier: createEidVerifier(services) };
}
