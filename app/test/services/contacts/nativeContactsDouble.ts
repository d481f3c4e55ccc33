const LISTS = {
    Phone: { name: 'phones', properties: ['number'] },
    Email: { name: 'emails', properties: ['address'] },
    Address: { name: 'addresses', properties: ['street', 'city', 'region', 'postcode', 'country'] },
    UrlAddress: { name: 'urlAddresses', properties: ['url'] },
};
const SYSTEM_LABELS = ['home', 'work', 'mobile', 'other'];

function createCodedError(code: string) {
    return Object.assign(new Error(code), { code });
}

/**
 * Behaves as the Swift or Kotlin source of expo-contacts 58 does. It has no `update`, `patch` or `delete`, so a call to
 * one of these destructive methods fails the test.
 */
export function createNativeContactsDouble(platform: 'ios' | 'android') {
    const isIos = platform === 'ios';
    const records = new Map();
    let lastId = 0;

    /** A write replaces the whole entry. iOS returns '' for an omitted property, and Android null. */
    function toStoredEntry({ properties }, entry, id = String(++lastId)) {
        const label = SYSTEM_LABELS.find((name) => name === entry.label?.toLowerCase()) ?? (entry.label || 'other');
        const values = properties.map((property) => [property, entry[property] ?? (isIos ? '' : null)]);

        return { id, label, ...Object.fromEntries(values) };
    }

    function getRecord(
        contactId,
        errorCode = isIos ? 'ERR_FAILED_TO_GET_MUTABLE_CONTACT' : 'ERR_RAW_CONTACT_ID_NOT_FOUND'
    ) {
        if (!records.has(contactId)) {
            throw createCodedError(errorCode);
        }

        return records.get(contactId);
    }

    function replaceEntry(entries, entryId, ...replacements) {
        const index = entries.findIndex(({ id }) => id === entryId);

        if (index !== -1) {
            entries.splice(index, 1, ...replacements);
        } else if (isIos) {
            throw createCodedError('ERR_FAILED_TO_GET_CONTACT_PROPERTY');
        }
    }

    /** The app does not have Apple's notes entitlement. */
    function getRecordWithNote(contactId) {
        if (isIos) {
            throw createCodedError('ERR_CONTACT_NOTES_NOT_ACCESSIBLE');
        }

        return getRecord(contactId);
    }

    class Contact {
        constructor(id) {
            this.id = id;
        }

        static async create({ givenName, familyName, ...lists }) {
            const id = String(++lastId);
            const fullName = [givenName, familyName].filter(Boolean).join(' ') || (isIos ? '' : null);
            const storedLists = Object.values(LISTS).map((list) => [
                list.name,
                (lists[list.name] ?? []).map((entry) => toStoredEntry(list, entry)),
            ]);
            records.set(id, { fullName, note: null, ...Object.fromEntries(storedLists) });

            return new Contact(id);
        }

        static getAllDetails(fields) {
            return Promise.all([...records.keys()].map((id) => new Contact(id).getDetails(fields)));
        }

        async getDetails(fields) {
            const record = structuredClone(getRecord(this.id, 'ERR_CONTACT_NOT_FOUND'));

            return { id: this.id, ...Object.fromEntries(fields.map((field) => [field, record[field]])) };
        }

        async getNote() {
            return getRecordWithNote(this.id).note;
        }

        async setNote(note) {
            getRecordWithNote(this.id).note = note;
        }
    }

    for (const [methodSuffix, list] of Object.entries(LISTS)) {
        Object.assign(Contact.prototype, {
            async [`add${methodSuffix}`](entry) {
                getRecord(this.id)[list.name].push(toStoredEntry(list, entry));
            },
            async [`update${methodSuffix}`](entry) {
                replaceEntry(getRecord(this.id)[list.name], entry.id, toStoredEntry(list, entry, entry.id));
            },
            async [`delete${methodSuffix}`](entry) {
                replaceEntry(getRecord(this.id)[list.name], entry.id);
            },
        });
    }

    return {
        Contact,
        ContactField: {
            FULL_NAME: 'fullName',
            PHONES: 'phones',
            EMAILS: 'emails',
            ADDRESSES: 'addresses',
            URL_ADDRESSES: 'urlAddresses',
        },
        getPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
        requestPermissionsAsync: jest.fn(),
        /** The stored contacts by ID, which a test edits as another app would. */
        records,
    };
}
