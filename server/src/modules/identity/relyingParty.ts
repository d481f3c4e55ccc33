import type { JWK } from 'jose';
import { buildAuthorizationUrl, fetchClaims, type Flow, type FlowSecrets } from './authorizationCodeFlow.ts';
import type { Claims } from './claims.ts';
import { createConfigurationLoader } from './discovery.ts';
import { convertProviderError } from './providerErrors.ts';
import type { EidProvider } from './providerSchema.ts';

/** The server's client at one provider. Both methods call that provider, and reject with a VerificationFailure. */
export interface RelyingParty {
    provider: EidProvider;
    buildAuthorizationUrl(secrets: FlowSecrets): Promise<URL>;
    fetchClaims(secrets: FlowSecrets, callbackParameters: URLSearchParams): Promise<Claims>;
}

export function createRelyingParty(
    provider: EidProvider,
    { redirectUri, allowsInsecureHttp }: { redirectUri: string; allowsInsecureHttp: boolean }
): RelyingParty {
    const loadConfiguration = createConfigurationLoader(provider, allowsInsecureHttp);

    async function runFlowStep<Result>(secrets: FlowSecrets, step: (flow: Flow) => Promise<Result>): Promise<Result> {
        try {
            return await step({ provider, configuration: await loadConfiguration(), redirectUri, secrets });
        } catch (error) {
            throw error instanceof Error ? convertProviderError(error, provider) : error;
        }
    }

    return {
        provider,
        buildAuthorizationUrl: (secrets) => runFlowStep(secrets, buildAuthorizationUrl),
        fetchClaims: (secrets, parameters) => runFlowStep(secrets, (flow) => fetchClaims(flow, parameters)),
    };
}

/** Returns the keys with which the provider verifies requests and encrypts responses, each `kid` once. */
export function listPublicKeys({ clientAuthentication, requestSigningKey, decryptionKeys }: EidProvider): JWK[] {
    const assertionKey = clientAuthentication.method === 'private_key_jwt' ? clientAuthentication.key : undefined;
    const keys = [assertionKey, requestSigningKey, ...decryptionKeys].filter((key) => key !== undefined);

    return [...new Map(keys.map((key) => [key.kid, key.publicJwk])).values()];
}
