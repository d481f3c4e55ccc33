import { createPublicKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { exportJWK, importPKCS8, type CryptoKey, type JWK } from 'jose';
import { z } from 'zod';

export interface ProviderKey {
    key: CryptoKey;
    kid: string;
    alg: string;
    publicJwk: JWK;
}

const ALGORITHMS = {
    sig: ['RS256', 'PS256', 'ES256', 'ES384', 'ES512'],
    enc: ['RSA-OAEP', 'RSA-OAEP-256', 'ECDH-ES', 'ECDH-ES+A128KW', 'ECDH-ES+A256KW'],
};

/** Returns a schema that validates a reference to a PEM file, and loads its private key. */
export function createKeySchema(use: keyof typeof ALGORITHMS): z.ZodType<ProviderKey> {
    return z
        .strictObject({ file: z.string(), kid: z.string().min(1), alg: z.enum(ALGORITHMS[use]) })
        .transform(async ({ file, kid, alg }, context) => {
            try {
                const pem = await readFile(file, 'utf8');
                const publicJwk = { ...(await exportJWK(createPublicKey(pem))), kid, alg, use };

                return { key: await importPKCS8(pem, alg), kid, alg, publicJwk };
            } catch (error) {
                context.addIssue(`Cannot load file=${file} as a PKCS #8 private key for alg=${alg}: ${String(error)}`);

                return z.NEVER;
            }
        });
}
