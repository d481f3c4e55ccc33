import type { Cryptography } from '@ambocard/app/services/cryptography/cryptography.ts';

/** Uses the Web Crypto API of Node or the browser. */
export function createFakeCryptography(): Cryptography {
    return {
        createUuid: () => crypto.randomUUID(),
        createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
        async hashSha256(text) {
            return new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)));
        },
    };
}
