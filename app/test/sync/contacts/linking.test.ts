import { createPhone, endRelation, insertUserContact } from '../../support/contactSyncPhone.ts';
import { buildField, buildRelation } from '../../support/factories.ts';

const relation = buildRelation({
    fields: [buildField({ value: '+46707654321' }), buildField({ category: 'email', value: 'erik@example.com' })],
});

async function createPhoneWithContact(entry = { value: '070-765 43 21' }, name?: string) {
    const phone = createPhone();
    const contactId = insertUserContact(phone.addressBook, entry, name);
    await phone.syncRelations([relation]);

    return { phone, contactId };
}

test.each([
    { kind: 'phone', value: '070-765 43 21' },
    { kind: 'phone', value: '0046 70 765 43 21' },
    { kind: 'email', value: 'Erik@Example.com' },
])('asks, and writes nothing, when a contact has the $kind $value', async (entry) => {
    const { phone } = await createPhoneWithContact(entry);

    expect(phone.getStatus()).toBe('matched');
    expect(phone.getValues()).toEqual([[entry.value]]);
});

test('never matches by name', async () => {
    const { phone } = await createPhoneWithContact({ value: '08-123 456' }, 'Erik Berg');

    expect(phone.getValues()).toEqual([['08-123 456'], ['+46707654321', 'erik@example.com']]);
});

test('does not match a number that it wrote for another member', async () => {
    const phone = createPhone();
    await phone.syncRelations([relation]);

    await phone.syncRelations([relation, buildRelation()]);

    expect(phone.getStatus(1)).toBe('linked');
});

test('offers every matching contact after a restart', async () => {
    const { phone, contactId } = await createPhoneWithContact();
    const otherId = insertUserContact(phone.addressBook, { kind: 'email', value: 'erik@example.com' }, 'Erik Work');
    phone.restartApp();

    await phone.syncRelations();

    expect(phone.contactSync.store.getState().matches.get(relation.counterpart.contactKey)).toEqual([
        { contactId, contactName: 'Erik Padel', value: '070-765 43 21' },
        { contactId: otherId, contactName: 'Erik Work', value: 'erik@example.com' },
    ]);
});

test('adds only the missing values to a linked contact, and keeps its name', async () => {
    const { phone, contactId } = await createPhoneWithContact();

    await phone.chooseContact(relation, contactId);

    expect(phone.getValues()).toEqual([['070-765 43 21', 'erik@example.com']]);
    expect(phone.getContact().name).toBe('Erik Padel');
});

test('keeps the value that the user already had when sharing ends', async () => {
    const { phone, contactId } = await createPhoneWithContact();
    await phone.chooseContact(relation, contactId);

    await phone.syncRelations([endRelation(relation)]);

    expect(phone.getValues()).toEqual([['070-765 43 21']]);
});

test('creates a separate contact when the user chooses not to link', async () => {
    const { phone } = await createPhoneWithContact();

    await phone.chooseContact(relation, null);

    expect(phone.getValues()).toEqual([['070-765 43 21'], ['+46707654321', 'erik@example.com']]);
});

test('asks again when the chosen contact has a new ID by the time of the choice', async () => {
    const { phone, contactId } = await createPhoneWithContact();
    phone.addressBook.mergeContacts([contactId]);

    await phone.chooseContact(relation, contactId);

    expect(phone.getStatus()).toBe('matched');
});

test('reads no contact on an unchanged refresh while the question is open', async () => {
    const { phone } = await createPhoneWithContact();

    const { reads } = await phone.recordCalls(() => phone.syncRelations());

    expect(reads).toEqual([]);
});
