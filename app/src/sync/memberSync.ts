import type { RouteResponse, UrlInput } from '@ambocard/core';
import { createApiClient, type ApiClient, type CallApi } from '../api/apiClient.ts';
import { getServerTime, toPhoneTime } from '../runtime/serverClock.ts';
import type { Services } from '../services/services.ts';
import type { Unsubscribe } from '../services/unsubscribe.ts';
import type { Stores } from '../store/stores.ts';
import type { SyncStatusState } from '../store/syncStatusStore.ts';
import { loadCache } from './cache.ts';
import { createDueTimeStore, scheduleTask } from './dueTime.ts';
import { openMemberStorage } from './memberStorage.ts';
import { loadOutbox } from './outbox/outbox.ts';
import type { DisplayData, EnqueueWrite, QueuedRouteName } from './outbox/outboxItem.ts';
import { createOutboxSender } from './outbox/outboxSender.ts';
import { createRefresher, type Refresher } from './refresher.ts';
import { createViewBuilder, findNextExpiry } from './viewBuilder.ts';
import type { MemberView } from './views.ts';
import { applyResult } from './writes/confirmedWrites.ts';

export type Credentials = RouteResponse<'createSession'>;

/** One session's token, cache and outbox. They are created and closed together, so members never mix. */
export interface MemberSync {
    token: string;
    api: ApiClient;
    /** Calls the API at once, and caches a record that the call returns. */
    callApi: CallApi;
    enqueueWrite: EnqueueWrite;
    discardItem: (itemId: string) => Promise<void>;
    refreshCache: Refresher['refreshCache'];
    /** Applies expiries, sends the outbox without awaiting its backoff, and refreshes. Never rejects. */
    syncNow: () => Promise<void>;
    /** Starts the timers for retries and expiries. */
    startTimers: () => Unsubscribe[];
    close: () => Promise<void>;
}

interface MemberSyncOptions {
    services: Pick<Services, 'config' | 'connectivity' | 'cryptography' | 'fetch' | 'keyValueStorage'>;
    stores: Pick<Stores, 'syncStatus' | 'view'>;
    credentials: Credentials;
    onUnauthenticated: () => void;
}

function findDeletedRecord({ profile }: MemberView, routeName: QueuedRouteName, { params }: UrlInput): DisplayData {
    return {
        deletedField: profile?.fields.find(({ id }) => routeName === 'deleteField' && id === params?.id),
        deletedCard: profile?.cards.find(({ id }) => routeName === 'deleteCard' && id === params?.id),
    };
}

export async function openMemberSync(options: MemberSyncOptions): Promise<MemberSync> {
    const { services, stores, credentials, onUnauthenticated } = options;
    const api = createApiClient(services, { token: credentials.token, onUnauthenticated });
    const storage = openMemberStorage(services.keyValueStorage, credentials.memberId);
    const [cache, outbox] = await Promise.all([loadCache(storage), loadOutbox(storage)]);
    const buildView = createViewBuilder();
    const nextExpiry = createDueTimeStore();
    let isOpen = true;

    const canSend = (): boolean => isOpen && services.connectivity.isOnline();
    const refresher = createRefresher({ api, cache, canSend, onStateChange: updateStatus });
    const sender = createOutboxSender({
        callApi: api.callApi,
        cache,
        outbox,
        canSend,
        onItemsSettled: () => void refresher.refreshCache(),
    });

    function updateStatus(changes: Partial<SyncStatusState>): void {
        if (isOpen) {
            stores.syncStatus.setState(changes);
        }
    }

    function updateView(): void {
        if (isOpen) {
            const now = getServerTime();
            const view = buildView({ cache: cache.getState(), outbox: outbox.getState(), now }, stores.view.getState());
            const expiry = findNextExpiry(view, now);

            stores.view.setState(view);
            nextExpiry.setState(expiry === null ? null : toPhoneTime(expiry));
        }
    }

    sender.retryTime.subscribe((retryTime) => updateStatus({ hasSendFailed: retryTime !== null }));
    cache.subscribe(updateView);
    outbox.subscribe(updateView);
    updateView();

    return {
        token: credentials.token,
        api,
        async callApi(routeName, input, idempotencyKey) {
            const result = await api.callApi(routeName, input, idempotencyKey);
            const state = applyResult(cache.getState(), routeName, result);

            if (state !== cache.getState()) {
                await cache.updateState(state);
                void refresher.refreshCache();
            }

            return result;
        },
        async enqueueWrite(routeName, input, recipient) {
            const id = services.cryptography.createUuid();
            const deletedRecord = findDeletedRecord(stores.view.getState(), routeName, input);

            await outbox.addItem({ id, routeName, input, recipient, ...deletedRecord });
            void sender.sendDueItems();
        },
        async discardItem(itemId) {
            await outbox.discardItem(itemId);
            void sender.sendDueItems();
        },
        refreshCache: refresher.refreshCache,
        async syncNow() {
            updateView();
            sender.resetBackoff();
            await Promise.all([sender.sendDueItems(), refresher.refreshCache()]);
        },
        startTimers: () => [
            scheduleTask(sender.retryTime, sender.sendDueItems),
            scheduleTask(refresher.retryTime, refresher.refreshCache),
            scheduleTask(nextExpiry, updateView),
        ],
        close() {
            isOpen = false;

            return storage.close();
        },
    };
}
