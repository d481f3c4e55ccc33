import type { StoreApi } from 'zustand/vanilla';
import type { MemberView } from '../sync/views.ts';
import { createErrorDialogStore, type ErrorDialogState } from './errorDialogStore.ts';
import { createSyncStatusStore, type SyncStatusState } from './syncStatusStore.ts';
import { createSessionStore, type SignInState } from './sessionStore.ts';
import { createViewStore } from './viewStore.ts';

export interface Stores {
    errorDialog: StoreApi<ErrorDialogState>;
    syncStatus: StoreApi<SyncStatusState>;
    session: StoreApi<SignInState>;
    view: StoreApi<MemberView>;
}

export function createStores(): Stores {
    return {
        errorDialog: createErrorDialogStore(),
        syncStatus: createSyncStatusStore(),
        session: createSessionStore(),
        view: createViewStore(),
    };
}
