import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Built once here, where helmet's Fastify plugin would build it again for every request.
const setHelmetHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
    xFrameOptions: { action: 'deny' },
});

/** Sets the strictest defaults on every response. A page replaces the content policy, and an asset the cache policy. */
export function addSecurityHeaders(server: FastifyInstance): void {
    server.addHook('onRequest', (request, reply, done) => {
        reply.header('cache-control', 'no-store');
        setHelmetHeaders(request.raw, reply.raw, () => done());
    });
}
