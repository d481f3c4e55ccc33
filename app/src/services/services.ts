import type { AppConfig } from '../config/appConfig.ts';
import type { AppStateMonitor } from './appState/appState.ts';
import type { Clipboard } from './clipboard/clipboard.ts';
import type { Connectivity } from './connectivity/connectivity.ts';
import type { AddressBook } from './contacts/addressBook.ts';
import type { Cryptography } from './cryptography/cryptography.ts';
import type { DatePicker } from './datePicker/datePicker.ts';
import type { DeviceInfo } from './deviceInfo/deviceInfo.ts';
import type { Fetch } from './fetch/fetch.ts';
import type { KeyValueStorage } from './keyValueStorage/keyValueStorage.ts';
import type { Links } from './links/links.ts';
import type { LocationService } from './location/location.ts';
import type { Push } from './push/push.ts';
import type { Scanner } from './scanner/scanner.ts';
import type { SecureStorage } from './secureStorage/secureStorage.ts';
import type { Sharing } from './sharing/sharing.ts';
import type { IdVerifier } from './verification/idVerifier.ts';

/** Every device capability that the app uses. The entry point creates them and passes them to `App`. */
export interface Services {
    addressBook: AddressBook;
    appState: AppStateMonitor;
    clipboard: Clipboard;
    config: AppConfig;
    connectivity: Connectivity;
    cryptography: Cryptography;
    datePicker: DatePicker;
    deviceInfo: DeviceInfo;
    fetch: Fetch;
    idVerifier: IdVerifier;
    keyValueStorage: KeyValueStorage;
    links: Links;
    location: LocationService;
    push: Push;
    scanner: Scanner;
    secureStorage: SecureStorage;
    sharing: Sharing;
}
