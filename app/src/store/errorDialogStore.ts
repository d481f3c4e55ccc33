import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ErrorDialogState {
    /** The error that the global dialog shows. Null while the dialog is closed. */
    report: { error: unknown } | null;
}

export function createErrorDialogStore(): StoreApi<ErrorDialogState> {
    return createStore<ErrorDialogState>(() => ({ report: null }));
}
