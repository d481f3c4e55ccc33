import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Provider, type Account, type Configuration } from 'oidc-provider';
import { TEST_LOGINS } from '../testLogins.ts';
import { createClaims, DEV_ASSURANCE_LEVEL } from './devClient.ts';
import { createMemoryAdapter } from './memoryAdapter.ts';
import { addSignInPage } from './signInPage.ts';

const LIFETIME_SECONDS = 15 * 60;

function findTestAccount(accountId: string): Account | undefined {
    const login = Object.values(TEST_LOGINS).find(({ identity }) => identity.subject === accountId);

    return login && { accountId, claims: () => createClaims(login.identity) };
}

/** Returns an in-memory OpenID provider at which the test logins sign in without a password. */
export function createOpenIdProvider(issuer: string, configuration: Configuration): Provider {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const provider = new Provider(issuer, {
        acrValues: [DEV_ASSURANCE_LEVEL],
        adapter: createMemoryAdapter,
        claims: { profile: ['given_name', 'family_name', 'birthdate'] },
        cookies: { keys: [randomUUID()] },
        findAccount: (_context, accountId) => findTestAccount(accountId),
        jwks: { keys: [privateKey.export({ format: 'jwk' })] },
        ttl: {
            AccessToken: LIFETIME_SECONDS,
            Grant: LIFETIME_SECONDS,
            IdToken: LIFETIME_SECONDS,
            Interaction: LIFETIME_SECONDS,
            Session: LIFETIME_SECONDS,
        },
        // The library's own error and logout pages load a font from another host.
        renderError(context, { error, error_description }) {
            context.type = 'text';
            context.body = `${error}: ${error_description}`;
        },
        ...configuration,
        features: {
            devInteractions: { enabled: false },
            rpInitiatedLogout: { enabled: false },
            ...configuration.features,
        },
    });

    addSignInPage(provider);

    return provider;
}
