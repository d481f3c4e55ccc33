import { addUserEntry, createPhone, createSyncedPhone } from '../../support/contactSyncPhone.ts';
import { buildField, buildRelation } from '../../support/factories.ts';

test("removes every written value, and keeps the user's own", async () => {
    const { phone } = await createSyncedPhone();
    addUserEntry(phone, { value: '08-123 456' });

    await phone.contactSync.clearContacts();

    expect(phone.getValues()).toEqual([['08-123 456']]);
});

test('leaves nothing in storage', async () => {
    const { phone } = await createSyncedPhone();

    await phone.contactSync.clearContacts();

    expect(phone.storage.size).toBe(0);
});

test('removes the values of a run that is still in progress', async () => {
    const phone = createPhone();
    const { createContact } = phone.addressBook;
    let cleanup;
    jest.spyOn(phone.addressBook, 'createContact').mockImplementation((contact) => {
        cleanup = phone.contactSync.clearContacts();

        return createContact(contact);
    });

    await phone.syncRelations([buildRelation()]);
    await cleanup;

    expect(phone.getValues()).toEqual([[]]);
});

test('restores no value on a later scan', async () => {
    const { phone } = await createSyncedPhone();
    await phone.contactSync.clearContacts();

    await phone.contactSync.scanContacts();

    expect(phone.getValues()).toEqual([[]]);
});

test('lets the next sign-in fill the same contact', async () => {
    const { phone } = await createSyncedPhone();
    await phone.contactSync.clearContacts();

    await phone.syncRelations();

    expect(phone.getValues()).toEqual([['+46707654321']]);
});

test('resolves without permission when nothing was written', async () => {
    const phone = createPhone();
    phone.addressBook.setPermission('denied');
    await phone.syncRelations([buildRelation()]);

    await expect(phone.contactSync.clearContacts()).resolves.toBeUndefined();
});

test.each([0, 1, 2, 3, 4, 5])(
    'finishes at the next launch after a crash that follows %i writes',
    async (writeCount) => {
        const phone = createPhone();
        await phone.syncRelations([buildRelation(), buildRelation()]);
        phone.crashAfterWrites(writeCount);
        await expect(phone.contactSync.clearContacts()).rejects.toThrow('Contact entries may remain');
        phone.restartApp();

        await phone.contactSync.clearContacts();

        expect(phone.getValues()).toEqual([[], []]);
    }
);

test.each([3, 4, 5, 6])('removes the values of a first run that crashed after %i writes', async (writeCount) => {
    const phone = createPhone();
    phone.crashAfterWrites(writeCount);
    await phone.syncRelations([buildRelation()]);
    phone.restartApp();

    await phone.contactSync.clearContacts();

    expect(phone.getValues().flat()).toEqual([]);
});

describe('after a sign-out with the permission withdrawn', () => {
    async function createPhoneWithUnfinishedCleanup() {
        const { phone } = await createSyncedPhone();
        phone.addressBook.setPermission('blocked');
        await expect(phone.contactSync.clearContacts()).rejects.toThrow('permission=blocked');
        phone.addressBook.setPermission('granted');

        return phone;
    }

    test('stores no name, label or value', async () => {
        const phone = await createPhoneWithUnfinishedCleanup();

        expect(JSON.stringify([...phone.storage])).not.toMatch(/Erik|Mobile|\+46707654321/);
    });

    test('finishes in the first scan that has the permission', async () => {
        const phone = await createPhoneWithUnfinishedCleanup();

        await phone.contactSync.scanContacts();

        expect(phone.getValues()).toEqual([[]]);
    });

    test("finishes in the next member's first run", async () => {
        const phone = await createPhoneWithUnfinishedCleanup();

        await phone.syncRelations([buildRelation({ fields: [buildField({ value: '+46700000001' })] })]);

        expect(phone.getValues()).toEqual([[], ['+46700000001']]);
    });
});
