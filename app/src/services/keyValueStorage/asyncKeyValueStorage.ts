import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage.ts';

/** `multiSet` and `multiRemove` throw on an empty list, so an empty batch is skipped. */
export function createAsyncKeyValueStorage(): KeyValueStorage {
    return {
        async getItems(keys) {
            const entries = await AsyncStorage.multiGet(keys);

            return new Map(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
        },
        async setItems(entries) {
            if (entries.length > 0) {
                await AsyncStorage.multiSet(entries);
            }
        },
        async removeItems(keys) {
            if (keys.length > 0) {
                await AsyncStorage.multiRemove(keys);
            }
        },
        getKeys: () => AsyncStorage.getAllKeys(),
    };
}
