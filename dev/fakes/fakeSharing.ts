import type { SharedFile, Sharing } from '@ambocard/app/services/sharing/sharing.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SharedItems {
    texts: string[];
    files: SharedFile[];
}

export interface FakeSharing extends Sharing {
    store: StoreApi<SharedItems>;
    getSharedTexts: () => string[];
    getSharedFiles: () => SharedFile[];
}

export function createFakeSharing(): FakeSharing {
    const store = createStore<SharedItems>(() => ({ texts: [], files: [] }));

    return {
        store,
        shareText: (text) => Promise.resolve(store.setState(({ texts }) => ({ texts: [...texts, text] }))),
        shareFile: (file) => Promise.resolve(store.setState(({ files }) => ({ files: [...files, file] }))),
        getSharedTexts: () => store.getState().texts,
        getSharedFiles: () => store.getState().files,
    };
}
