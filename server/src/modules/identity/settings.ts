import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { providersFileSchema, type EidProvider } from './providerSchema.ts';

export const DEFAULT_APP_REDIRECT_URL = 'ambocard://verified';

const MIN_KEY_LENGTH = 32;
const MIN_DISTINCT_KEY_CHARACTERS = 10;

export interface IdentitySettings {
    /** The HMAC key of subject hashes. It stays outside the database, because national numbers can be enumerated. */
    subjectHashKey: string;
    /** The app link at which every verification ends. A request cannot name another. */
    appRedirectUrl: string;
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
    APP_REDIRECT_URL: z
        .url({ protocol: /^(?!http$)/, error: "Must be a URL with the app's scheme or https" })
        .default(DEFAULT_APP_REDIRECT_URL),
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
        appRedirectUrl: environment.APP_REDIRECT_URL,
        providers: providers.data,
        allowsInsecureHttp: false,
    };
}
