import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage.ts';

export function createAsyncKeyValueStorage(): KeyValueStorage {
    return {
        async getItems(keys) {
            const entries = await AsyncStorage.multiGet(keys);

            return new Map(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
        },
        async setItems(entries) {
            // multiSet throws on an empty list.
            if (entries.length > 0) {
                await AsyncStorage.multiSet(entries);
            }
        },
        removeItems: (keys) => AsyncStorage.multiRemove(keys),
        getKeys: () => AsyncStorage.getAllKeys(),
    };
}
