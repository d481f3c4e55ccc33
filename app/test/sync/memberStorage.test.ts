import { startPhone } from '../support/startPhone.ts';
// Installed apps hold entries like these. When a test here fails, add a migration and leave the fixture as it is.
import storageV1 from './fixtures/storageV1.json';

const MEMBER_ID = storageV1['session/memberId'];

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

test('skips a corrupt entry, and reads the others', async () => {
    const phone = await startPhoneFromStorage({ ...storageV1, [`member/${MEMBER_ID}/v1/relation/corrupt`]: '{"id":' });

    expect(phone.view.relations).toHaveLength(1);
});
