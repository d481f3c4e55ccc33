import { z } from 'zod';
import type { Services } from '../services/services.ts';
import type { Credentials } from '../sync/memberSync.ts';

const CREDENTIALS_KEY = 'session.credentials';
const MEMBER_ID_KEY = 'session/memberId';

const storedCredentialsSchema = z.object({ token: z.string(), memberId: z.string() });

/**
 * The token is in secure storage, which survives an uninstall on iOS. The member ID is also in key-value storage,
 * which does not. It stays there until that member's data has been cleaned up.
 */
export interface CredentialStorage {
    readMemberId: () => Promise<string | null>;
    /** Returns null unless the stored token belongs to `memberId`. Rejects while secure storage is unreadable. */
    readCredentials: (memberId: string) => Promise<Credentials | null>;
    writeCredentials: (credentials: Credentials) => Promise<void>;
    removeToken: () => Promise<void>;
    removeMemberId: () => Promise<void>;
}

export function createCredentialStorage({ keyValueStorage, secureStorage }: Services): CredentialStorage {
    return {
        async readMemberId() {
            const entries = await keyValueStorage.getItems([MEMBER_ID_KEY]);

            return entries.get(MEMBER_ID_KEY) ?? null;
        },
        async readCredentials(memberId) {
            const json = await secureStorage.getItem(CREDENTIALS_KEY);
            const credentials = json === null ? null : storedCredentialsSchema.parse(JSON.parse(json));

            return credentials?.memberId === memberId ? credentials : null;
        },
        async writeCredentials(credentials) {
            await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
            await keyValueStorage.setItems([[MEMBER_ID_KEY, credentials.memberId]]);
        },
        removeToken: () => secureStorage.removeItem(CREDENTIALS_KEY),
        removeMemberId: () => keyValueStorage.removeItems([MEMBER_ID_KEY]),
    };
}
