import {
    addUserEntry,
    changeFirstField,
    createPhone,
    createSyncedPhone,
    editFirstEntry,
    endRelation,
} from '../../support/contactSyncPhone.ts';
import { buildCounterpart, buildField, buildIncomingRequest, buildRelation } from '../../support/factories.ts';

describe('a new contact', () => {
    test('has the phone, email, address and social fields, and the marker', async () => {
        const { phone, relation } = await createSyncedPhone({
            fields: [
                buildField({ category: 'phone', label: 'Mobile', value: '+46707654321' }),
                buildField({ category: 'email', label: '', value: 'erik@example.com' }),
                buildField({ category: 'address', label: 'Home', value: 'Storgatan 1\nLund' }),
                buildField({ category: 'social', label: 'Photos', value: 'https://photos.example/erik' }),
                buildField({ category: 'children', label: '', value: 'Elsa' }),
            ],
        });

        expect(phone.getContact().entries).toMatchObject([
            { kind: 'phone', label: 'Mobile [Ambocard]', value: '+46707654321' },
            { kind: 'email', label: '[Ambocard]', value: 'erik@example.com' },
            { kind: 'address', label: 'Home [Ambocard]', value: 'Storgatan 1\nLund' },
            { kind: 'url', label: 'Photos [Ambocard]', value: 'https://photos.example/erik' },
            { kind: 'url', label: '[Ambocard]', value: `ambocard://contact/${relation.counterpart.contactKey}` },
        ]);
    });

    test.each([
        ['Anna Maria Berg', 'Anna', { givenName: 'Anna Maria', familyName: 'Berg' }],
        ['Tan Wei Ling', null, { givenName: 'Tan Wei Ling', familyName: '' }],
        ['Suharti', 'Suharti', { givenName: 'Suharti', familyName: '' }],
    ])('splits the legal name %s with firstName=%s', async (legalName, firstName, expected) => {
        const phone = createPhone();
        const createContact = jest.spyOn(phone.addressBook, 'createContact');

        await phone.syncRelations([buildRelation({ counterpart: buildCounterpart({ legalName, firstName }) })]);

        expect(createContact).toHaveBeenCalledWith(expect.objectContaining(expected));
    });

    test('has a value once when two fields share it', async () => {
        const { phone } = await createSyncedPhone({
            fields: [buildField({ label: 'Work' }), buildField({ label: 'Home' })],
        });

        expect(phone.getValues()).toEqual([['+46701234567']]);
    });

    test('is not created for a pending request', async () => {
        const phone = createPhone();

        await phone.syncRelations([buildIncomingRequest()]);

        expect(phone.getValues()).toEqual([]);
    });

    test('is not created when no shared field belongs in a contact', async () => {
        const { phone } = await createSyncedPhone({ fields: [buildField({ category: 'age', value: '41' })] });

        expect(phone.getValues()).toEqual([]);
        expect(phone.getStatus()).toBe('empty');
    });
});

describe('a change by the counterpart', () => {
    test('updates a value in place', async () => {
        const { phone, relation } = await createSyncedPhone();
        const [entry] = phone.getContact().entries;

        await phone.syncRelations([changeFirstField(relation, { value: '+46700000001' })]);

        expect(phone.getContact().entries[0]).toEqual({ ...entry, value: '+46700000001' });
    });

    test('updates a label in place', async () => {
        const { phone, relation } = await createSyncedPhone();
        const [entry] = phone.getContact().entries;

        await phone.syncRelations([changeFirstField(relation, { label: 'Work' })]);

        expect(phone.getContact().entries[0]).toEqual({ ...entry, label: 'Work [Ambocard]' });
    });

    test('does not rewrite an unchanged entry that has the same label', async () => {
        const fields = [buildField({ value: '+46700000001' }), buildField({ value: '+46700000002' })];
        const { phone, relation } = await createSyncedPhone({ fields });
        const changedRelation = changeFirstField(
            { ...relation, fields: fields.toReversed() },
            { value: '+46700000003' }
        );

        const { writes } = await phone.recordCalls(() => phone.syncRelations([changedRelation]));

        expect(writes).toEqual(['updateEntry']);
        expect(phone.getValues()).toEqual([['+46700000001', '+46700000003']]);
    });

    test('removes a revoked field before it adds a new one', async () => {
        const { phone, relation } = await createSyncedPhone();
        const fields = [buildField({ category: 'email', value: 'erik@example.com' })];

        const { writes } = await phone.recordCalls(() => phone.syncRelations([{ ...relation, fields }]));

        expect(writes).toEqual(['deleteEntry', 'addEntry']);
        expect(phone.getValues()).toEqual([['erik@example.com']]);
    });
});

describe('an edit by the user', () => {
    test('keeps an added entry when sharing ends', async () => {
        const { phone, relation } = await createSyncedPhone();
        addUserEntry(phone, { value: '08-123 456' });

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([['08-123 456']]);
    });

    test('keeps a written entry whose label has lost the suffix when sharing ends', async () => {
        const { phone, relation } = await createSyncedPhone();
        editFirstEntry(phone, { label: 'mobile' });

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([['+46707654321']]);
    });

    test('is reverted in an entry that still has the suffix', async () => {
        const { phone } = await createSyncedPhone();
        editFirstEntry(phone, { value: '+46700000001' });

        await phone.returnToApp();

        expect(phone.getValues()).toEqual([['+46707654321']]);
    });

    test('is respected when it happens between the scan and the write', async () => {
        const { phone, relation } = await createSyncedPhone();
        jest.spyOn(phone.addressBook, 'listContacts').mockResolvedValue(phone.addressBook.getContacts());
        editFirstEntry(phone, { label: 'mobile' });
        phone.restartApp();

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([['+46707654321']]);
    });
});

test.each([
    ['phone', '+46707654321', '+46 70-765 43 21'],
    ['phone', '+46707654321', '\u202a+46\u00a070\u2011765\u00a043\u00a021\u202c'],
    ['email', 'Erik@example.com', 'erik@example.com'],
    ['address', 'Storgatan 1\n222 23 Lund', 'Storgatan 1, 222 23\r\nLund'],
    ['social', 'https://erik.example/', 'https://erik.example'],
])('does not rewrite the %s value %j that the account has reformatted as %j', async (category, value, formatted) => {
    const { phone } = await createSyncedPhone({ fields: [buildField({ category, value })] });
    editFirstEntry(phone, { value: formatted });

    const { writes } = await phone.recordCalls(phone.returnToApp);

    expect(writes).toEqual([]);
});
