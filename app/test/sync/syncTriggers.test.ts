import { runBackgroundSync } from '../../src/runtime/backgroundSync.ts';
import { startSyncTriggers } from '../../src/runtime/syncTriggers.ts';
import { buildRelation } from '../support/factories.ts';
import { editField, endRelation } from '../support/phoneActions.ts';
import { startPhone } from '../support/startPhone.ts';
import { addTeardown } from '../support/teardown.ts';
import { waitUntil } from '../support/waitUntil.ts';

const relation = buildRelation();
const SHARED_NUMBER = relation.fields[0].value;

/** Starts the triggers, and resolves after the refresh of the launch. */
async function launchApp(phone) {
    addTeardown(startSyncTriggers(phone.services));
    await phone.runtime.refresh();
}

async function launchAppWithEventStream(phone) {
    await launchApp(phone);
    await waitUntil(() => expect(phone.stub.getRequests('streamEvents')).toHaveLength(1));
    await phone.syncOnline();
}

function waitUntilRelationIsCached(phone) {
    return waitUntil(() => expect(phone.view.relations).toMatchObject([{ id: relation.id }]));
}

test('refreshes on launch', async () => {
    const phone = await startPhone();
    phone.stub.setFaults({ streamEvents: { isRefused: true } });
    phone.stub.account.relations = [relation];

    addTeardown(startSyncTriggers(phone.services));

    await waitUntilRelationIsCached(phone);
});

test.each([
    ['a return to the foreground', ({ appState }) => [false, true].forEach((value) => appState.setForeground(value))],
    ['a reconnect', ({ connectivity }) => [false, true].forEach((value) => connectivity.setOnline(value))],
    ['a push', ({ push }) => push.receiveMessage()],
])('refreshes on %s', async (_description, trigger) => {
    const phone = await startPhone();
    phone.stub.setFaults({ streamEvents: { isRefused: true } });
    await launchApp(phone);
    phone.stub.account.relations = [relation];

    trigger(phone.services);

    await waitUntilRelationIsCached(phone);
});

test('refreshes on a refresh event', async () => {
    const phone = await startPhone();
    await launchAppWithEventStream(phone);
    phone.stub.account.relations = [relation];

    phone.stub.sendRefreshEvent();

    await waitUntilRelationIsCached(phone);
});

test("makes two calls for an event about a counterpart's card", async () => {
    const phone = await startPhone();
    await launchAppWithEventStream(phone);
    const previousCount = phone.stub.getRequests().length;
    phone.stub.account.relations = [relation];

    phone.stub.sendRefreshEvent('relations');
    await waitUntilRelationIsCached(phone);

    expect(phone.stub.getRequests().slice(previousCount)).toMatchObject([
        { routeName: 'getRelationVersions' },
        { routeName: 'getRelationBatch' },
    ]);
});

test('reopens a broken event stream, and fetches what it missed', async () => {
    const phone = await startPhone();
    await launchAppWithEventStream(phone);

    phone.stub.closeEventStreams();
    phone.stub.account.relations = [relation];

    await waitUntilRelationIsCached(phone);
});

test('retries a failed refresh by itself', async () => {
    const phone = await startPhone();
    phone.stub.account.relations = [relation];
    phone.stub.setFaults({ '*': { errorCode: 'service_unavailable' } });
    await launchApp(phone);

    phone.stub.setFaults({ streamEvents: { isRefused: true } });

    await waitUntilRelationIsCached(phone);
});

test('retries a failed write by itself', async () => {
    const phone = await startPhone();
    phone.stub.setFaults({ putField: { errorCode: 'internal_error' } });
    await editField(phone, 'new@example.com');
    await launchApp(phone);

    phone.stub.setFaults({});

    await waitUntil(() => expect(phone.view.outbox).toMatchObject({ items: [], notices: [] }));
});

test('removes the shared values from the contacts on an offline Stop sharing', async () => {
    const phone = await startPhone({ relations: [relation], isOnline: false });
    await launchApp(phone);
    await waitUntil(() => expect(phone.getContactValues()).toContain(SHARED_NUMBER));

    await endRelation(phone, relation.id);

    await waitUntil(() => expect(phone.getContactValues()).not.toContain(SHARED_NUMBER));
});

test('registers the push token once per launch', async () => {
    const phone = await startPhone();
    phone.services.push.setToken('ExponentPushToken[abc]');

    await launchApp(phone);
    await phone.runtime.registerPushToken();

    expect(phone.stub.getRequests('putPushToken')).toMatchObject([
        { body: { token: 'ExponentPushToken[abc]', language: 'en' } },
    ]);
});

test('registers nothing where push is unavailable', async () => {
    const phone = await startPhone();
    phone.services.push.setToken(null);

    await phone.runtime.registerPushToken();

    expect(phone.stub.getRequests('putPushToken')).toEqual([]);
});

test('does not ask for the notification permission on launch', async () => {
    const phone = await startPhone();

    await launchApp(phone);

    await expect(phone.services.push.getPermission()).resolves.toBe('undetermined');
});

describe('the background task', () => {
    test('updates the contacts while the app is not running', async () => {
        const phone = await startPhone();
        phone.killApp();
        phone.stub.account.relations = [relation];

        await runBackgroundSync(phone.services);

        expect(phone.getContactValues()).toContain(SHARED_NUMBER);
    });

    test('cleans the contacts of a phone that was signed out remotely', async () => {
        const phone = await startPhone({ relations: [relation] });
        await phone.runtime.reconcileContacts();
        phone.killApp();
        phone.stub.setFaults({ '*': { errorCode: 'unauthenticated' } });

        await runBackgroundSync(phone.services);

        expect(phone.getContactValues()).not.toContain(SHARED_NUMBER);
    });

    test('shares the outbox with the running app', async () => {
        const phone = await startPhone();

        await Promise.all([editField(phone, 'new@example.com'), runBackgroundSync(phone.services)]);
        await phone.syncOnline();

        expect(phone.getSentWrites()).toEqual(['putField']);
    });
});
