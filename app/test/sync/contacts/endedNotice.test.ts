import { i18n } from '../../../src/locales/i18n.ts';
import { createPhone, createSyncedPhone, endRelation, renewRelation } from '../../support/contactSyncPhone.ts';
import { buildClosure, buildRelation } from '../../support/factories.ts';

const NOTICE = 'Sharing ended [Ambocard]';

async function createEndedContact({ note = '', areNotesAccessible = true } = {}) {
    const { phone, relation } = await createSyncedPhone();
    phone.addressBook.editContact(phone.getContact().id, { note });
    phone.addressBook.setNotesAccessible(areNotesAccessible);
    await phone.syncRelations([endRelation(relation)]);

    return { phone, renewedRelations: [renewRelation(relation), endRelation(relation)] };
}

afterEach(() => i18n.changeLanguage('en'));

test.each(['ended', 'expired'])('keeps the name and adds the notice when the relation is %s', async (status) => {
    const { phone, relation } = await createSyncedPhone();

    await phone.syncRelations([{ ...relation, ...buildClosure(status) }]);

    expect(phone.getValues()).toEqual([[]]);
    expect(phone.getContact()).toMatchObject({ name: 'Erik Berg', note: NOTICE });
});

test('creates no contact for a relation that has already ended', async () => {
    const phone = createPhone();

    await phone.syncRelations([endRelation(buildRelation())]);

    expect(phone.getValues()).toEqual([]);
});

test("appends the notice to the user's note", async () => {
    const { phone } = await createEndedContact({ note: 'Met at the fair' });

    expect(phone.getContact().note).toBe(`Met at the fair\n${NOTICE}`);
});

test("puts the notice in the marker's label when notes are refused", async () => {
    const { phone } = await createEndedContact({ areNotesAccessible: false });

    expect(phone.getContact()).toMatchObject({ note: '', entries: [{ label: NOTICE }] });
});

test('removes the values although the note cannot be written', async () => {
    const { phone, relation } = await createSyncedPhone();
    jest.spyOn(phone.addressBook, 'setNote').mockRejectedValue(new Error('The note is read-only'));

    await phone.syncRelations([endRelation(relation)]);

    expect(phone.getValues()).toEqual([[]]);
});

test('does not repeat the notice after a reinstall in another language', async () => {
    const { phone } = await createEndedContact();
    await i18n.changeLanguage('sv');
    phone.reinstallApp();

    await phone.syncRelations();

    expect(phone.getContact().note).toBe(NOTICE);
});

test('does not restore a notice that the user has deleted', async () => {
    const { phone } = await createEndedContact();
    phone.addressBook.editContact(phone.getContact().id, { note: '' });

    await phone.returnToApp();

    expect(phone.getContact().note).toBe('');
});

describe('a renewed relation', () => {
    test.each([
        ['first', (relations) => relations],
        ['last', (relations) => relations.toReversed()],
    ])('fills the same contact when it is listed %s', async (position, orderRelations) => {
        const { phone, renewedRelations } = await createEndedContact();

        await phone.syncRelations(orderRelations(renewedRelations));

        expect(phone.getValues()).toEqual([['+46707654321']]);
    });

    test('removes a notice that was written in another language', async () => {
        await i18n.changeLanguage('sv');
        const { phone, renewedRelations } = await createEndedContact({ note: 'Met at the fair' });
        await i18n.changeLanguage('en');

        await phone.syncRelations(renewedRelations);

        expect(phone.getContact().note).toBe('Met at the fair');
    });

    test("keeps text that the user typed on the notice's line", async () => {
        const { phone, renewedRelations } = await createEndedContact();
        phone.addressBook.editContact(phone.getContact().id, { note: `${NOTICE} ask again` });

        await phone.syncRelations(renewedRelations);

        expect(phone.getContact().note).toBe(' ask again');
    });

    test("removes the notice from the marker's label", async () => {
        const { phone, renewedRelations } = await createEndedContact({ areNotesAccessible: false });

        await phone.syncRelations(renewedRelations);

        expect(phone.getContact().entries.map(({ label }) => label)).toEqual(['[Ambocard]', 'Mobile [Ambocard]']);
    });
});
