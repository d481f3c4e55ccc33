import { buildServer, type ServerDependencies } from '@ambocard/server/buildServer.ts';
import { createDatabase } from '@ambocard/server/database/database.ts';
import { createCallLimiter } from '@ambocard/server/http/callLimit.ts';
import type { PageSettings } from '@ambocard/server/pages/settings.ts';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { addDevSessionRoute, DEV_IDENTITY_SETTINGS } from './devIdentity.ts';
import { registerFaultInjection } from './faultInjection.ts';
import { shiftTime } from './timeShift.ts';

const DEV_PAGE_SETTINGS: PageSettings = {
    operatorName: 'Example Operator AB',
    operatorEmail: 'privacy@operator.example',
    androidPackageName: 'app.ambocard',
    androidCertificateFingerprints: [],
};

/** The browser preview is served from another port. A phone needs no CORS, so production has none. */
const PREVIEW_CORS_OPTIONS = {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After', 'Date'],
    maxAge: 600,
};

const timeShiftSchema = z.object({ offsetSeconds: z.number().nonnegative() });

/** Returns the real server with the /dev routes added. Closing it closes its database connections. */
export async function buildDevApi(
    databaseUrl: string,
    overrides: Partial<ServerDependencies> = {}
): Promise<FastifyInstance> {
    const dependencies: ServerDependencies = {
        database: createDatabase(databaseUrl),
        databaseUrl,
        callLimiter: createCallLimiter(),
        publicUrl: 'http://localhost:3000',
        http: { log: { level: 'error' }, trustProxy: false },
        identity: DEV_IDENTITY_SETTINGS,
        pages: DEV_PAGE_SETTINGS,
        ...overrides,
    };
    const server = await buildServer(dependencies);
    server.addHook('onClose', () => dependencies.database.close());

    await server.register(cors, PREVIEW_CORS_OPTIONS);
    registerFaultInjection(server);
    addDevSessionRoute(server, dependencies.identity);
    server.post<{ Body: z.infer<typeof timeShiftSchema> }>(
        '/dev/time-shift',
        { schema: { body: timeShiftSchema } },
        async (request, reply) => {
            await shiftTime(databaseUrl, request.body.offsetSeconds);

            return reply.status(204).send();
        }
    );

    return server;
}
