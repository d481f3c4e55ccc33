import type { StoreApi } from 'zustand/vanilla';
import type { StringStorage } from '../fakes/stringStorage.ts';

/** Session storage belongs to one tab and survives a reload, so each tab is a separate phone. */
export function createTabStorage(name: string): StringStorage {
    const prefix = `${name}:`;

    return {
        get: (key) => sessionStorage.getItem(prefix + key) ?? undefined,
        set: (key, value) => sessionStorage.setItem(prefix + key, value),
        delete: (key) => sessionStorage.removeItem(prefix + key),
        keys: () =>
            Object.keys(sessionStorage)
                .filter((key) => key.startsWith(prefix))
                .map((key) => key.slice(prefix.length)),
    };
}

export function persistInTab<State>(key: string, store: StoreApi<State>): void {
    const storedState = sessionStorage.getItem(key);

    if (storedState !== null) {
        store.setState(JSON.parse(storedState) as State);
    }

    store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
}
