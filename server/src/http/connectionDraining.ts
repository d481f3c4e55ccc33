import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Closing waits for running requests. This keeps it from also waiting for sockets that have none. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
    const sockets = new Set<Socket>();

    server.server.on('connection', (socket: Socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });

    server.addHook('preClose', (done) => {
        server.server.keepAliveTimeout = 1;
        // The server still accepts connections while the other hooks run.
        server.server.on('connection', (socket: Socket) => socket.destroy());

        // Node closes an idle socket only if it has served a request, and proxies and browsers connect in advance.
        for (const socket of sockets) {
            if (socket.bytesRead === 0) {
                socket.destroy();
            }
        }

        done();
    });
}
