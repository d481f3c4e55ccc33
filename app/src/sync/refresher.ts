import type { RefreshScope } from '@ambocard/core';
import type { ApiClient } from '../api/apiClient.ts';
import { createLogger } from '../runtime/logger.ts';
import type { SyncStatusState } from '../store/syncStatusStore.ts';
import { calculateRetryDelayMs } from './backoff.ts';
import type { Cache, CacheState } from './cache.ts';
import { coalesceCalls } from './concurrency.ts';
import { createDueTimeStore, type DueTimeStore } from './dueTime.ts';
import { reuseIfEqual } from './records.ts';
import { createRelationRefresh } from './relationRefresh.ts';

const log = createLogger('refresh');

export interface Refresher {
    /** Brings the cache up to date. Never rejects: a failure sets `retryTime`. */
    refreshCache: (scope?: RefreshScope) => Promise<void>;
    retryTime: DueTimeStore;
}

interface RefresherDependencies {
    api: ApiClient;
    cache: Cache;
    canSend: () => boolean;
    onStateChange: (changes: Partial<SyncStatusState>) => void;
}

export function createRefresher({ api, cache, canSend, onStateChange }: RefresherDependencies): Refresher {
    const refreshRelations = createRelationRefresh(api, cache);
    const retryTime = createDueTimeStore();
    let failureCount = 0;
    let isFullRefreshDue = false;

    async function refreshEntry<Name extends keyof CacheState>(
        name: Name,
        download: () => Promise<CacheState[Name]>
    ): Promise<void> {
        const before = cache.getState()[name];
        const value = await download();

        // A write that was confirmed in the meantime may be newer than `value`, and starts another refresh.
        if (cache.getState()[name] === before) {
            await cache.updateState({ [name]: reuseIfEqual(before, value) });
        }
    }

    function refreshOwnRecords(): Promise<void>[] {
        return [
            refreshEntry('profile', () => api.callApi('getProfile', {})),
            refreshEntry('invites', async () => (await api.callApi('listInvites', {})).invites),
            refreshEntry('trustShares', async () => (await api.callApi('listTrustShares', {})).trustShares),
        ];
    }

    const requestRun = coalesceCalls(async () => {
        retryTime.setState(null);

        if (!canSend()) {
            onStateChange({ hasRefreshFailed: true });

            return;
        }

        // An attempt that was skipped while offline says nothing about the server.
        onStateChange({ hasRefreshFailed: failureCount > 0 });

        const ownRecordRefreshes = isFullRefreshDue || failureCount > 0 ? refreshOwnRecords() : [];
        isFullRefreshDue = false;

        const results = await Promise.allSettled([...ownRecordRefreshes, refreshRelations()]);
        const failure = results.find((result) => result.status === 'rejected');
        failureCount = failure ? failureCount + 1 : 0;

        if (failure) {
            log('The refresh failed with failureCount=%d: %s', failureCount, String(failure.reason));
            retryTime.setState(Date.now() + calculateRetryDelayMs(failureCount, failure.reason));
        }

        onStateChange({ hasRefreshFailed: failureCount > 0 });
    });

    return {
        refreshCache(scope = 'all') {
            isFullRefreshDue ||= scope === 'all';

            return requestRun();
        },
        retryTime,
    };
}
