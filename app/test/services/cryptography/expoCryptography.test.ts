import { createExpoCryptography } from '../../../src/services/cryptography/expoCryptography.ts';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, data) => crypto.subtle.digest(algorithm, data),
}));

test('hashes the code verifier in RFC 7636 to its challenge', async () => {
    const digest = await createExpoCryptography().hashSha256('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk');

    expect(Buffer.from(digest).toString('base64url')).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});
