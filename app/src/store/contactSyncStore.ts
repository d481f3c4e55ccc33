import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ContactsPermission } from '../services/contacts/addressBook.ts';
import type { ContactLinks } from '../sync/contacts/contactLink.ts';
import type { ContactMatch } from '../sync/contacts/contactMatches.ts';

export interface ContactSyncState {
    /** Null until the first run has read it, together with `isEnabled` and `links`. */
    permission: ContactsPermission | null;
    /** The global switch. */
    isEnabled: boolean;
    links: ContactLinks;
    /** The existing contacts that the user can link, by contactKey. */
    matches: ReadonlyMap<string, ContactMatch[]>;
    /** Whether the last run left work undone. */
    hasFailed: boolean;
}

export function createContactSyncStore(): StoreApi<ContactSyncState> {
    return createStore<ContactSyncState>(() => ({
        permission: null,
        isEnabled: true,
        links: new Map(),
        matches: new Map(),
        hasFailed: false,
    }));
}
