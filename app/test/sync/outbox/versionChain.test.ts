import { buildProfile, SAMPLE_CARDS, SAMPLE_FIELDS } from '../../support/factories.ts';
import { createField, editField, findField } from '../../support/phoneActions.ts';
import { startPhone } from '../../support/startPhone.ts';
import { installFieldRules } from './fieldRules.ts';

function getSentBaseVersions(phone, routeName = 'putField') {
    return phone.stub.getRequests(routeName).map(({ body }) => body.baseVersion);
}

function renameCard({ runtime }, name) {
    const { id, version, ...card } = SAMPLE_CARDS.social;

    return runtime.enqueueWrite('putCard', { params: { id }, body: { ...card, name, baseVersion: version } });
}

async function startPhoneWithTwoEdits() {
    const phone = await startPhone({ isOnline: false });
    await editField(phone, 'first@example.com');
    await editField(phone, 'second@example.com');

    return phone;
}

test('bases each offline edit on the version that the previous one created', async () => {
    const phone = await startPhoneWithTwoEdits();
    await editField(phone, 'third@example.com');

    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([1, 2, 3]);
});

test('chains the edits of a card in the same way', async () => {
    const phone = await startPhone({ isOnline: false });
    await renameCard(phone, 'First');
    await renameCard(phone, 'Second');

    await phone.syncOnline();

    expect(getSentBaseVersions(phone, 'putCard')).toEqual([1, 2]);
});

test('bases an edit of a field that was created offline on version 1', async () => {
    const phone = await startPhone({ isOnline: false });
    const fieldId = await createField(phone, 'Engineer');
    await editField(phone, 'Architect', findField(phone, fieldId));

    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([undefined, 1]);
});

test('rebases the save of a form that was opened while an earlier edit was pending', async () => {
    const phone = await startPhone({ isOnline: false });
    await editField(phone, 'first@example.com');
    const fieldInForm = findField(phone);
    await phone.syncOnline();

    await editField(phone, 'second@example.com', fieldInForm);
    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([1, 2]);
});

test("does not adopt another device's version from the response to a replay", async () => {
    const phone = await startPhoneWithTwoEdits();
    phone.stub.setResponse('putField', { ...SAMPLE_FIELDS.email, version: 3 });

    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([1, 2]);
});

test('does not advance the base version past a rejected edit', async () => {
    const phone = await startPhoneWithTwoEdits();
    phone.stub.setFaults({ putField: { errorCode: 'version_conflict' } });

    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([1, 1]);
});

test('does not advance the base version past a discarded edit', async () => {
    const phone = await startPhoneWithTwoEdits();

    await phone.runtime.discardItem(phone.view.outbox.items[0].id);
    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([1]);
});

describe('after the member discards a write whose response was lost', () => {
    async function discardAppliedWrite(phone) {
        installFieldRules(phone);
        phone.stub.setFaults({ '*': { isResponseDropped: true } });
        await phone.syncOnline();
        phone.services.connectivity.setOnline(false);
        phone.stub.setFaults({});
        await phone.runtime.discardItem(phone.view.outbox.items[0].id);
        await phone.restart();
    }

    test('bases a queued edit on its version', async () => {
        const phone = await startPhoneWithTwoEdits();
        await discardAppliedWrite(phone);

        await phone.syncOnline();

        expect(getSentBaseVersions(phone).at(-1)).toBe(2);
    });

    test('bases a later edit of a card on its version', async () => {
        const phone = await startPhone({ isOnline: false });
        await renameCard(phone, 'First');
        await discardAppliedWrite(phone);
        await renameCard(phone, 'Second');
        phone.stub.setFaults({ putCard: { errorCode: 'version_conflict' } });

        await phone.syncOnline();

        expect(getSentBaseVersions(phone, 'putCard').at(-1)).toBe(2);
    });

    test('edits the field that it created', async () => {
        const phone = await startPhone({ isOnline: false });
        const fieldId = await createField(phone, 'Engineer');
        await editField(phone, 'Architect', findField(phone, fieldId));
        await discardAppliedWrite(phone);

        await phone.syncOnline();

        expect(getSentBaseVersions(phone).at(-1)).toBe(1);
    });
});

test("does not take another device's edit for a discarded one", async () => {
    const phone = await startPhoneWithTwoEdits();
    installFieldRules(phone).writeField(SAMPLE_FIELDS.email.id, 'other@example.com');

    await phone.runtime.discardItem(phone.view.outbox.items[0].id);
    await phone.syncOnline();

    expect(phone.view.outbox.notices).toMatchObject([{ problem: { code: 'version_conflict' } }]);
});

test('lets the next edit create a field whose creation was discarded', async () => {
    const phone = await startPhone({ isOnline: false });
    const fieldId = await createField(phone, 'Engineer');
    await editField(phone, 'Architect', findField(phone, fieldId));

    await phone.runtime.discardItem(phone.view.outbox.items[0].id);
    await phone.syncOnline();

    expect(getSentBaseVersions(phone)).toEqual([undefined]);
});

test('does not show a pending edit of a field that another device has deleted', async () => {
    const phone = await startPhoneWithTwoEdits();
    phone.stub.account.profile = buildProfile({ fields: [SAMPLE_FIELDS.age] });
    phone.stub.setFaults({ putField: { isRefused: true } });

    await phone.syncOnline();

    expect(findField(phone)).toBeUndefined();
});
