import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** Sets the strictest defaults on every response. A page replaces the content policy, and an asset the cache policy. */
export async function addSecurityHeaders(server: FastifyInstance): Promise<void> {
    await server.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
        xFrameOptions: { action: 'deny' },
    });

    server.addHook('onRequest', (_request, reply, done) => {
        reply.header('cache-control', 'no-store');
        done();
    });
}
