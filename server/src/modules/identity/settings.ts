import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { providersFileSchema, type EidProvider } from './providerSchema.ts';

const MIN_KEY_LENGTH = 32;
const MIN_DISTINCT_KEY_CHARACTERS = 10;

export interface IdentitySettings {
    /** The HMAC key of subject hashes. It stays outside the database, because national numbers can be enumerated. */
    subjectHashKey: string;
    providers: EidProvider[];
    /** For a provider on the developer's own machine. No environment variable sets it. */
    allowsInsecureHttp: boolean;
}

function isStrongKey(key: string): boolean {
    return key.length >= MIN_KEY_LENGTH && new Set(key).size >= MIN_DISTINCT_KEY_CHARACTERS;
}

export const identityEnvironmentSchema = z.object({
    SUBJECT_HASH_KEY: z.string().refine(isStrongKey, `Must have at least ${MIN_KEY_LENGTH} random characters`),
    EID_PROVIDERS_FILE: z.string().min(1),
});

async function readProvidersFile(filePath: string): Promise<unknown> {
    const text = await readFile(filePath, 'utf8').catch((error: Error) => {
        throw new Error(`EID_PROVIDERS_FILE cannot be read: ${error.message}`);
    });

    try {
        return JSON.parse(text);
    } catch {
        // The parser's message quotes the text, which holds client secrets.
        throw new Error(`EID_PROVIDERS_FILE=${filePath} is not valid JSON`);
    }
}

/** Reads the providers and their keys from disk. It contacts no provider. */
export async function loadIdentitySettings(
    environment: z.infer<typeof identityEnvironmentSchema>
): Promise<IdentitySettings> {
    const filePath = environment.EID_PROVIDERS_FILE;
    const providers = await providersFileSchema.safeParseAsync(await readProvidersFile(filePath));

    if (!providers.success) {
        throw new Error(`EID_PROVIDERS_FILE=${filePath} is invalid:\n${z.prettifyError(providers.error)}`);
    }

    return {
        subjectHashKey: environment.SUBJECT_HASH_KEY,
        providers: providers.data,
        allowsInsecureHttp: false,
    };
}
