import type { FastifyInstance } from 'fastify';
import { assertRowSecurityActive, type Database } from './database/database.ts';
import type { CallLimiter } from './http/callLimit.ts';
import { createHttpServer, type HttpSettings } from './http/createHttpServer.ts';
import { addCardRoutes } from './modules/cards/routes.ts';
import { addIdentityRoutes } from './modules/identity/routes.ts';
import type { IdentitySettings } from './modules/identity/settings.ts';
import { addInviteRoutes } from './modules/invites/routes.ts';
import { addModerationRoutes } from './modules/moderation/routes.ts';
import { addNearbyRoutes } from './modules/nearby/routes.ts';
import { addProfileRoutes } from './modules/profile/routes.ts';
import { addRatingRoutes } from './modules/ratings/routes.ts';
import { addRelationRoutes } from './modules/relations/routes.ts';

export interface ServerDependencies {
    database: Database;
    callLimiter: CallLimiter;
    /** The origin of invite and trust links, without a trailing slash. */
    publicUrl: string;
    http: HttpSettings;
    identity: IdentitySettings;
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
    const { database, callLimiter, publicUrl } = dependencies;
    await database.runTransaction(assertRowSecurityActive);

    const server = await createHttpServer(dependencies.http);
    server.decorate('database', database);
    server.decorate('callLimiter', callLimiter);

    await addIdentityRoutes(server, publicUrl, dependencies.identity);
    addProfileRoutes(server);
    addCardRoutes(server);
    addInviteRoutes(server, publicUrl);
    addRelationRoutes(server);
    addNearbyRoutes(server);
    addRatingRoutes(server);
    addModerationRoutes(server);

    return server;
}
