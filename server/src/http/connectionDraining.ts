import type { FastifyInstance } from 'fastify';

/** Closing waits for running requests. This keeps it from also waiting out the keep-alive time of their sockets. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
    server.addHook('preClose', (done) => {
        server.server.keepAliveTimeout = 1;
        done();
    });
}
