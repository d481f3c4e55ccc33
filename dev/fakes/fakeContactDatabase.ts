import type { ContactEntry, DeviceContact, NewContactEntry } from '@ambocard/app/services/contacts/addressBook.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StringStorage } from './stringStorage.ts';

const CONTACT_KEY_PREFIX = 'contact.';
const LAST_ID_KEY = 'lastContactId';

export interface FakeContact extends DeviceContact {
    note: string;
    /** Whether the app sees the contact under limited access. True for the contacts that it creates. */
    isSelected: boolean;
}

type NewFakeContact = Partial<Omit<FakeContact, 'id' | 'entries'>> & { name: string; entries: NewContactEntry[] };

/** The contacts as the user sees and edits them in the phone's Contacts app, whatever the app's permission. */
export interface FakeContactDatabase {
    store: StoreApi<{ contacts: FakeContact[] }>;
    getContacts: () => FakeContact[];
    findContact: (contactId: string) => FakeContact | undefined;
    insertContact: (contact: NewFakeContact) => string;
    /** An entry without an ID receives a new one. */
    editContact: (contactId: string, changes: Partial<NewFakeContact>) => void;
    deleteContact: (contactId: string) => void;
    /** Replaces the contacts with one that has a new ID and new entry IDs, and returns that ID. */
    mergeContacts: (contactIds: string[]) => string;
}

export function createFakeContactDatabase(storage: StringStorage = new Map()): FakeContactDatabase {
    const contacts = new Map(readContacts(storage).map((contact) => [contact.id, contact]));
    const store = createStore(() => ({ contacts: [...contacts.values()] }));

    function createId(): string {
        const id = String(Number(storage.get(LAST_ID_KEY) ?? 0) + 1);

        storage.set(LAST_ID_KEY, id);

        return id;
    }

    function saveContact(id: string, { entries, ...properties }: NewFakeContact): string {
        const storedEntries = entries.map((entry): ContactEntry => ({ id: createId(), ...entry }));
        const contact = { note: '', isSelected: false, ...properties, id, entries: storedEntries };

        contacts.set(id, contact);
        storage.set(CONTACT_KEY_PREFIX + id, JSON.stringify(contact));
        store.setState({ contacts: [...contacts.values()] });

        return id;
    }

    function requireContact(contactId: string): FakeContact {
        const contact = contacts.get(contactId);

        if (!contact) {
            throw new Error(`No contact has contactId=${contactId}`);
        }

        return contact;
    }

    function deleteContact(contactId: string): void {
        contacts.delete(contactId);
        storage.delete(CONTACT_KEY_PREFIX + contactId);
        store.setState({ contacts: [...contacts.values()] });
    }

    function mergeContacts(contactIds: string[]): string {
        const sources = contactIds.map(requireContact);

        contactIds.forEach(deleteContact);

        return saveContact(createId(), {
            name: sources[0]?.name ?? '',
            entries: sources.flatMap(({ entries }) => entries.map(({ id, ...entry }) => entry)),
            note: sources.flatMap(({ note }) => note || []).join('\n'),
            isSelected: sources.some(({ isSelected }) => isSelected),
        });
    }

    return {
        store,
        getContacts: () => store.getState().contacts,
        findContact: (contactId) => contacts.get(contactId),
        insertContact: (contact) => saveContact(createId(), contact),
        editContact: (contactId, changes) => void saveContact(contactId, { ...requireContact(contactId), ...changes }),
        deleteContact,
        mergeContacts,
    };
}

function readContacts(storage: StringStorage): FakeContact[] {
    return [...storage.keys()]
        .filter((key) => key.startsWith(CONTACT_KEY_PREFIX))
        .flatMap((key) => storage.get(key) ?? [])
        .map((json) => JSON.parse(json) as FakeContact);
}
