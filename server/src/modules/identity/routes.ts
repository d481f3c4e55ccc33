import { buildRouteUrl, eidCountrySchema } from '@ambocard/core';
import type { FastifyInstance } from 'fastify';
import { runPublicRequest } from '../../http/requestTransaction.ts';
import { addReadRoute, addRoute, addWriteRoute } from '../../http/routing.ts';
import type { EidProvider } from './providerSchema.ts';
import { createRelyingParty, listPublicKeys } from './relyingParty.ts';
import { endSession, listSessions } from './sessionService.ts';
import type { IdentitySettings } from './settings.ts';
import { createStartLimiter } from './startLimit.ts';
import { assertSubjectHashKeyUnchanged } from './subjectHash.ts';
import { completeVerification, redeemExchangeCode, startVerification } from './verificationService.ts';

export function getRedirectUri(publicUrl: string): string {
    return publicUrl + buildRouteUrl('completeVerification');
}

function addProviderRoutes(server: FastifyInstance, providers: EidProvider[]): void {
    // Parsing drops every setting that the schema does not list.
    const countries = providers.map((provider) => eidCountrySchema.parse(provider));

    addRoute(server, 'listEidCountries', () => Promise.resolve({ countries }));

    // Providers read these key sets. The app never does, so they are not in the route table.
    for (const provider of providers) {
        server.get(`/v1/eid/jwks/${provider.country}`, { schema: { hide: true } }, () => ({
            keys: listPublicKeys(provider),
        }));
    }
}

function addVerificationRoutes(server: FastifyInstance, publicUrl: string, settings: IdentitySettings): void {
    const { subjectHashKey, providers, allowsInsecureHttp } = settings;
    const options = { redirectUri: getRedirectUri(publicUrl), allowsInsecureHttp };
    const relyingParties = providers.map((provider) => createRelyingParty(provider, options));
    const context = { database: server.database, log: server.log, subjectHashKey, relyingParties };
    const countStart = createStartLimiter();

    addRoute(server, 'startVerification', async (request, reply) => {
        await countStart(request);
        const location = await startVerification(context, request.query);

        return reply.redirect(location.href);
    });

    addRoute(server, 'completeVerification', async (request, reply) => {
        const location = await completeVerification(context, new URL(request.url, publicUrl).searchParams);

        return reply.redirect(location.href);
    });
}

function addSessionRoutes(server: FastifyInstance): void {
    addRoute(server, 'createSession', (request) =>
        runPublicRequest(request, (transaction) => redeemExchangeCode(transaction, request.body))
    );

    addReadRoute(server, 'listSessions', async (transaction) => ({ sessions: await listSessions(transaction) }));

    addWriteRoute(server, 'deleteSession', {
        write: (transaction, { params }) =>
            endSession(transaction, params.id === 'current' ? transaction.sessionId : params.id),
    });
}

export async function addIdentityRoutes(
    server: FastifyInstance,
    publicUrl: string,
    settings: IdentitySettings
): Promise<void> {
    await server.database.runTransaction((transaction) =>
        assertSubjectHashKeyUnchanged(transaction, settings.subjectHashKey)
    );

    addProviderRoutes(server, settings.providers);
    addVerificationRoutes(server, publicUrl, settings);
    addSessionRoutes(server);
}
