import { Contact, getPermissionsAsync, records, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { createExpoAddressBook } from '../../../src/services/contacts/expoAddressBook.ts';
import { changeFirstField, createPhone, endRelation, listValues } from '../../support/contactSyncPhone.ts';
import { buildField, buildRelation } from '../../support/factories.ts';

jest.mock('expo-contacts', () => {
    const { createNativeContactsDouble } = jest.requireActual('./nativeContactsDouble.ts');

    return createNativeContactsDouble(jest.requireActual('react-native').Platform.OS);
});

const ENTRIES = [
    { kind: 'phone', label: 'Mobile [Ambocard]', value: '+46707654321' },
    { kind: 'email', label: '[Ambocard]', value: 'Erik@example.com' },
    { kind: 'address', label: 'Home [Ambocard]', value: 'Storgatan 1\n222 23 Lund' },
    { kind: 'url', label: 'Bilder på Åsa [Ambocard]', value: 'https://photos.example/erik' },
];

const addressBook = createExpoAddressBook();

async function createContact(entries) {
    return addressBook.getContact(await addressBook.createContact({ givenName: 'Erik', familyName: 'Berg', entries }));
}

afterEach(() => {
    records.clear();
    jest.restoreAllMocks();
});

test.each([
    ['granted', { status: 'granted', canAskAgain: true }],
    ['granted', { status: 'granted', canAskAgain: true, accessPrivileges: 'all' }],
    ['limited', { status: 'granted', canAskAgain: true, accessPrivileges: 'limited' }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false, accessPrivileges: 'none' }],
])('reports the permission as %s for %j', async (expected, response) => {
    getPermissionsAsync.mockResolvedValueOnce(response);
    requestPermissionsAsync.mockResolvedValueOnce(response);

    expect([await addressBook.getPermission(), await addressBook.requestPermission()]).toEqual([expected, expected]);
});

test('reads back a created contact exactly as it was written', async () => {
    await createContact(ENTRIES);

    expect(await addressBook.listContacts()).toMatchObject([{ name: 'Erik Berg', entries: ENTRIES }]);
});

describe.each(ENTRIES)('an entry of kind $kind', (entry) => {
    const userEntry = { kind: entry.kind, label: 'home', value: 'saved by the user' };

    test("is added beside the user's", async () => {
        const { id } = await createContact([userEntry]);

        await addressBook.addEntry(id, entry);

        expect((await addressBook.getContact(id)).entries).toMatchObject([userEntry, entry]);
    });

    test("is updated without a change to the user's", async () => {
        const { id, entries } = await createContact([userEntry, entry]);
        const updatedEntry = { ...entries[1], value: 'updated' };

        await addressBook.updateEntry(id, updatedEntry);

        expect((await addressBook.getContact(id)).entries).toEqual([entries[0], updatedEntry]);
    });

    test("is deleted without the user's", async () => {
        const { id, entries } = await createContact([userEntry, entry]);

        await addressBook.deleteEntry(id, entries[1]);

        expect((await addressBook.getContact(id)).entries).toEqual([entries[0]]);
    });
});

test("reads another app's contact that has no name, label or value", async () => {
    const { id } = await Contact.create({ phones: [{}] });
    records.get(id).phones[0].label = null;

    expect(await addressBook.getContact(id)).toMatchObject({ name: '', entries: [{ label: '', value: '' }] });
});

test('resolves to null for a deleted contact', async () => {
    expect(await addressBook.getContact('404')).toBeNull();
});

test('does not mistake another error for a deleted contact', async () => {
    const error = Object.assign(new Error('Missing permission'), { code: 'ERR_MISSING_PERMISSION' });
    jest.spyOn(Contact.prototype, 'getDetails').mockRejectedValue(error);

    await expect(addressBook.getContact('1')).rejects.toBe(error);
});

describe('with the reconciler', () => {
    const relation = buildRelation({
        fields: [
            buildField({ value: '+46707654321' }),
            buildField({ category: 'address', value: 'Storgatan 1\n222 23 Lund' }),
        ],
    });

    async function createSyncedRecord() {
        const phone = createPhone(addressBook);
        await phone.syncRelations([relation]);

        return { phone, record: [...records.values()][0] };
    }

    test('does not rewrite an address that account sync has split into parts', async () => {
        const { phone, record } = await createSyncedRecord();
        Object.assign(record.addresses[0], { street: 'Storgatan 1', postcode: '222 23', city: 'Lund' });

        const { writes } = await phone.recordCalls(phone.returnToApp);

        expect(writes).toEqual([]);
    });

    test('updates a number whose entry ID has changed', async () => {
        const { phone, record } = await createSyncedRecord();
        record.phones[0].id = 'reassigned';

        await phone.syncRelations([changeFirstField(relation, { value: '+46700000001' })]);

        expect(record.phones).toMatchObject([{ number: '+46700000001' }]);
    });

    test("removes every value but the user's when sharing ends", async () => {
        const { phone, record } = await createSyncedRecord();
        record.phones.push({ id: 'user', label: 'home', number: '08-123 456' });

        await phone.syncRelations([endRelation(relation)]);

        expect(listValues(await addressBook.listContacts())).toEqual([['08-123 456']]);
    });

    test("writes the notice to the marker's label on iOS, and to the note on Android", async () => {
        const { phone, record } = await createSyncedRecord();

        await phone.syncRelations([endRelation(relation)]);

        expect(record).toMatchObject(
            Platform.select({
                ios: { note: null, urlAddresses: [{ label: 'Sharing ended [Ambocard]' }] },
                android: { note: 'Sharing ended [Ambocard]', urlAddresses: [{ label: '[Ambocard]' }] },
            })
        );
    });
});
