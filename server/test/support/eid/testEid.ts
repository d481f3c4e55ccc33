import { randomUUID } from 'node:crypto';
import { buildDevApi } from '@ambocard/dev/server/buildDevApi.ts';
import { DEV_IDENTITY_SETTINGS } from '@ambocard/dev/server/devIdentity.ts';
import { expect, onTestFinished } from 'vitest';
import { eidProviderSchema } from '../../../src/modules/identity/providerSchema.ts';
import { listPublicKeys } from '../../../src/modules/identity/relyingParty.ts';
import { getRedirectUri } from '../../../src/modules/identity/routes.ts';
import { createApiClient } from '../apiClient.ts';
import { MINIMAL_SETTINGS, startTestProvider } from './testProvider.ts';
import { prepareVerification, submitSignInPage } from './userAgent.ts';

/** Never contacted: requests to it are injected. */
export const PUBLIC_URL = 'https://127.0.0.1:1';

/** Runs a server with `identity` on the database of `api`, and returns the app's side of a verification. */
export async function startRelyingParty(api, identity) {
    const logLines = [];
    const http = { log: { level: 'info', stream: { write: (line) => logLines.push(line) } }, trustProxy: false };
    const server = await buildDevApi(api.databaseUrl, {
        publicUrl: PUBLIC_URL,
        http,
        identity: { ...DEV_IDENTITY_SETTINGS, ...identity },
    });
    onTestFinished(() => server.close());

    async function getRedirect(url) {
        return new URL((await server.inject(String(url))).headers.location);
    }

    function redeemCode({ code, codeVerifier }, deviceName) {
        return createApiClient(server).call('createSession', {
            body: { exchangeCode: code, codeVerifier, deviceName },
        });
    }

    async function startVerification(country = identity.providers[0].country) {
        const { startPath, ...secrets } = await prepareVerification(country);

        return { ...secrets, location: await getRedirect(startPath) };
    }

    /** Returns the parameters of the app link, and the code verifier. */
    async function verifyPerson(choice) {
        const { location, codeVerifier } = await startVerification();
        const defaultChoice = { accountId: randomUUID(), acr: identity.providers[0].assuranceLevels[0] };
        const appLink = await getRedirect(await submitSignInPage(location, { ...defaultChoice, ...choice }));

        return { ...Object.fromEntries(appLink.searchParams), codeVerifier };
    }

    /** Returns the verified member. */
    async function signInPerson(choice) {
        const result = await verifyPerson(choice);
        expect(result.error, logLines.join('')).toBeUndefined();

        const { token } = await redeemCode(result);

        return (await createApiClient(server, token).call('getProfile')).member;
    }

    const getLog = () => logLines.join('');

    return { server, getLog, getRedirect, startVerification, verifyPerson, redeemCode, signInPerson };
}

/** Runs a provider, and a server whose `settings` point at it. Other options go to startTestProvider. */
export async function startTestEid(api, { settings, client, ...options } = {}) {
    const parsedSettings = await eidProviderSchema.parseAsync({ ...MINIMAL_SETTINGS, ...settings });
    const keys = listPublicKeys(parsedSettings);
    const provider = await startTestProvider({
        ...options,
        scopes: parsedSettings.scopes,
        client: {
            client_id: parsedSettings.clientId,
            client_secret: parsedSettings.clientAuthentication.clientSecret,
            token_endpoint_auth_method: parsedSettings.clientAuthentication.method,
            redirect_uris: [getRedirectUri(PUBLIC_URL)],
            jwks: { keys },
            ...client,
        },
    });
    const identity = { providers: [{ ...parsedSettings, issuer: provider.issuer }] };

    return { ...(await startRelyingParty(api, identity)), provider, identity };
}
