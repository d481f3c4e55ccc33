import { eidProviderSchema, type EidProvider } from '@ambocard/server/modules/identity/providerSchema.ts';
import type { IdentitySettings } from '@ambocard/server/modules/identity/settings.ts';
import type { AccountClaims } from 'oidc-provider';
import { TEST_LOGINS, type TestIdentity } from '../testLogins.ts';

export const DEV_CLIENT = { client_id: 'ambocard', client_secret: 'development-only-client-secret' };
export const DEV_ASSURANCE_LEVEL = 'high';

export function createClaims({ subject, givenName, familyName, birthDate }: TestIdentity): AccountClaims {
    return { sub: subject, given_name: givenName, family_name: familyName, birthdate: birthDate };
}

export function createDevEidProvider(issuer: string, country: string): EidProvider {
    return eidProviderSchema.parse({
        country,
        eidName: 'Test eID',
        issuer,
        clientId: DEV_CLIENT.client_id,
        clientAuthentication: { method: 'client_secret_basic', clientSecret: DEV_CLIENT.client_secret },
        assuranceLevels: [DEV_ASSURANCE_LEVEL],
        // The sign-in page lists the test logins of the country in login_hint.
        authorizationParameters: { prompt: 'login', login_hint: country },
        // One country for each browser mode, so that both can be tried on a phone.
        browserMode: country === 'NO' ? 'system' : 'webview',
    });
}

export function createDevIdentitySettings(issuer: string): IdentitySettings {
    const countries = new Set(Object.values(TEST_LOGINS).map((login) => login.identity.country));

    return {
        subjectHashKey: 'development-only-subject-hash-key',
        providers: [...countries].map((country) => createDevEidProvider(issuer, country)),
        allowsInsecureHttp: true,
    };
}
