import { changeFirstField, createPhone, createSyncedPhone, endRelation } from '../../support/contactSyncPhone.ts';
import { buildRelation } from '../../support/factories.ts';

describe('a switch', () => {
    test('of one relation removes its entries, without the notice', async () => {
        const { phone, relation } = await createSyncedPhone();

        await phone.syncRelations([{ ...relation, contactSyncEnabled: false }]);

        expect(phone.getValues()).toEqual([[]]);
        expect(phone.getContact().note).toBe('');
    });

    test('for the whole phone stays off after a restart', async () => {
        const { phone } = await createSyncedPhone();
        await phone.contactSync.setEnabled(false);
        phone.restartApp();

        await phone.syncRelations();

        expect(phone.getValues()).toEqual([[]]);
    });

    test('for the whole phone stops the scans too', async () => {
        const { phone } = await createSyncedPhone();
        await phone.contactSync.setEnabled(false);

        const calls = await phone.recordCalls(phone.returnToApp);

        expect(calls).toEqual({ reads: [], writes: [] });
    });

    test('fills the same contact when it is turned on again', async () => {
        const { phone } = await createSyncedPhone();
        await phone.contactSync.setEnabled(false);

        await phone.contactSync.setEnabled(true);

        expect(phone.getValues()).toEqual([['+46707654321']]);
    });
});

test.each(['undetermined', 'denied', 'blocked'])(
    'does not call the address book with permission=%s',
    async (permission) => {
        const phone = createPhone();
        phone.addressBook.setPermission(permission);

        const calls = await phone.recordCalls(() => phone.syncRelations([buildRelation()]));

        expect(calls).toEqual({ reads: [], writes: [] });
        expect(phone.getStatus()).toBe(permission);
    }
);

test('applies an end that it missed once the permission returns', async () => {
    const { phone, relation } = await createSyncedPhone();
    phone.addressBook.setPermission('blocked');
    await phone.syncRelations([endRelation(relation)]);
    phone.addressBook.setPermission('granted');

    await phone.returnToApp();

    expect(phone.getValues()).toEqual([[]]);
});

describe('limited access', () => {
    async function createPhoneWithHiddenContact() {
        const { phone, relation } = await createSyncedPhone();
        phone.addressBook.setPermission('limited');
        phone.addressBook.editContact(phone.getContact().id, { isSelected: false });
        await phone.returnToApp();

        return { phone, relation };
    }

    test('updates a contact that the app created', async () => {
        const { phone, relation } = await createSyncedPhone();
        phone.addressBook.setPermission('limited');

        await phone.syncRelations([changeFirstField(relation, { value: '+46700000001' })]);

        expect(phone.getValues()).toEqual([['+46700000001']]);
    });

    test('neither duplicates a hidden contact nor treats it as deleted', async () => {
        const { phone } = await createPhoneWithHiddenContact();

        expect(phone.getStatus()).toBe('inaccessible');
        expect(phone.getValues()).toHaveLength(1);
    });

    test('creates a contact in place of a hidden one when the user asks for it', async () => {
        const { phone, relation } = await createPhoneWithHiddenContact();

        await phone.chooseContact(relation, null);

        expect(phone.getStatus()).toBe('linked');
    });

    test('applies an end to a hidden contact once it is accessible', async () => {
        const { phone, relation } = await createPhoneWithHiddenContact();
        await phone.syncRelations([endRelation(relation)]);
        phone.addressBook.setPermission('granted');

        await phone.returnToApp();

        expect(phone.getValues()).toEqual([[]]);
        expect(phone.getContact().note).toBe('Sharing ended [Ambocard]');
    });
});
