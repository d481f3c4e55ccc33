import type { SecureStorage } from '@ambocard/app/services/secureStorage/secureStorage.ts';
import type { StringStorage } from './stringStorage.ts';

export interface FakeSecureStorage extends SecureStorage {
    /** While locked, every call rejects, as it does before an iPhone's first unlock. */
    setLocked: (isLocked: boolean) => void;
}

export function createFakeSecureStorage(storage: StringStorage = new Map()): FakeSecureStorage {
    let isLocked = false;

    function checkAccess(key: string): Promise<void> {
        if (!/^[\w.-]+$/.test(key)) {
            return Promise.reject(new Error(`key=${key} has a character that expo-secure-store refuses`));
        }

        return isLocked ? Promise.reject(new Error('Secure storage is locked')) : Promise.resolve();
    }

    return {
        async getItem(key) {
            await checkAccess(key);

            return storage.get(key) ?? null;
        },
        async setItem(key, value) {
            await checkAccess(key);
            storage.set(key, value);
        },
        async removeItem(key) {
            await checkAccess(key);
            storage.delete(key);
        },
        setLocked(value) {
            isLocked = value;
        },
    };
}
