import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncStatusState {
    isRefreshing: boolean;
    hasRefreshFailed: boolean;
    /** An outbox item is waiting for a retry. */
    hasSendFailed: boolean;
}

export function createSyncStatusStore(): StoreApi<SyncStatusState> {
    return createStore<SyncStatusState>(() => ({ isRefreshing: false, hasRefreshFailed: false, hasSendFailed: false }));
}
