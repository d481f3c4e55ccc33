import type { Services } from '../services/services.ts';
import type { Stores } from '../store/stores.ts';
import { createTaskQueue } from '../sync/concurrency.ts';
import { purgeMemberStorage } from '../sync/memberStorage.ts';
import { openMemberSync, type Credentials, type MemberSync } from '../sync/memberSync.ts';
import { createCredentialStorage } from './credentialStorage.ts';
import { createLogger, getErrorName } from './logger.ts';
import { loadClockOffset } from './serverClock.ts';

const log = createLogger('session');

/** `expired` is a 401. Only `signedOut` removes the outbox, which otherwise waits for the same member's return. */
type EndReason = 'expired' | 'tokenLost' | 'signedOut';

export interface SessionManager {
    getMemberSync: () => MemberSync | null;
    /** Opens the stored session unless one is open, and settles the session status. Never rejects. */
    restoreSession: () => Promise<void>;
    signIn: (credentials: Credentials) => Promise<void>;
    /** Removes the token and other people's values from this device. */
    endSession: (reason: EndReason) => Promise<void>;
    /** Resolves once no sign-in or cleanup is in progress. */
    waitUntilIdle: () => Promise<void>;
}

interface SessionDependencies {
    services: Services;
    stores: Stores;
    clearContacts: () => Promise<void>;
}

function logCleanupFailure(error: unknown): void {
    log('A cleanup step failed, and is repeated at the next launch: %s', String(error));
}

export function createSessionManager({ services, stores, clearContacts }: SessionDependencies): SessionManager {
    const credentialStorage = createCredentialStorage(services);
    const runInOrder = createTaskQueue();
    let memberSync: MemberSync | null = null;

    async function openSession(credentials: Credentials): Promise<void> {
        const openedSync = await openMemberSync({ services, stores, credentials, onUnauthenticated });
        memberSync = openedSync;

        function onUnauthenticated(): void {
            // A late 401 for an earlier token must not end the current session.
            runInOrder(async () => memberSync === openedSync && endSession('expired')).catch(logCleanupFailure);
        }
    }

    async function endSession(reason: EndReason): Promise<void> {
        const closingSync = memberSync;
        memberSync = null;
        await closingSync?.close();

        stores.session.setState({ status: 'signedOut', isNewSignIn: false, hasExpired: reason === 'expired' });
        stores.view.setState(stores.view.getInitialState());
        stores.syncStatus.setState(stores.syncStatus.getInitialState());

        const memberId = await credentialStorage.readMemberId();
        await credentialStorage.removeToken().catch(logCleanupFailure);
        await purgeMemberStorage(services.keyValueStorage, reason === 'signedOut' ? null : memberId);

        if (memberId !== null) {
            await clearContacts().then(credentialStorage.removeMemberId, logCleanupFailure);
        }
    }

    async function openStoredSession(): Promise<void> {
        await loadClockOffset(services.keyValueStorage);
        const memberId = await credentialStorage.readMemberId();

        if (memberId === null) {
            // Any stored token is from an earlier installation.
            await credentialStorage.removeToken().catch(logCleanupFailure);
            stores.session.setState({ status: 'signedOut' });

            return;
        }

        const credentials = await credentialStorage.readCredentials(memberId);
        await (credentials ? openSession(credentials) : endSession('tokenLost'));
    }

    async function openNewSession(credentials: Credentials): Promise<void> {
        const previousMemberId = (await credentialStorage.readMemberId()) ?? credentials.memberId;

        if (memberSync !== null || previousMemberId !== credentials.memberId) {
            await endSession('tokenLost');
        }

        await purgeMemberStorage(services.keyValueStorage, credentials.memberId);
        await credentialStorage.writeCredentials(credentials);
        stores.session.setState({ isNewSignIn: true, hasExpired: false });
        await openSession(credentials);
    }

    /** Signed-in screens need the profile, so the status waits for it when it is not cached. */
    async function settleStatus(): Promise<void> {
        const openedSync = memberSync;

        if (stores.view.getState().profile === null) {
            await openedSync?.refreshCache();
        }

        if (openedSync !== null && openedSync === memberSync) {
            stores.session.setState({ status: stores.view.getState().profile ? 'signedIn' : 'unavailable' });
        }
    }

    // The first refresh of a large account downloads relations long after the profile has arrived.
    stores.view.subscribe((view, previous) => {
        if (memberSync !== null && view.profile !== null && previous.profile === null) {
            stores.session.setState({ status: 'signedIn' });
        }
    });

    return {
        getMemberSync: () => memberSync,
        async restoreSession() {
            try {
                await runInOrder(async () => memberSync ?? openStoredSession());
                await settleStatus();
            } catch (error) {
                log('The stored session is unreadable: %s', getErrorName(error));
                stores.session.setState({ status: 'unavailable' });
            }
        },
        async signIn(credentials) {
            await runInOrder(() => openNewSession(credentials));
            await settleStatus();
        },
        endSession: (reason) => runInOrder(() => endSession(reason)),
        waitUntilIdle: () => runInOrder(() => Promise.resolve()),
    };
}
