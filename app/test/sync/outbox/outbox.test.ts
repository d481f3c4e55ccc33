import { LIMITS, PROBLEM_CONTENT_TYPE } from '@ambocard/core';
import { OutboxFullError } from '../../../src/sync/outbox/outbox.ts';
import { buildRelation, SAMPLE_FIELDS } from '../../support/factories.ts';
import { createField, editField, endRelation, findField } from '../../support/phoneActions.ts';
import { startPhone } from '../../support/startPhone.ts';

const CRITERIA = { requiredCategories: ['phone'], minRating: null, minAge: 18 };

async function startPhoneWithFullOutbox(account) {
    const phone = await startPhone({ ...account, isOnline: false });
    await phone.runtime.enqueueWrite('putCriteria', { body: CRITERIA });
    const [key, json] = [...phone.storedEntries].find(([key]) => key.includes('/outbox/'));

    for (let sequence = 2; sequence <= LIMITS.outboxItems; sequence++) {
        phone.storedEntries.set(
            key + sequence,
            JSON.stringify({ ...JSON.parse(json), id: String(sequence), sequence })
        );
    }

    await phone.restart();

    return phone;
}

afterEach(() => jest.restoreAllMocks());

test('shows an offline edit as pending sync, also after a restart', async () => {
    const phone = await startPhone({ isOnline: false });

    await editField(phone, 'new@example.com');
    await phone.restart();

    expect(findField(phone)).toMatchObject({ value: 'new@example.com', isPendingSync: true });
});

test('clears the pending flag once the server has the edit', async () => {
    const phone = await startPhone({ isOnline: false });
    await editField(phone, 'new@example.com');

    await phone.syncOnline();

    expect(findField(phone)).toMatchObject({ value: 'new@example.com', version: 2, isPendingSync: false });
});

test('does not show a write that could not be stored', async () => {
    const phone = await startPhone({ isOnline: false });
    jest.spyOn(phone.services.keyValueStorage, 'setItems').mockRejectedValue(new Error('The disk is full'));

    await expect(editField(phone, 'new@example.com')).rejects.toThrow('The disk is full');

    expect(findField(phone).value).toBe(SAMPLE_FIELDS.email.value);
});

test('sends items in the order of their creation', async () => {
    const phone = await startPhone({ isOnline: false });
    await createField(phone, 'first');
    await createField(phone, 'second');
    await phone.restart();
    await createField(phone, 'third');

    await phone.syncOnline();

    expect(phone.stub.getRequests('putField').map(({ body }) => body.value)).toEqual(['first', 'second', 'third']);
});

test.each([
    ['a 5xx', { errorCode: 'internal_error' }],
    ['a 429', { errorCode: 'rate_limited' }],
    ['a refused connection', { isRefused: true }],
    ['a lost response', { isResponseDropped: true }],
])('retries with the same idempotency key after %s', async (_description, fault) => {
    const phone = await startPhone({ isOnline: false });
    await editField(phone, 'new@example.com');
    const [{ id }] = phone.view.outbox.items;

    phone.stub.setFaults({ putField: fault });
    await phone.syncOnline();
    phone.stub.setFaults({});
    await phone.syncOnline();

    expect(phone.stub.getRequests('putField').map((request) => request.idempotencyKey)).toEqual([id, id]);
});

test('holds later items back while an earlier one awaits its retry', async () => {
    const phone = await startPhone({ isOnline: false });
    await editField(phone, 'new@example.com');
    await phone.runtime.enqueueWrite('putCriteria', { body: CRITERIA });
    phone.stub.setFaults({ putField: { errorCode: 'internal_error' } });

    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual(['putField']);
});

test('does not retry before Retry-After has passed, even on a pull', async () => {
    const phone = await startPhone({ isOnline: false });
    const problem = { status: 429, code: 'rate_limited', title: 'Too many requests' };
    const init = { status: 429, headers: { 'content-type': PROBLEM_CONTENT_TYPE, 'retry-after': '3600' } };
    await editField(phone, 'new@example.com');

    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(problem, init));
    await phone.syncOnline();
    fetchSpy.mockRestore();
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual([]);
});

describe('after the server has rejected an edit', () => {
    let phone;

    beforeEach(async () => {
        phone = await startPhone({ isOnline: false });
        await editField(phone, 'new@example.com');
        await phone.runtime.enqueueWrite('putCriteria', { body: CRITERIA });
        phone.stub.setFaults({ putField: { errorCode: 'version_conflict' } });
        await phone.syncOnline();
    });

    test("shows the server's value again", () => {
        expect(findField(phone)).toMatchObject({ value: SAMPLE_FIELDS.email.value, isPendingSync: false });
    });

    test('goes on to the next item', () => {
        expect(phone.getSentWrites()).toEqual(['putField', 'putCriteria']);
    });

    test('keeps a notice with the reason and the typed value across a restart', async () => {
        await phone.restart();

        expect(phone.view.outbox.notices).toMatchObject([
            { problem: { code: 'version_conflict' }, input: { body: { value: 'new@example.com' } } },
        ]);
    });
});

test('leaves no notice when a deleted field was already gone', async () => {
    const phone = await startPhone();
    phone.stub.setFaults({ deleteField: { errorCode: 'field_not_found' } });

    await phone.runtime.enqueueWrite('deleteField', { params: { id: SAMPLE_FIELDS.email.id }, query: {} });
    await phone.syncOnline();

    expect(phone.view.outbox).toMatchObject({ items: [], notices: [] });
});

test('never sends a discarded item', async () => {
    const phone = await startPhone({ isOnline: false });
    await editField(phone, 'new@example.com');

    await phone.runtime.discardItem(phone.view.outbox.items[0].id);
    await phone.restart();
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual([]);
});

test('refuses an edit when the outbox is full, and evicts nothing', async () => {
    const phone = await startPhoneWithFullOutbox();

    await expect(editField(phone, 'new@example.com')).rejects.toBeInstanceOf(OutboxFullError);

    expect(phone.view.outbox.items).toHaveLength(LIMITS.outboxItems);
});

test('accepts Stop sharing when the outbox is full', async () => {
    const relation = buildRelation();
    const phone = await startPhoneWithFullOutbox({ relations: [relation] });

    await endRelation(phone, relation.id);

    expect(phone.view.relations[0].status).toBe('ended');
});
