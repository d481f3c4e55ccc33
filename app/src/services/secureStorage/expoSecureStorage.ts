import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './secureStorage.ts';

// The background task reads the session token while the phone is locked, and no backup may restore it elsewhere.
const OPTIONS: SecureStore.SecureStoreOptions = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createExpoSecureStorage(): SecureStorage {
    return {
        getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
        setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
        removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
    };
}
