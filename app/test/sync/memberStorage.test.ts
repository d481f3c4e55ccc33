import { MAX_LENGTHS } from '@ambocard/core';
import { startPhone } from '../support/startPhone.ts';
// Installed apps hold entries like these. When a test here fails, add a migration and leave the fixtures as they are.
import outboxInputsV1 from './fixtures/outboxInputsV1.json';
import storageV1 from './fixtures/storageV1.json';

const MEMBER_ID = storageV1['session/memberId'];
const KEY_PREFIX = `member/${MEMBER_ID}/v1/`;
const ITEM_ID = '00000000-0000-4000-8000-000000000009';

function addStoredItem(routeName, input) {
    const item = { id: ITEM_ID, sequence: 3, createdAt: '2026-03-04T09:00:00.000Z', routeName, input };

    return { ...storageV1, [`${KEY_PREFIX}outbox/${ITEM_ID}`]: item };
}

async function startPhoneFromStorage(entries) {
    const phone = await startPhone({ isOnline: false });
    const credentials = { token: 'stored-token', memberId: MEMBER_ID };
    phone.storedEntries.clear();

    for (const [key, value] of Object.entries(entries)) {
        phone.storedEntries.set(key, typeof value === 'string' ? value : JSON.stringify(value));
    }

    await phone.services.secureStorage.setItem('session.credentials', JSON.stringify(credentials));
    await phone.restart();

    return phone;
}

test('reads every kind of entry in format version 1', async () => {
    const phone = await startPhoneFromStorage(storageV1);

    expect(phone.view).toMatchObject({
        profile: { fields: [{ value: 'unsent@example.com', isPendingSync: true }] },
        relations: [{ fields: [{ value: '+46707654321' }] }],
        hasLoadedRelations: true,
        invites: [{ code: 'ABCD1234EFGH' }],
        trustShares: [{ code: 'WXYZ5678' }],
        outbox: { notices: [{ problem: { code: 'rating_not_open' } }] },
    });
});

test('sends an item of format version 1 with its stored idempotency key', async () => {
    const phone = await startPhoneFromStorage(storageV1);

    await phone.syncOnline();

    expect(phone.stub.getRequests('putField')).toMatchObject([
        { token: 'stored-token', idempotencyKey: '00000000-0000-4000-8000-000000000008', body: { baseVersion: 4 } },
    ]);
});

test.each(Object.entries(outboxInputsV1))('sends a stored %s input of format version 1', async (routeName, input) => {
    const phone = await startPhoneFromStorage(addStoredItem(routeName, input));

    await phone.syncOnline();

    expect(phone.stub.getRequests(routeName).map(({ idempotencyKey }) => idempotencyKey)).toContain(ITEM_ID);
});

test("turns an item that breaks today's input rules into a notice with its value", async () => {
    const input = { ...outboxInputsV1.updateRelationSettings, body: { note: 'x'.repeat(MAX_LENGTHS.note + 1) } };
    const phone = await startPhoneFromStorage(addStoredItem('updateRelationSettings', input));

    await phone.syncOnline();

    expect(phone.view.outbox.notices.at(-1)).toMatchObject({ input, problem: { code: 'invalid_input' } });
});

describe('a corrupt outbox item', () => {
    const entries = { ...storageV1, [`${KEY_PREFIX}outbox/${ITEM_ID}`]: '{"id":' };

    test('is reported beside the readable ones', async () => {
        const phone = await startPhoneFromStorage(entries);

        expect(phone.view.outbox).toMatchObject({ items: [{ routeName: 'putField' }], unreadableIds: [ITEM_ID] });
    });

    test('does not return after it is dismissed', async () => {
        const phone = await startPhoneFromStorage(entries);

        await phone.runtime.discardItem(ITEM_ID);
        await phone.restart();

        expect(phone.view.outbox.unreadableIds).toEqual([]);
    });
});

describe('a corrupt relation', () => {
    const entries = { ...storageV1, [`${KEY_PREFIX}relation/corrupt`]: '{"id":' };

    test('does not hide the others', async () => {
        const phone = await startPhoneFromStorage(entries);

        expect(phone.view.relations).toHaveLength(1);
    });

    test('marks the list as incomplete, which holds contact sync back', async () => {
        const phone = await startPhoneFromStorage(entries);

        await phone.restart();

        expect(phone.view.hasLoadedRelations).toBe(false);
    });
});
