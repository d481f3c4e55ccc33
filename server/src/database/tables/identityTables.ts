import type { JWK } from 'jose';
import type { Generated } from 'kysely';
import type { GeneratedTimestamp, Timestamp } from './columnTypes.ts';

export interface IdentityTables {
    session: {
        id: Generated<string>;
        memberId: string;
        tokenHash: Buffer;
        deviceName: string;
        createdAt: GeneratedTimestamp;
        lastUsedAt: GeneratedTimestamp;
    };
    keyFingerprint: { fingerprint: Buffer };
    verificationAttempt: {
        stateHash: Buffer;
        country: string;
        nonce: string;
        codeVerifier: string;
        dpopKey: JWK | null;
        appState: string;
        appCodeChallenge: string;
        expiresAt: Timestamp;
    };
    exchangeCode: { codeHash: Buffer; memberId: string; appCodeChallenge: string; expiresAt: Timestamp };
}
