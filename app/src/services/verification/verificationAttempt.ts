import { z } from 'zod';
import type { Cryptography } from '../cryptography/cryptography.ts';
import type { SecureStorage } from '../secureStorage/secureStorage.ts';

const ATTEMPT_KEY = 'verification.attempt';
const SECRET_BYTE_COUNT = 32;

const attemptSchema = z.object({ state: z.string(), codeVerifier: z.string() });

/** The secrets that bind a result link to the app that started the verification (RFC 7636). */
export type VerificationAttempt = z.infer<typeof attemptSchema>;

function encodeBase64Url(bytes: Uint8Array): string {
    return btoa(String.fromCharCode(...bytes))
        .replace(/\+/g, '-')
        .replace(/\//g, '_')
        .replace(/=/g, '');
}

export function createAttempt({ createRandomBytes }: Cryptography): VerificationAttempt {
    return {
        state: encodeBase64Url(createRandomBytes(SECRET_BYTE_COUNT)),
        codeVerifier: encodeBase64Url(createRandomBytes(SECRET_BYTE_COUNT)),
    };
}

export async function createCodeChallenge({ hashSha256 }: Cryptography, codeVerifier: string): Promise<string> {
    return encodeBase64Url(await hashSha256(codeVerifier));
}

/** The attempt is persisted because the system can kill this app while the eID app is in front. */
export function writeAttempt(secureStorage: SecureStorage, attempt: VerificationAttempt): Promise<void> {
    return secureStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
}

export async function readAttempt(secureStorage: SecureStorage): Promise<VerificationAttempt | null> {
    const json = await secureStorage.getItem(ATTEMPT_KEY);

    return json === null ? null : attemptSchema.parse(JSON.parse(json));
}

export function removeAttempt(secureStorage: SecureStorage): Promise<void> {
    return secureStorage.removeItem(ATTEMPT_KEY);
}
