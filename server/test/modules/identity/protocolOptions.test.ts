import { decodeJwt, decodeProtectedHeader } from 'jose';
import { describe, expect, test } from 'vitest';
import { createKeyFile } from '../../support/eid/temporaryFiles.ts';
import { startTestEid } from '../../support/eid/testEid.ts';
import { STANDARD_CLAIMS } from '../../support/eid/testProvider.ts';
import { submitSignInPage } from '../../support/eid/userAgent.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

/** Completes a sign-in, and returns the member beside what the provider received. */
async function signInWithOptions(options) {
    const eid = await startTestEid(api, options);

    return { member: await eid.signInPerson(), ...eid.provider };
}

async function createKeyAuthentication({ alg = 'ES256', audience } = {}) {
    return { clientAuthentication: { method: 'private_key_jwt', key: await createKeyFile(alg), audience } };
}

describe('client authentication', () => {
    test('client_secret_basic sends the secret in the Authorization header', async () => {
        const { requests } = await signInWithOptions();

        expect(requests['/token'].headers.authorization).toMatch(/^Basic /);
    });

    test('client_secret_post sends the secret in the body', async () => {
        const clientAuthentication = { method: 'client_secret_post', clientSecret: 'secret' };

        const { requests } = await signInWithOptions({ settings: { clientAuthentication } });

        expect(requests['/token'].parameters.client_secret).toBe('secret');
    });

    test.each(['RS256', 'PS256', 'ES256'])('private_key_jwt signs an assertion with %s', async (alg) => {
        const settings = await createKeyAuthentication({ alg });

        const { requests } = await signInWithOptions({ settings });

        const header = decodeProtectedHeader(requests['/token'].parameters.client_assertion);
        expect(header).toEqual({ alg, typ: 'JWT', kid: settings.clientAuthentication.key.kid });
    });

    test("the assertion's audience is the issuer by default", async () => {
        const { requests, issuer } = await signInWithOptions({ settings: await createKeyAuthentication() });

        expect(decodeJwt(requests['/token'].parameters.client_assertion).aud).toBe(issuer);
    });

    test("the assertion's audience can be the token endpoint", async () => {
        const settings = await createKeyAuthentication({ audience: 'token_endpoint' });

        const { requests, issuer } = await signInWithOptions({ settings });

        expect(decodeJwt(requests['/token'].parameters.client_assertion).aud).toBe(`${issuer}/token`);
    });
});

describe('the authorization request', () => {
    test('has the scopes, the first assurance level and the additional parameters', async () => {
        const settings = { scopes: ['openid', 'name'], authorizationParameters: { ui_locales: 'sv' } };

        const { requests } = await signInWithOptions({ settings });

        expect(requests['/auth'].parameters).toMatchObject({
            scope: 'openid name',
            acr_values: 'substantial',
            ui_locales: 'sv',
        });
    });

    test('is a signed request object with requestSigningKey', async () => {
        const { requests } = await signInWithOptions({
            settings: { requestSigningKey: await createKeyFile('RS256') },
            client: { require_signed_request_object: true },
        });

        expect(Object.keys(requests['/auth'].parameters)).toEqual(['request', 'client_id']);
    });

    test('is pushed with usesPar', async () => {
        const { requests } = await signInWithOptions({
            settings: { usesPar: true },
            client: { require_pushed_authorization_requests: true },
        });

        expect(Object.keys(requests['/auth'].parameters)).toEqual(['request_uri', 'client_id']);
    });

    test('can be both signed and pushed', async () => {
        const { requests } = await signInWithOptions({
            settings: { usesPar: true, requestSigningKey: await createKeyFile('ES256') },
            client: { require_signed_request_object: true, require_pushed_authorization_requests: true },
        });

        expect(requests['/request'].parameters).toHaveProperty('request');
    });
});

describe("the provider's responses", () => {
    test('give a DPoP-bound access token with usesDpop', async () => {
        const { requests } = await signInWithOptions({
            settings: { usesDpop: true },
            client: { dpop_bound_access_tokens: true },
        });

        expect(requests['/me'].headers.authorization).toMatch(/^DPoP /);
    });

    test.each(['RSA-OAEP', 'RSA-OAEP-256', 'ECDH-ES+A256KW'])('can have an ID token encrypted with %s', async (alg) => {
        const { member } = await signInWithOptions({
            settings: { decryptionKeys: [await createKeyFile(alg)] },
            client: { id_token_encrypted_response_alg: alg },
        });

        expect(member.firstName).toBe('Maja');
    });

    test('can have signed and encrypted userinfo', async () => {
        const { member } = await signInWithOptions({
            settings: { decryptionKeys: [await createKeyFile('RSA-OAEP')] },
            client: { userinfo_signed_response_alg: 'RS256', userinfo_encrypted_response_alg: 'RSA-OAEP' },
        });

        expect(member.firstName).toBe('Maja');
    });

    test('can be encrypted to one of two keys during a rotation', async () => {
        const alg = 'ECDH-ES+A256KW';

        const { member } = await signInWithOptions({
            settings: { decryptionKeys: [await createKeyFile(alg), await createKeyFile(alg)] },
            client: { id_token_encrypted_response_alg: alg },
        });

        expect(member.firstName).toBe('Maja');
    });

    test('need no userinfo call when usesUserinfo is false', async () => {
        const { requests } = await signInWithOptions({
            settings: { usesUserinfo: false },
            idTokenClaims: STANDARD_CLAIMS,
        });

        expect(requests).not.toHaveProperty('/me');
    });

    test('count as a cancellation with one of cancelErrors', async () => {
        const eid = await startTestEid(api, { settings: { cancelErrors: ['user_cancel'] } });
        const callbackUrl = await submitSignInPage((await eid.startVerification()).location, {});

        callbackUrl.searchParams.set('error', 'user_cancel');

        expect((await eid.getRedirect(callbackUrl)).searchParams.get('error')).toBe('cancelled');
    });
});

test("a country's key set has the public part of each key once", async () => {
    const key = await createKeyFile('RS256', 'signing');
    const decryptionKeys = [await createKeyFile('RSA-OAEP', 'encryption')];
    const settings = {
        clientAuthentication: { method: 'private_key_jwt', key },
        requestSigningKey: key,
        decryptionKeys,
    };
    const eid = await startTestEid(api, { settings });

    const response = await eid.server.inject('/v1/eid/jwks/SE');

    const publicPart = { kty: 'RSA', n: expect.any(String), e: 'AQAB' };
    expect(response.json().keys).toEqual([
        { ...publicPart, kid: 'signing', alg: 'RS256', use: 'sig' },
        { ...publicPart, kid: 'encryption', alg: 'RSA-OAEP', use: 'enc' },
    ]);
});
