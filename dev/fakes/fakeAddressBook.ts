import {
    canAccessContacts,
    type AddressBook,
    type ContactEntry,
    type ContactsPermission,
    type NewContactEntry,
} from '@ambocard/app/services/contacts/addressBook.ts';
import { createFakeContactDatabase, type FakeContact, type FakeContactDatabase } from './fakeContactDatabase.ts';
import { createFakePermission, type FakePermission } from './fakePermission.ts';
import type { StringStorage } from './stringStorage.ts';

export interface FakeAddressBook extends AddressBook, FakePermission<ContactsPermission>, FakeContactDatabase {
    /** `isAccessible=false` behaves as iOS does without the notes entitlement. The default is true. */
    setNotesAccessible: (isAccessible: boolean) => void;
}

export function createFakeAddressBook(storage?: StringStorage): FakeAddressBook {
    const permission = createFakePermission<'limited'>();
    const database = createFakeContactDatabase(storage);
    let areNotesAccessible = true;

    /** Rejects without the permission, and resolves to the predicate of the contacts that the app can see. */
    async function requireAccess(): Promise<(contact: FakeContact) => boolean> {
        const state = await permission.getPermission();

        if (!canAccessContacts(state)) {
            throw new Error(`Contacts are inaccessible with permission=${state}`);
        }

        return (contact) => state === 'granted' || contact.isSelected;
    }

    async function getContact(contactId: string): Promise<FakeContact | null> {
        const isAccessible = await requireAccess();
        const contact = database.findContact(contactId);

        return contact && isAccessible(contact) ? contact : null;
    }

    async function requireContact(contactId: string): Promise<FakeContact> {
        const contact = await getContact(contactId);

        if (!contact) {
            throw new Error(`No accessible contact has contactId=${contactId}`);
        }

        return contact;
    }

    async function editEntries(contactId: string, edit: (entries: ContactEntry[]) => NewContactEntry[]): Promise<void> {
        database.editContact(contactId, { entries: edit((await requireContact(contactId)).entries) });
    }

    return {
        ...permission,
        ...database,
        getContact,
        async listContacts() {
            const isAccessible = await requireAccess();

            return database.getContacts().filter(isAccessible);
        },
        async createContact({ givenName, familyName, entries }) {
            await requireAccess();

            return database.insertContact({ name: `${givenName} ${familyName}`.trim(), entries, isSelected: true });
        },
        addEntry: (contactId, entry) => editEntries(contactId, (entries) => [...entries, entry]),
        updateEntry: (contactId, entry) =>
            editEntries(contactId, (entries) => entries.map((other) => (other.id === entry.id ? entry : other))),
        deleteEntry: (contactId, entry) =>
            editEntries(contactId, (entries) => entries.filter((other) => other.id !== entry.id)),
        getNote: async (contactId) => (areNotesAccessible ? (await requireContact(contactId)).note : null),
        async setNote(contactId, note) {
            await requireContact(contactId);

            if (!areNotesAccessible) {
                throw new Error(`The note of contactId=${contactId} is inaccessible`);
            }

            database.editContact(contactId, { note });
        },
        setNotesAccessible(isAccessible) {
            areNotesAccessible = isAccessible;
        },
    };
}
