import type { Contact, ContactDetails, CreateContactRecord, ExistingAddress } from 'expo-contacts';
import type { ContactEntry, DeviceContact, EntryKind, NewContactEntry, NewDeviceContact } from './addressBook.ts';

type NativeContact = Pick<ContactDetails, 'fullName' | 'phones' | 'emails' | 'addresses' | 'urlAddresses'> & {
    id: string;
};

/** An address is one text, so all of it goes into `street`, which both platforms store unparsed. */
const VALUE_PROPERTIES = { phone: 'number', email: 'address', address: 'street', url: 'url' } as const;

/** Only these methods write a single entry: `update` and `patch` replace whole lists, the user's entries included. */
export const ENTRY_METHODS = {
    phone: { add: 'addPhone', update: 'updatePhone', delete: 'deletePhone' },
    email: { add: 'addEmail', update: 'updateEmail', delete: 'deleteEmail' },
    address: { add: 'addAddress', update: 'updateAddress', delete: 'deleteAddress' },
    url: { add: 'addUrlAddress', update: 'updateUrlAddress', delete: 'deleteUrlAddress' },
} as const satisfies Record<EntryKind, Record<string, keyof Contact>>;

export function toNativeEntry({ kind, label, value }: NewContactEntry): Record<string, string> {
    return { label, [VALUE_PROPERTIES[kind]]: value };
}

export function toNativeContact({ givenName, familyName, entries }: NewDeviceContact): CreateContactRecord {
    function getNativeEntries(kind: EntryKind): Record<string, string>[] {
        return entries.filter((entry) => entry.kind === kind).map(toNativeEntry);
    }

    return {
        givenName,
        familyName,
        phones: getNativeEntries('phone'),
        emails: getNativeEntries('email'),
        addresses: getNativeEntries('address'),
        urlAddresses: getNativeEntries('url'),
    };
}

export function toDeviceContact(contact: NativeContact): DeviceContact {
    return {
        id: contact.id,
        name: contact.fullName ?? '',
        entries: [
            ...contact.phones.map((phone) => toContactEntry('phone', phone, phone.number)),
            ...contact.emails.map((email) => toContactEntry('email', email, email.address)),
            ...contact.addresses.map((address) => toContactEntry('address', address, joinAddress(address))),
            ...contact.urlAddresses.map((urlAddress) => toContactEntry('url', urlAddress, urlAddress.url)),
        ],
    };
}

/** Android returns null for an absent label or value, although the module's types say undefined. */
function toContactEntry(kind: EntryKind, entry: { id: string; label?: string }, value?: string): ContactEntry {
    return { id: entry.id, kind, label: entry.label ?? '', value: value ?? '' };
}

function joinAddress({ street, postcode, city, region, country }: ExistingAddress): string {
    return [street, postcode, city, region, country].filter(Boolean).join('\n');
}
