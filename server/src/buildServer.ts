import type { FastifyInstance } from 'fastify';
import { assertRowSecurityActive, type Database } from './database/database.ts';
import type { CallLimiter } from './http/callLimit.ts';
import { drainConnectionsOnClose } from './http/connectionDraining.ts';
import { createHttpServer, type HttpSettings } from './http/createHttpServer.ts';
import { addSecurityHeaders } from './http/securityHeaders.ts';
import { addAccountRoutes } from './modules/account/routes.ts';
import { addCardRoutes } from './modules/cards/routes.ts';
import { addHealthRoutes } from './modules/health/routes.ts';
import { addIdentityRoutes } from './modules/identity/routes.ts';
import type { IdentitySettings } from './modules/identity/settings.ts';
import { addInviteRoutes } from './modules/invites/routes.ts';
import { addModerationRoutes } from './modules/moderation/routes.ts';
import { addNearbyRoutes } from './modules/nearby/routes.ts';
import { startChangeListener } from './modules/notifications/events/changeListener.ts';
import { EventStreams } from './modules/notifications/events/eventStreams.ts';
import { addNotificationRoutes } from './modules/notifications/routes.ts';
import { addProfileRoutes } from './modules/profile/routes.ts';
import { addRatingRoutes } from './modules/ratings/routes.ts';
import { addRelationRoutes } from './modules/relations/routes.ts';
import { addTrustShareRoutes } from './modules/trustShares/routes.ts';
import { addPageRoutes } from './pages/routes.ts';
import type { PageSettings } from './pages/settings.ts';

export interface ServerDependencies {
    database: Database;
    /** For the one connection outside the pool, which listens for changes. */
    databaseUrl: string;
    callLimiter: CallLimiter;
    /** The origin of invite and trust links, without a trailing slash. */
    publicUrl: string;
    http: HttpSettings;
    identity: IdentitySettings;
    pages: PageSettings;
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
    const { database, callLimiter, publicUrl } = dependencies;
    await database.runTransaction(assertRowSecurityActive);

    const server = await createHttpServer(dependencies.http);
    server.decorate('database', database);
    server.decorate('callLimiter', callLimiter);
    addSecurityHeaders(server);
    drainConnectionsOnClose(server);

    await addIdentityRoutes(server, publicUrl, dependencies.identity);
    addAccountRoutes(server);
    addProfileRoutes(server);
    addCardRoutes(server);
    addInviteRoutes(server, publicUrl);
    addRelationRoutes(server);
    addNearbyRoutes(server);
    addRatingRoutes(server);
    addTrustShareRoutes(server, publicUrl);
    addModerationRoutes(server);
    addPageRoutes(server, dependencies.pages);

    const streams = new EventStreams();
    await addNotificationRoutes(server, streams);

    const changeListener = await startChangeListener(server, dependencies.databaseUrl, streams);
    server.addHook('preClose', () => changeListener.close());
    addHealthRoutes(server, changeListener);

    return server;
}
