import type { Services } from '../services/services.ts';
import type { Unsubscribe } from '../services/unsubscribe.ts';
import { subscribeToLiveUpdates } from '../sync/liveUpdates.ts';
import type { MemberSync } from '../sync/memberSync.ts';
import { getRuntime } from './runtime.ts';

interface Observable {
    subscribe: (listener: () => void) => Unsubscribe;
}

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `startWork` when `isActive` becomes true, and stops that work when it becomes false. */
function runWhile(isActive: () => boolean, sources: Observable[], startWork: () => Unsubscribe[]): Unsubscribe {
    let stopWork: Unsubscribe | null = null;

    function updateWork(): void {
        if (isActive()) {
            stopWork ??= combineSubscriptions(startWork());
        } else {
            stopWork?.();
            stopWork = null;
        }
    }

    updateWork();

    return combineSubscriptions([...sources.map((source) => source.subscribe(updateWork)), () => stopWork?.()]);
}

function startMemberTriggers(services: Services, memberSync: MemberSync): Unsubscribe[] {
    const { appState, connectivity, push } = services;
    const { stores, reconcileContacts, registerPushToken } = getRuntime(services);

    function syncWithServer(): void {
        void memberSync.syncNow();
        void registerPushToken();
    }

    syncWithServer();
    void reconcileContacts();

    return [
        ...memberSync.startTimers(),
        appState.subscribe((isForeground) => isForeground && syncWithServer()),
        connectivity.subscribe((isOnline) => isOnline && syncWithServer()),
        push.subscribeToMessages(() => void memberSync.refreshCache()),
        runWhile(
            () => appState.isForeground() && connectivity.isOnline(),
            [appState, connectivity],
            () => [subscribeToLiveUpdates(memberSync.api, (scope) => void memberSync.refreshCache(scope))]
        ),
        stores.view.subscribe((view, previous) => {
            if (view.relations !== previous.relations || view.hasLoadedRelations !== previous.hasLoadedRelations) {
                void reconcileContacts();
            }
        }),
    ];
}

/** Restores the session, and keeps the signed-in member's data and contacts current until it is stopped. */
export function startSyncTriggers(services: Services): Unsubscribe {
    const { stores, sessionManager, retryRevocations } = getRuntime(services);

    function startTriggers(): Unsubscribe[] {
        const memberSync = sessionManager.getMemberSync();

        return memberSync ? startMemberTriggers(services, memberSync) : [];
    }

    function retryUnavailableSession(): void {
        if (stores.session.getState().status === 'unavailable') {
            void sessionManager.restoreSession();
        }
    }

    void sessionManager.restoreSession();
    void retryRevocations();

    return combineSubscriptions([
        runWhile(() => stores.session.getState().status === 'signedIn', [stores.session], startTriggers),
        services.appState.subscribe(retryUnavailableSession),
        services.connectivity.subscribe(retryUnavailableSession),
        services.appState.subscribe((isForeground) => isForeground && void retryRevocations()),
        services.connectivity.subscribe((isOnline) => isOnline && void retryRevocations()),
    ]);
}
