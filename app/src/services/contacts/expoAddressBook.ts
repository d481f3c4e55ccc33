import {
    Contact,
    ContactField,
    getPermissionsAsync,
    requestPermissionsAsync,
    type ContactsPermissionResponse,
} from 'expo-contacts';
import { toPermissionState } from '../permission.ts';
import type { AddressBook, ContactsPermission } from './addressBook.ts';
import { ENTRY_METHODS, toDeviceContact, toNativeContact, toNativeEntry } from './expoContactMapping.ts';

const CONTACT_FIELDS = [
    ContactField.FULL_NAME,
    ContactField.PHONES,
    ContactField.EMAILS,
    ContactField.ADDRESSES,
    ContactField.URL_ADDRESSES,
] as const;

export function createExpoAddressBook(): AddressBook {
    return {
        getPermission: async () => toContactsPermission(await getPermissionsAsync()),
        requestPermission: async () => toContactsPermission(await requestPermissionsAsync()),
        listContacts: async () => (await Contact.getAllDetails(CONTACT_FIELDS)).map(toDeviceContact),
        async getContact(contactId) {
            const details = new Contact(contactId).getDetails(CONTACT_FIELDS);

            return mapErrorToNull(details.then(toDeviceContact), 'ERR_CONTACT_NOT_FOUND');
        },
        createContact: async (contact) => (await Contact.create(toNativeContact(contact))).id,
        async addEntry(contactId, entry) {
            await new Contact(contactId)[ENTRY_METHODS[entry.kind].add](toNativeEntry(entry));
        },
        async updateEntry(contactId, entry) {
            await new Contact(contactId)[ENTRY_METHODS[entry.kind].update]({ ...toNativeEntry(entry), id: entry.id });
        },
        async deleteEntry(contactId, entry) {
            await new Contact(contactId)[ENTRY_METHODS[entry.kind].delete]({ id: entry.id });
        },
        async getNote(contactId) {
            const note = new Contact(contactId).getNote().then((text) => text ?? '');

            // iOS refuses notes unless Apple has granted the app an entitlement.
            return mapErrorToNull(note, 'ERR_CONTACT_NOTES_NOT_ACCESSIBLE');
        },
        async setNote(contactId, note) {
            await new Contact(contactId).setNote(note);
        },
    };
}

function toContactsPermission(response: ContactsPermissionResponse): ContactsPermission {
    return response.accessPrivileges === 'limited' ? 'limited' : toPermissionState(response);
}

async function mapErrorToNull<Result>(promise: Promise<Result>, errorCode: string): Promise<Result | null> {
    try {
        return await promise;
    } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === errorCode) {
            return null;
        }

        throw error;
    }
}
