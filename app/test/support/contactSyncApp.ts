import { act, waitFor } from '@testing-library/react-native';
import { listValues } from './contactSyncPhone.ts';
import { buildRelation } from './factories.ts';
import { renderApp } from './renderApp.tsx';

/** The default relation is with Erik Berg, who shares +46707654321. */
export function renderWithContacts({
    permission = 'granted',
    relations = [buildRelation()],
    prepareAddressBook = undefined,
} = {}) {
    return renderApp({
        relations,
        prepare({ services }) {
            services.addressBook.setPermission(permission);
            prepareAddressBook?.(services.addressBook);
        },
    });
}

export function waitForContactValues({ services }, expectedValues: string[][]) {
    return waitFor(() => expect(listValues(services.addressBook.getContacts())).toEqual(expectedValues));
}

/** Makes `change` while the app is in the background, as the user does in the Contacts app or the system settings. */
export function changeOutsideApp({ services, runtime }, change: (addressBook, contactId: string) => void) {
    return act(async () => {
        services.appState.setForeground(false);
        change(services.addressBook, services.addressBook.getContacts()[0]?.id);
        services.appState.setForeground(true);
        // The return to the foreground has started a refresh, which must end inside act.
        await runtime.refresh();
    });
}
