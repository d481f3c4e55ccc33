import { createFakeServices, type FakeServices } from '../fakes/fakeServices.ts';
import { createTabStorage, persistInTab } from './tabStorage.ts';

/** Returns fakes that follow the browser's language and visibility, and keep their state in the tab. */
export function createPreviewServices(): FakeServices {
    const services = createFakeServices({
        apiUrl: process.env.EXPO_PUBLIC_API_URL,
        createStorage: createTabStorage,
        showsLoginPicker: true,
    });

    persistInTab('isOnline', services.connectivity.store);
    persistInTab('position', services.location.store);
    persistInTab('locationPermission', services.location.permissionStore);
    persistInTab('cameraPermission', services.scanner.permissionStore);
    persistInTab('contactsPermission', services.addressBook.permissionStore);
    persistInTab('pushPermission', services.push.permissionStore);

    services.deviceInfo.setLanguageTags([...navigator.languages]);
    document.addEventListener('visibilitychange', () => services.appState.setForeground(!document.hidden));

    return services;
}
