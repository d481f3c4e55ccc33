import type { Clipboard } from '@ambocard/app/services/clipboard/clipboard.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeClipboard extends Clipboard {
    store: StoreApi<{ text: string | null }>;
    getText: () => string | null;
}

export function createFakeClipboard(): FakeClipboard {
    const store = createStore<{ text: string | null }>(() => ({ text: null }));

    return {
        store,
        copyText: (text) => Promise.resolve(store.setState({ text })),
        getText: () => store.getState().text,
    };
}
