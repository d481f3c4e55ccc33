import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncStatusState {
    hasRefreshFailed: boolean;
    /** An outbox item is waiting for a retry. */
    hasSendFailed: boolean;
}

export function createSyncStatusStore(): StoreApi<SyncStatusState> {
    return createStore<SyncStatusState>(() => ({ hasRefreshFailed: false, hasSendFailed: false }));
}
