import * as openId from 'openid-client';
import type { EidProvider } from './providerSchema.ts';

const REQUEST_TIMEOUT_SECONDS = 8;
const METADATA_LIFETIME_MS = 60 * 60 * 1000;

function createClientAuthentication({ clientAuthentication: settings }: EidProvider): openId.ClientAuth {
    switch (settings.method) {
        case 'client_secret_basic':
            return openId.ClientSecretBasic(settings.clientSecret);
        case 'client_secret_post':
            return openId.ClientSecretPost(settings.clientSecret);

        case 'private_key_jwt':
            return (serverMetadata, ...request) => {
                const authenticate = openId.PrivateKeyJwt(settings.key, {
                    [openId.modifyAssertion](header, payload) {
                        // RFC 7519 makes `typ` optional, but some providers require it.
                        header.typ = 'JWT';
                        payload.aud = serverMetadata[settings.audience];
                    },
                });

                return authenticate(serverMetadata, ...request);
            };
    }
}

async function discoverConfiguration(
    provider: EidProvider,
    allowsInsecureHttp: boolean
): Promise<openId.Configuration> {
    const configuration = await openId.discovery(
        new URL(provider.issuer),
        provider.clientId,
        undefined,
        createClientAuthentication(provider),
        { timeout: REQUEST_TIMEOUT_SECONDS, execute: allowsInsecureHttp ? [openId.allowInsecureRequests] : [] }
    );

    // By default openid-client relies on TLS alone, and does not verify the signature of an ID token.
    openId.enableNonRepudiationChecks(configuration);

    if (provider.decryptionKeys.length > 0) {
        openId.enableDecryptingResponses(configuration, undefined, ...provider.decryptionKeys);
    }

    return configuration;
}

/** Discovers on first use, so that an outage cannot stop startup. A failure is not cached, so the next use retries. */
export function createConfigurationLoader(
    provider: EidProvider,
    allowsInsecureHttp: boolean
): () => Promise<openId.Configuration> {
    let cache: { configuration: openId.Configuration; expiresAt: number } | undefined;

    return async () => {
        if (!cache || cache.expiresAt <= Date.now()) {
            const configuration = await discoverConfiguration(provider, allowsInsecureHttp);
            cache = { configuration, expiresAt: Date.now() + METADATA_LIFETIME_MS };
        }

        return cache.configuration;
    };
}
