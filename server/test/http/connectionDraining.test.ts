import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import Fastify, { type FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { drainConnectionsOnClose } from '../../src/http/connectionDraining.ts';

const LISTEN_OPTIONS = { host: '127.0.0.1', port: 0 };

async function connectWithoutRequest({ server }: FastifyInstance) {
    connect((server.address() as AddressInfo).port, LISTEN_OPTIONS.host);
    await once(server, 'connection');
}

test('closes although a client has connected without sending a request', async () => {
    const server = Fastify();
    drainConnectionsOnClose(server);
    await server.listen(LISTEN_OPTIONS);

    await connectWithoutRequest(server);

    await expect(server.close()).resolves.toBeUndefined();
});

test('closes although a client connects during the shutdown', async () => {
    const server = Fastify();
    drainConnectionsOnClose(server);
    server.addHook('preClose', () => connectWithoutRequest(server));
    await server.listen(LISTEN_OPTIONS);

    await expect(server.close()).resolves.toBeUndefined();
});
