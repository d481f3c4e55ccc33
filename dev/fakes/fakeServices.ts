import { parseAppConfig } from '@ambocard/app/config/appConfig.ts';
import type { Services } from '@ambocard/app/services/services.ts';
import { createFakeAddressBook, type FakeAddressBook } from './fakeAddressBook.ts';
import { createFakeAppState, type FakeAppState } from './fakeAppState.ts';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard.ts';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity.ts';
import { createFakeCryptography } from './fakeCryptography.ts';
import { createFakeDatePicker } from './fakeDatePicker.tsx';
import { createFakeDeviceInfo, type FakeDeviceInfo } from './fakeDeviceInfo.ts';
import { createFakeFetch } from './fakeFetch.ts';
import { createFakeIdVerifier, type FakeIdVerifier } from './fakeIdVerifier.ts';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage.ts';
import { createFakeLinks, type FakeLinks } from './fakeLinks.ts';
import { createFakeLocation, type FakeLocation } from './fakeLocation.ts';
import { createFakePush, type FakePush } from './fakePush.ts';
import { createFakeScanner, type FakeScanner } from './fakeScanner.tsx';
import { createFakeSecureStorage, type FakeSecureStorage } from './fakeSecureStorage.ts';
import { createFakeSharing, type FakeSharing } from './fakeSharing.ts';
import type { StringStorage } from './stringStorage.ts';

export interface FakeServices extends Services {
    addressBook: FakeAddressBook;
    appState: FakeAppState;
    clipboard: FakeClipboard;
    connectivity: FakeConnectivity;
    deviceInfo: FakeDeviceInfo;
    idVerifier: FakeIdVerifier;
    links: FakeLinks;
    location: FakeLocation;
    push: FakePush;
    scanner: FakeScanner;
    secureStorage: FakeSecureStorage;
    sharing: FakeSharing;
}

interface FakeServicesOptions {
    /** The default is the dev API on localhost. */
    apiUrl?: string;
    /** Returns the storage of the fake called `name`. The default keeps it in memory. */
    createStorage?: (name: string) => StringStorage;
    showsLoginPicker?: boolean;
}

export function createFakeServices({
    apiUrl,
    createStorage = () => new Map(),
    showsLoginPicker,
}: FakeServicesOptions): FakeServices {
    const config = parseAppConfig({ environment: 'development', apiUrl });
    const connectivity = createFakeConnectivity();
    const fetch = createFakeFetch(connectivity);

    return {
        addressBook: createFakeAddressBook(createStorage('addressBook')),
        appState: createFakeAppState(),
        clipboard: createFakeClipboard(),
        config,
        connectivity,
        cryptography: createFakeCryptography(),
        datePicker: createFakeDatePicker(),
        deviceInfo: createFakeDeviceInfo(),
        fetch,
        idVerifier: createFakeIdVerifier({ config, fetch }, { showsLoginPicker }),
        keyValueStorage: createFakeKeyValueStorage(createStorage('keyValueStorage')),
        links: createFakeLinks(),
        location: createFakeLocation(),
        push: createFakePush(),
        scanner: createFakeScanner(),
        secureStorage: createFakeSecureStorage(createStorage('secureStorage')),
        sharing: createFakeSharing(),
    };
}
