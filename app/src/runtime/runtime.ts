import { createApiClient, type CallApi } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/errors.ts';
import type { Services } from '../services/services.ts';
import { createStores, type Stores } from '../store/stores.ts';
import { createContactSync } from '../sync/contacts/contactSync.ts';
import type { MemberSync } from '../sync/memberSync.ts';
import type { EnqueueWrite } from '../sync/outbox/outboxItem.ts';
import { createPushRegistration, type PushRegistration } from './pushRegistration.ts';
import { createSessionManager, type SessionManager } from './sessionManager.ts';
import { createTokenRevocation, type TokenRevocation } from './tokenRevocation.ts';

/** The app's state and actions, without React. */
export interface Runtime
    extends PushRegistration, Pick<SessionManager, 'signIn'>, Pick<TokenRevocation, 'retryRevocations'> {
    stores: Stores;
    sessionManager: SessionManager;
    contactSync: ReturnType<typeof createContactSync>;
    /** Calls the API at once, with the session's token if there is one. */
    callApi: CallApi;
    enqueueWrite: EnqueueWrite;
    /** Removes a queued item or a notice from the outbox. */
    discardItem: (itemId: string) => Promise<void>;
    /** Sends the outbox and refreshes the cache. Never rejects. */
    refresh: () => Promise<void>;
    /** Brings the phone's contacts in line with the relations. Never rejects. */
    reconcileContacts: () => Promise<void>;
    signOut: () => Promise<void>;
    clearDeletedAccount: () => Promise<void>;
    /** Opens the global error dialog. */
    showError: (error: unknown) => void;
}

function createRuntime(services: Services): Runtime {
    const stores = createStores();
    const publicApi = createApiClient(services);
    const enqueueWrite: EnqueueWrite = async (routeName, input, recipient) =>
        requireMemberSync().enqueueWrite(routeName, input, recipient);
    const contactSync = createContactSync({ services, enqueueWrite });
    const sessionManager = createSessionManager({ services, stores, clearContacts: contactSync.clearContacts });
    const { getMemberSync, endSession, signIn } = sessionManager;
    const { revokeToken, retryRevocations } = createTokenRevocation(services);

    function requireMemberSync(): MemberSync {
        const memberSync = getMemberSync();

        if (memberSync === null) {
            throw new Error('The outbox needs a signed-in member');
        }

        return memberSync;
    }

    async function reconcileContacts(): Promise<void> {
        const { profile, relations, hasLoadedRelations } = stores.view.getState();

        // The reconciler treats a missing relation as ended, so it must not see a partial list.
        if (profile !== null && hasLoadedRelations) {
            await contactSync.reconcile(profile.member, relations);
        }
    }

    return {
        ...createPushRegistration(services.push, getMemberSync),
        stores,
        sessionManager,
        contactSync,
        enqueueWrite,
        reconcileContacts,
        signIn,
        retryRevocations,
        callApi: (routeName, input, idempotencyKey) =>
            (getMemberSync() ?? publicApi).callApi(routeName, input, idempotencyKey),
        discardItem: async (itemId) => requireMemberSync().discardItem(itemId),
        refresh: async () => getMemberSync()?.syncNow(),
        async signOut() {
            const token = getMemberSync()?.token;

            await Promise.all([token && revokeToken(token), endSession('signedOut')]);
        },
        clearDeletedAccount: () => endSession('signedOut'),
        showError(error) {
            // A 401 leads to Welcome, which explains it.
            if (!hasErrorCode(error, 'unauthenticated')) {
                stores.errorDialog.setState({ report: { error } });
            }
        },
    };
}

const runtimes = new WeakMap<Services, Runtime>();

/** Returns the one runtime of `services`, which the app and the background task share when both are running. */
export function getRuntime(services: Services): Runtime {
    const runtime = runtimes.get(services) ?? createRuntime(services);
    runtimes.set(services, runtime);

    return runtime;
}
