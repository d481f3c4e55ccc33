import type { KeyValueStorage } from '@ambocard/app/services/keyValueStorage/keyValueStorage.ts';
import type { StringStorage } from './stringStorage.ts';

export function createFakeKeyValueStorage(storage: StringStorage = new Map()): KeyValueStorage {
    return {
        getItems(keys) {
            const entries = keys.flatMap((key) => {
                const value = storage.get(key);

                return value === undefined ? [] : [[key, value] as const];
            });

            return Promise.resolve(new Map(entries));
        },
        setItems: (entries) => Promise.resolve(entries.forEach(([key, value]) => storage.set(key, value))),
        removeItems: (keys) => Promise.resolve(keys.forEach((key) => storage.delete(key))),
        getKeys: () => Promise.resolve([...storage.keys()]),
    };
}
