import { once } from 'node:events';
import { connect } from 'node:net';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { drainConnectionsOnClose } from '../../src/http/connectionDraining.ts';

test('closes although a client has connected without sending a request', async () => {
    const server = Fastify();
    drainConnectionsOnClose(server);
    const { hostname, port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
    const socket = connect(Number(port), hostname);
    await once(server.server, 'connection');

    await Promise.all([server.close(), once(socket, 'close')]);

    expect(socket.closed).toBe(true);
});
