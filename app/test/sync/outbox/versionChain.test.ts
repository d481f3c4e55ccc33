import { buildProfile, SAMPLE_CARDS, SAMPLE_FIELDS } from '../../support/factories.ts';
import { createField, editField, findField } from '../../support/phoneActions.ts';
import { startPhone } from '../../support/startPhone.ts';

function getSentBaseVersions(phone, routeName = 'putField') {
    return phone.stub.getRequests(routeName).map(({ body }) => body.baseVersion);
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
    const { id, version, ...card } = SAMPLE_CARDS.social;
    await phone.runtime.enqueue('putCard', { params: { id }, body: { ...card, name: 'First', baseVersion: version } });
    await phone.runtime.enqueue('putCard', { params: { id }, body: { ...card, name: 'Second', baseVersion: version } });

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
