import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { vi } from 'vitest';
import { POLL_OPTIONS } from '../../support/eventStream.ts';

/** The tag of the message with which PostgreSQL confirms a commit. */
const COMMIT_CONFIRMATION = 'COMMIT\0';
const REFUSED_CONNECTIONS_PER_OUTAGE = 100;

/** Forwards a loopback port to PostgreSQL, so that a test can cause an outage that no other test sees. */
export async function startDatabaseProxy(databaseUrl) {
    const { hostname, port } = new URL(databaseUrl);
    const clientSockets = new Set();
    let state = 'forwarding';
    let refusedCount = 0;

    function refuseConnections() {
        state = 'refusing';
        clientSockets.forEach((socket) => socket.destroy());
    }

    function forwardConnection(clientSocket) {
        const databaseSocket = connect({ host: hostname, port: port || 5432, noDelay: true });

        databaseSocket.on('data', (chunk) => {
            if (state === 'awaitingCommit' && chunk.includes(COMMIT_CONFIRMATION)) {
                refuseConnections();
            }
        });
        clientSockets.add(clientSocket);
        pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
    }

    const server = createServer({ noDelay: true }, (clientSocket) => {
        if (state === 'refusing') {
            refusedCount++;
            clientSocket.resetAndDestroy();
        } else {
            forwardConnection(clientSocket);
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const proxyUrl = new URL(databaseUrl);
    proxyUrl.host = `127.0.0.1:${server.address().port}`;

    return {
        databaseUrl: proxyUrl.href,
        /** Cuts every connection at the worst moment: a transaction has committed, and its server does not know. */
        async simulateRestart() {
            state = 'awaitingCommit';
            await vi.waitUntil(() => refusedCount >= REFUSED_CONNECTIONS_PER_OUTAGE, POLL_OPTIONS);
            state = 'forwarding';
        },
        close() {
            refuseConnections();
            server.close();
        },
    };
}
