import { createCredentials } from '@ambocard/dev/stubApi/accountHandlers.ts';
import { runBackgroundSync } from '../../src/runtime/backgroundSync.ts';
import { startPhone } from '../support/startPhone.ts';

/** Returns a phone that was signed out offline, and is online again in a new process. */
async function startSignedOutPhone() {
    const phone = await startPhone({ isOnline: false });
    await phone.runtime.signOut();
    await phone.restart();
    phone.services.connectivity.setOnline(true);

    return phone;
}

function readPendingTokens(phone) {
    return phone.services.secureStorage.getItem('session.tokensToRevoke');
}

test('a background push ends the session of an offline sign-out', async () => {
    const phone = await startSignedOutPhone();

    await runBackgroundSync(phone.services);

    expect(phone.stub.getRequests('deleteSession')).toMatchObject([{ params: { id: 'current' } }]);
});

test('a retry after a new sign-in sends the earlier token', async () => {
    const phone = await startPhone({ isOnline: false });
    const earlierToken = phone.runtime.sessionManager.getMemberSync().token;
    await phone.runtime.signOut();
    phone.services.connectivity.setOnline(true);
    await phone.runtime.signIn(createCredentials(phone.stub.account));
    const fetchSpy = jest.spyOn(phone.services, 'fetch');

    await phone.runtime.retryRevocations();

    expect(fetchSpy.mock.lastCall[1].headers.authorization).toBe(`Bearer ${earlierToken}`);
});

test.each([
    ['has ended the session', {}],
    ['no longer knows the session', { deleteSession: { errorCode: 'unauthenticated' } }],
])('the token is removed when the server %s', async (_description, faults) => {
    const phone = await startSignedOutPhone();
    phone.stub.setFaults(faults);

    await phone.runtime.retryRevocations();

    expect(await readPendingTokens(phone)).toBeNull();
});

test('the token is kept after a server error', async () => {
    const phone = await startSignedOutPhone();
    phone.stub.setFaults({ deleteSession: { errorCode: 'internal_error' } });

    await phone.runtime.retryRevocations();

    expect(await readPendingTokens(phone)).not.toBeNull();
});
