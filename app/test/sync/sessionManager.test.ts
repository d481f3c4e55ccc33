import { randomUUID } from 'node:crypto';
import { createCredentials } from '@ambocard/dev/stubApi/accountHandlers.ts';
import { buildProfile, buildRelation, SAMPLE_MEMBER } from '../support/factories.ts';
import { deferResponse, editField } from '../support/phoneActions.ts';
import { startPhone } from '../support/startPhone.ts';

const relation = buildRelation();
const SHARED_NUMBER = relation.fields[0].value;

/** Returns an offline phone with a synced contact and one unsent edit. */
async function startUsedPhone() {
    const phone = await startPhone({ relations: [relation], isOnline: false });
    await phone.runtime.reconcileContacts();
    await editField(phone, 'unsent@example.com');

    return phone;
}

async function expireSession(phone) {
    phone.stub.setFaults({ '*': { errorCode: 'unauthenticated' } });
    await phone.syncOnline();
    phone.stub.setFaults({});
}

function getStoredText(phone) {
    return [...phone.storedEntries.values()].join();
}

function readStoredToken(phone) {
    return phone.services.secureStorage.getItem('session.credentials');
}

test('opens the cached account offline after a restart', async () => {
    const phone = await startUsedPhone();

    await phone.restart();

    expect(phone.session.status).toBe('signedIn');
    expect(phone.view.relations).toMatchObject([{ fields: relation.fields }]);
});

describe('after a 401', () => {
    let phone;

    beforeEach(async () => {
        phone = await startUsedPhone();
        await expireSession(phone);
    });

    test('is signed out, and knows that the session expired', () => {
        expect(phone.session).toMatchObject({ status: 'signedOut', hasExpired: true });
    });

    test("holds no one else's values in memory, storage or the contacts", () => {
        expect(phone.view.relations).toEqual([]);
        expect(getStoredText(phone)).not.toContain(SHARED_NUMBER);
        expect(phone.getContactValues()).not.toContain(SHARED_NUMBER);
    });

    test('sends the kept outbox when the same member signs in', async () => {
        await phone.runtime.signIn(createCredentials(phone.stub.account));
        await phone.syncOnline();

        expect(phone.stub.account.profile.fields.map(({ value }) => value)).toContain('unsent@example.com');
    });

    test('deletes the kept outbox unsent when another member signs in', async () => {
        const profile = buildProfile({ member: { ...SAMPLE_MEMBER, id: randomUUID() } });
        phone.stub.account.profile = profile;

        await phone.runtime.signIn(createCredentials(phone.stub.account));
        await phone.syncOnline();

        expect(phone.stub.account.profile).toBe(profile);
        expect(getStoredText(phone)).not.toContain('unsent@example.com');
    });
});

test('ignores a 401 for the token of an earlier session', async () => {
    const phone = await startPhone();
    const earlierApi = phone.runtime.sessionManager.getMemberSync().api;
    await phone.runtime.signIn(createCredentials(phone.stub.account));
    phone.stub.setFaults({ listBlocks: { errorCode: 'unauthenticated' } });

    await expect(earlierApi.callApi('listBlocks', {})).rejects.toMatchObject({ code: 'unauthenticated' });
    await phone.runtime.sessionManager.waitUntilIdle();

    expect(phone.session.status).toBe('signedIn');
});

test('ends the session on the server at sign-out', async () => {
    const phone = await startPhone();

    await phone.runtime.signOut();

    expect(phone.stub.getRequests('deleteSession')).toMatchObject([{ params: { id: 'current' } }]);
});

test.each(['signOut', 'clearDeletedAccount'])('%s clears everything, also offline', async (action) => {
    const phone = await startUsedPhone();

    await phone.runtime[action]();

    expect([...phone.storedEntries.keys()].filter((key) => /^(member|session)\//.test(key))).toEqual([]);
    expect(phone.getContactValues()).not.toContain(SHARED_NUMBER);
    await expect(readStoredToken(phone)).resolves.toBeNull();
});

test('stores nothing from a response that arrives after the sign-out', async () => {
    const phone = await startPhone();
    phone.stub.account.relations = [relation];
    const download = deferResponse(phone, 'getRelationBatch', { relations: [relation] });
    const refresh = phone.runtime.refresh();
    await download.arrival;
    await phone.runtime.signOut();

    download.release();
    await refresh;

    expect(phone.view.relations).toEqual([]);
    expect(getStoredText(phone)).not.toContain(SHARED_NUMBER);
});

test('repeats a failed contact cleanup at the next launch', async () => {
    const phone = await startUsedPhone();
    phone.services.addressBook.setPermission('blocked');
    await phone.runtime.signOut();

    phone.services.addressBook.setPermission('granted');
    await phone.restart();

    expect(phone.getContactValues()).not.toContain(SHARED_NUMBER);
});

test('removes a token that the keychain kept from an earlier installation', async () => {
    const phone = await startPhone();
    phone.storedEntries.clear();

    await phone.restart();

    expect(phone.session.status).toBe('signedOut');
    await expect(readStoredToken(phone)).resolves.toBeNull();
});

test('keeps the session and its data while the token is unreadable', async () => {
    const phone = await startUsedPhone();
    phone.services.secureStorage.setLocked(true);
    await phone.restart();
    expect(phone.session.status).toBe('unavailable');

    phone.services.secureStorage.setLocked(false);
    await phone.runtime.sessionManager.restoreSession();

    expect(phone.session.status).toBe('signedIn');
    expect(phone.view).toMatchObject({
        relations: [{ id: relation.id }],
        outbox: { items: [{ routeName: 'putField' }] },
    });
});
