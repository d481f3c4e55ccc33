import { changeFirstField, createPhone, createSyncedPhone, endRelation } from '../../support/contactSyncPhone.ts';
import { buildField, buildRelation } from '../../support/factories.ts';

const OWN_NUMBER = '+46707654321';
const OTHER_NUMBER = '+46700000001';

/** Returns the phones of two members that use one contacts account. Each member has one relation. */
async function createPhones(otherNumber = OTHER_NUMBER) {
    const { phone, relation } = await createSyncedPhone();
    const otherPhone = createPhone(phone.addressBook);
    await otherPhone.syncRelations([buildRelation({ fields: [buildField({ value: otherNumber })] })]);

    return { phone, relation, otherPhone };
}

async function createPhonesWithMergedContact(otherNumber = OTHER_NUMBER) {
    const { phone, relation, otherPhone } = await createPhones(otherNumber);
    phone.addressBook.mergeContacts([phone.getContact(0).id, phone.getContact(1).id]);
    await phone.returnToApp();
    await otherPhone.returnToApp();

    return { phone, relation };
}

test("does not change the other member's contacts in a scan", async () => {
    const { phone } = await createPhones();

    await phone.returnToApp();

    expect(phone.getValues()).toEqual([[OWN_NUMBER], [OTHER_NUMBER]]);
});

test("keeps the other member's values on a sign-out", async () => {
    const { phone } = await createPhones();

    await phone.contactSync.clearContacts();

    expect(phone.getValues()).toEqual([[], [OTHER_NUMBER]]);
});

describe("a contact with both members' markers", () => {
    test('holds the values of both', async () => {
        const { phone } = await createPhonesWithMergedContact();

        expect(phone.getValues()).toEqual([[OWN_NUMBER, OTHER_NUMBER]]);
    });

    test('is not written again by a later scan', async () => {
        const { phone } = await createPhonesWithMergedContact();

        const { writes } = await phone.recordCalls(phone.returnToApp);

        expect(writes).toEqual([]);
    });

    test('takes one write for a changed value', async () => {
        const { phone, relation } = await createPhonesWithMergedContact();
        const changedRelation = changeFirstField(relation, { value: '+46700000002' });

        const { writes } = await phone.recordCalls(() => phone.syncRelations([changedRelation]));

        expect(writes).toEqual(['updateEntry']);
    });

    test('loses only the values of the relation that ends', async () => {
        const { phone, relation } = await createPhonesWithMergedContact();

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([[OTHER_NUMBER]]);
    });

    test('keeps a value that the other member is still granted', async () => {
        const { phone, relation } = await createPhonesWithMergedContact(OWN_NUMBER);

        await phone.syncRelations([endRelation(relation)]);

        expect(phone.getValues()).toEqual([[OWN_NUMBER]]);
    });
});
