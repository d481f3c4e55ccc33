import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createOpenIdProvider } from '@ambocard/dev/server/openIdProvider/createOpenIdProvider.ts';
import { decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
import { onTestFinished, vi } from 'vitest';

export const STANDARD_CLAIMS = { given_name: 'Maja Elisabet', family_name: 'Lind', birthdate: '1992-05-13' };

/** An entry of the providers file, with only the required settings. */
export const MINIMAL_SETTINGS = {
    country: 'SE',
    eidName: 'Test eID',
    issuer: 'https://localhost:1',
    clientId: 'ambocard',
    clientAuthentication: { method: 'client_secret_basic', clientSecret: 'test client secret: 100% random' },
    assuranceLevels: ['substantial', 'high'],
};

export function generateSigningKey() {
    return generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
}

const SIGNING_KEY = generateSigningKey();

/** Returns a middleware that changes the claims of the issued ID token, and signs it again. */
export function rewriteIdToken(changes, signingKey = SIGNING_KEY) {
    return async (context, next) => {
        await next();
        const idToken = context.body?.id_token;

        if (idToken) {
            context.body.id_token = await new SignJWT({ ...decodeJwt(idToken), ...changes })
                .setProtectedHeader(decodeProtectedHeader(idToken))
                .sign(signingKey);
        }
    };
}

function createConfiguration({ client, scopes = ['openid'], idTokenClaims = {}, userinfoClaims = STANDARD_CLAIMS }) {
    return {
        clients: [client],
        scopes,
        claims: { openid: ['sub', ...Object.keys({ ...idTokenClaims, ...userinfoClaims })] },
        findAccount: (_context, accountId) => ({
            accountId,
            claims: (use) => ({ sub: accountId, ...(use === 'id_token' ? idTokenClaims : userinfoClaims) }),
        }),
        jwks: { keys: [SIGNING_KEY.export({ format: 'jwk' })] },
        enabledJWA: {
            idTokenEncryptionAlgValues: ['RSA-OAEP', 'RSA-OAEP-256', 'ECDH-ES+A256KW'],
            userinfoEncryptionAlgValues: ['RSA-OAEP', 'ECDH-ES+A256KW'],
        },
        features: {
            encryption: { enabled: true },
            jwtUserinfo: { enabled: true },
            requestObjects: { enabled: true },
        },
    };
}

/** Each new oidc-provider instance warns that it keeps its data in memory. */
function createSilentProvider(issuer, configuration) {
    const warnSpy = vi.spyOn(console, 'warn').mockReturnValue();
    const provider = createOpenIdProvider(issuer, configuration);
    warnSpy.mockRestore();

    return provider;
}

/**
 * Runs oidc-provider on loopback until the end of the test. `client` is the registered client's metadata, `middleware`
 * can alter responses, and `requests` holds the parameters last received by each endpoint.
 */
export async function startTestProvider({ tls, middleware, ...options }) {
    const server = (tls ? https.createServer(tls) : http.createServer()).listen(0, '127.0.0.1');
    const stopProvider = () => server.close().closeAllConnections();
    onTestFinished(stopProvider);
    await once(server, 'listening');

    const issuer = `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}`;
    const provider = createSilentProvider(issuer, createConfiguration(options));
    const requests = {};

    provider.use(async (context, next) => {
        await (middleware ? middleware(context, next) : next());
        requests[context.path] = { headers: context.headers, parameters: { ...context.query, ...context.oidc?.body } };
    });
    server.on('request', provider.callback());

    return { issuer, requests, stop: stopProvider };
}
