import type { Links } from '@ambocard/app/services/links/links.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEventEmitter } from './eventEmitter.ts';

/** What `openSettings` adds to the opened URLs. */
export const SETTINGS_URL = 'app-settings:';

interface LinksState {
    initialUrl: string | null;
    openedUrls: string[];
}

export interface FakeLinks extends Links {
    store: StoreApi<LinksState>;
    setInitialUrl: (url: string | null) => void;
    receiveUrl: (url: string) => void;
    getOpenedUrls: () => string[];
}

export function createFakeLinks(): FakeLinks {
    const store = createStore<LinksState>(() => ({ initialUrl: null, openedUrls: [] }));
    const incomingUrls = createEventEmitter<string>();

    function openUrl(url: string): Promise<void> {
        return Promise.resolve(store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })));
    }

    return {
        store,
        getInitialUrl: () => Promise.resolve(store.getState().initialUrl),
        subscribe: incomingUrls.subscribe,
        openUrl,
        openSettings: () => openUrl(SETTINGS_URL),
        setInitialUrl: (initialUrl) => store.setState({ initialUrl }),
        receiveUrl: incomingUrls.emit,
        getOpenedUrls: () => store.getState().openedUrls,
    };
}
