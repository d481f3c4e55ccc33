import {
    changeFirstField,
    createPhone,
    createSyncedPhone,
    endRelation,
    insertUserContact,
} from '../../support/contactSyncPhone.ts';
import { buildField, buildRelation } from '../../support/factories.ts';

const NEW_NUMBER = '+46700000001';

describe('the marker', () => {
    test('recovers the link after a reinstall, with no write', async () => {
        const { phone } = await createSyncedPhone();
        phone.reinstallApp();

        const { writes } = await phone.recordCalls(() => phone.syncRelations());

        expect(writes).toEqual([]);
        expect(phone.getStatus()).toBe('linked');
    });

    test('recovers a link that is stored in another format version', async () => {
        const { phone } = await createSyncedPhone();
        const [linkKey] = phone.storage.keys();
        phone.storage.set(linkKey, JSON.stringify({ formatVersion: 2, link: 'unknown' }));
        phone.restartApp();

        await phone.syncRelations();

        expect(phone.getStatus()).toBe('linked');
        expect(phone.getValues()).toHaveLength(1);
    });

    test.each([0, 1, 2, 3, 4, 5, 6])(
        'prevents a duplicate after a crash that follows %i writes',
        async (writeCount) => {
            const phone = createPhone();
            phone.crashAfterWrites(writeCount);
            await phone.syncRelations([buildRelation()]);
            phone.restartApp();

            await phone.syncRelations();

            expect(phone.getValues()).toEqual([['+46707654321']]);
        }
    );

    test('finds the contact after a merge has changed its ID', async () => {
        const { phone, relation } = await createSyncedPhone();
        phone.addressBook.mergeContacts([
            phone.getContact().id,
            insertUserContact(phone.addressBook, { value: '08-123 456' }),
        ]);

        await phone.syncRelations([changeFirstField(relation, { value: NEW_NUMBER })]);

        expect(phone.getValues()).toEqual([[NEW_NUMBER, '08-123 456']]);
    });

    test("keeps the other member's value when one of two merged relations ends", async () => {
        const { phone, relation } = await createSyncedPhone();
        const otherRelation = buildRelation({ fields: [buildField({ value: NEW_NUMBER })] });
        await phone.syncRelations([relation, otherRelation]);
        phone.addressBook.mergeContacts([phone.getContact(0).id, phone.getContact(1).id]);

        await phone.syncRelations([endRelation(relation), otherRelation]);

        expect(phone.getValues()).toEqual([[NEW_NUMBER]]);
    });

    test('removes revoked values from a copy of the contact too', async () => {
        const { phone, relation } = await createSyncedPhone();
        phone.addressBook.insertContact(phone.getContact());
        await phone.returnToApp();

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([[], []]);
    });

    test('is restored when the user deletes only the marker', async () => {
        const { phone } = await createSyncedPhone();
        const { id, entries } = phone.getContact();
        phone.addressBook.editContact(id, { entries: entries.slice(0, 1) });

        await phone.returnToApp();

        expect(phone.getContact().entries.map(({ value }) => value)).toEqual(entries.map(({ value }) => value));
    });

    test("prevents a write to another person's contact that has the linked ID", async () => {
        const { phone, relation } = await createSyncedPhone();
        const entries = [{ kind: 'phone', label: 'home', value: '08-123 456' }];
        phone.addressBook.editContact(phone.getContact().id, { name: 'Dentist', entries });

        await phone.syncRelations([changeFirstField(relation, { value: NEW_NUMBER })]);

        expect(phone.addressBook.getContacts()).toMatchObject([{ name: 'Dentist', entries }]);
    });
});

describe('a launch in the background', () => {
    test('removes the revoked values of an earlier installation', async () => {
        const { phone, relation } = await createSyncedPhone();
        phone.storage.clear();
        phone.restartApp({ isForeground: false });

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([[]]);
    });

    test('removes the revoked values of a contact whose link a crash has lost', async () => {
        const { phone, relation } = await createSyncedPhone();
        const otherRelation = buildRelation();
        // Three writes store the flag and the pending link, and the fourth creates the contact.
        phone.crashAfterWrites(4);
        await phone.syncRelations([relation, otherRelation]);
        phone.restartApp({ isForeground: false });

        await phone.syncRelations([relation, endRelation(otherRelation)]);

        expect(phone.getValues()).toEqual([['+46707654321'], []]);
    });
});

describe('a contact that the user deleted', () => {
    async function createPhoneWithDeletedContact() {
        const { phone, relation } = await createSyncedPhone();
        phone.addressBook.deleteContact(phone.getContact().id);
        await phone.returnToApp();

        return { phone, relation };
    }

    test('turns sync off for its relation', async () => {
        const { phone } = await createPhoneWithDeletedContact();

        expect(phone.relations[0].contactSyncEnabled).toBe(false);
        expect(phone.getStatus()).toBe('deleted');
    });

    test('does not return after a reinstall', async () => {
        const { phone } = await createPhoneWithDeletedContact();
        phone.reinstallApp();

        await phone.syncRelations();

        expect(phone.getValues()).toEqual([]);
    });

    test('returns when the user turns sync on again', async () => {
        const { phone, relation } = await createPhoneWithDeletedContact();

        await phone.syncRelations([relation]);

        expect(phone.getValues()).toEqual([['+46707654321']]);
    });
});

describe('a failed write', () => {
    test('does not keep revoked values in other contacts', async () => {
        const phone = createPhone();
        await phone.syncRelations([buildRelation(), buildRelation()]);
        jest.spyOn(phone.addressBook, 'deleteEntry').mockRejectedValueOnce(new Error('The contact is read-only'));

        await phone.syncRelations(phone.relations.map(endRelation));

        expect(phone.getValues()).toEqual([['+46707654321'], []]);
    });

    async function createPhoneWithFailedUpdate() {
        const { phone, relation } = await createSyncedPhone();
        jest.spyOn(phone.addressBook, 'updateEntry').mockRejectedValueOnce(new Error('The contact is read-only'));
        await phone.syncRelations([changeFirstField(relation, { value: NEW_NUMBER })]);

        return phone;
    }

    test('is reported for its relation', async () => {
        const phone = await createPhoneWithFailedUpdate();

        expect(phone.getStatus()).toBe('failed');
    });

    test('is repeated by the next run', async () => {
        const phone = await createPhoneWithFailedUpdate();

        await phone.syncRelations();

        expect(phone.getValues()).toEqual([[NEW_NUMBER]]);
    });

    test('is repeated although the platform ignored it without an error', async () => {
        const { phone, relation } = await createSyncedPhone();
        jest.spyOn(phone.addressBook, 'deleteEntry').mockResolvedValueOnce();
        await phone.syncRelations([endRelation(relation)]);

        await phone.syncRelations();

        expect(phone.getValues()).toEqual([[]]);
    });
});
