import type { PermissionControl, PermissionState } from '../permission.ts';

/** Under `limited` (iOS), a contact that the user did not select is indistinguishable from a deleted one. */
export type ContactsPermission = PermissionState | 'limited';

export type EntryKind = 'phone' | 'email' | 'address' | 'url';

export interface NewContactEntry {
    kind: EntryKind;
    label: string;
    value: string;
}

export interface ContactEntry extends NewContactEntry {
    id: string;
}

export interface NewDeviceContact {
    givenName: string;
    familyName: string;
    entries: NewContactEntry[];
}

export interface DeviceContact {
    /** Not stable: Android changes it when it merges or syncs contacts. */
    id: string;
    name: string;
    entries: ContactEntry[];
}

/** The phone's contacts. No method deletes a contact or replaces a list of entries. */
export interface AddressBook extends PermissionControl<ContactsPermission> {
    listContacts: () => Promise<DeviceContact[]>;
    /** Resolves to null when the contact is deleted or inaccessible. */
    getContact: (contactId: string) => Promise<DeviceContact | null>;
    /** Creates the contact and its entries atomically, and resolves to its ID. */
    createContact: (contact: NewDeviceContact) => Promise<string>;
    addEntry: (contactId: string, entry: NewContactEntry) => Promise<void>;
    /** A stale `entry.id` rejects on iOS and does nothing on Android, as it does for deleteEntry. */
    updateEntry: (contactId: string, entry: ContactEntry) => Promise<void>;
    deleteEntry: (contactId: string, entry: ContactEntry) => Promise<void>;
    /** Resolves to '' for a contact without a note, and to null when the platform refuses access to notes. */
    getNote: (contactId: string) => Promise<string | null>;
    setNote: (contactId: string, note: string) => Promise<void>;
}

export function canAccessContacts(permission: ContactsPermission | null): boolean {
    return permission === 'granted' || permission === 'limited';
}

/** Any other permission changes only in the system settings. */
export function canPromptForContacts(permission: ContactsPermission | null): boolean {
    return permission === null || permission === 'undetermined' || permission === 'denied';
}
