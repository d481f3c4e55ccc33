import { exportJWK, importJWK, type CryptoKey, type JWK } from 'jose';
import * as openId from 'openid-client';
import type { Claims } from './claims.ts';
import type { EidProvider } from './providerSchema.ts';

const DPOP_ALGORITHM = 'ES256';

/** The values that bind a callback to its start. They are plain data, because another process can get the callback. */
export interface FlowSecrets {
    state: string;
    nonce: string;
    codeVerifier: string;
    dpopKey: JWK | null;
}

export interface Flow {
    provider: EidProvider;
    configuration: openId.Configuration;
    redirectUri: string;
    secrets: FlowSecrets;
}

async function generateDpopKey(): Promise<JWK> {
    const { privateKey } = await openId.randomDPoPKeyPair(DPOP_ALGORITHM, { extractable: true });

    return exportJWK(privateKey);
}

export async function generateFlowSecrets({ usesDpop }: EidProvider): Promise<FlowSecrets> {
    return {
        state: openId.randomState(),
        nonce: openId.randomNonce(),
        codeVerifier: openId.randomPKCECodeVerifier(),
        dpopKey: usesDpop ? await generateDpopKey() : null,
    };
}

async function createDpopOptions({ configuration, secrets: { dpopKey } }: Flow): Promise<openId.DPoPOptions> {
    if (dpopKey === null) {
        return {};
    }

    const { d, ...publicJwk } = dpopKey;
    const keyPair = {
        privateKey: (await importJWK(dpopKey, DPOP_ALGORITHM)) as CryptoKey,
        publicKey: (await importJWK(publicJwk, DPOP_ALGORITHM)) as CryptoKey,
    };

    return { DPoP: openId.getDPoPHandle(configuration, keyPair) };
}

export async function buildAuthorizationUrl(flow: Flow): Promise<URL> {
    const { provider, configuration, secrets } = flow;
    const parameters = {
        acr_values: provider.assuranceLevels[0],
        ...provider.authorizationParameters,
        scope: provider.scopes.join(' '),
        redirect_uri: flow.redirectUri,
        state: secrets.state,
        nonce: secrets.nonce,
        code_challenge: await openId.calculatePKCECodeChallenge(secrets.codeVerifier),
        code_challenge_method: 'S256',
    };
    const url = provider.requestSigningKey
        ? await openId.buildAuthorizationUrlWithJAR(configuration, parameters, provider.requestSigningKey)
        : openId.buildAuthorizationUrl(configuration, parameters);

    return provider.usesPar
        ? openId.buildAuthorizationUrlWithPAR(configuration, url.searchParams, await createDpopOptions(flow))
        : url;
}

/** Redeems the authorization code in `callbackParameters`, and returns the validated claims. */
export async function fetchClaims(flow: Flow, callbackParameters: URLSearchParams): Promise<Claims> {
    const { provider, configuration, secrets } = flow;
    const callbackUrl = new URL(`${flow.redirectUri}?${callbackParameters.toString()}`);
    const checks = {
        expectedState: secrets.state,
        expectedNonce: secrets.nonce,
        pkceCodeVerifier: secrets.codeVerifier,
    };
    const dpopOptions = await createDpopOptions(flow);
    const tokens = await openId.authorizationCodeGrant(configuration, callbackUrl, checks, undefined, dpopOptions);
    const idTokenClaims = tokens.claims();

    if (!idTokenClaims) {
        throw new Error('The token response has no ID token');
    }

    const userinfoClaims = provider.usesUserinfo
        ? await openId.fetchUserInfo(configuration, tokens.access_token, idTokenClaims.sub, dpopOptions)
        : {};

    return { ...userinfoClaims, ...idTokenClaims };
}
