import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import type { Cryptography } from './cryptography.ts';

export function createExpoCryptography(): Cryptography {
    return {
        createUuid: randomUUID,
        createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
        async hashSha256(text) {
            return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new TextEncoder().encode(text)));
        },
    };
}
