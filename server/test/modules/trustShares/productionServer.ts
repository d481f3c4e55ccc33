import { DEV_IDENTITY_SETTINGS } from '@ambocard/dev/server/devIdentity.ts';
import { onTestFinished } from 'vitest';
import { buildServer } from '../../../src/buildServer.ts';

/** Returns a server on the database of `api` without the dev plugins, which allow every origin on every route. */
export async function buildProductionServer(api) {
    const server = await buildServer({
        database: api.server.database,
        databaseUrl: api.databaseUrl,
        callLimiter: api.server.callLimiter,
        publicUrl: 'https://ambocard.example',
        http: { log: { level: 'error' }, trustProxy: false },
        identity: DEV_IDENTITY_SETTINGS,
        pages: {},
    });
    onTestFinished(() => server.close());

    return server;
}
