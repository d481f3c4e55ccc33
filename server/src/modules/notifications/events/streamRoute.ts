import { REFRESH_EVENT_NAME } from '@ambocard/core';
import { fastifySSE } from '@fastify/sse';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { runMemberRequest } from '../../../http/requestTransaction.ts';
import { addRoute } from '../../../http/routing.ts';
import type { EventStream, EventStreams, SessionKey } from './eventStreams.ts';

/** Below the 30 s after which the strictest common proxies close an idle connection. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

function openStream(reply: FastifyReply, session: SessionKey): EventStream {
    // Without `Connection: close`, the socket of an ended stream would stay open and delay a shutdown.
    reply.header('connection', 'close');
    reply.sse.keepAlive();
    reply.sse.sendHeaders();
    reply.raw.flushHeaders();

    return {
        ...session,
        sendRefresh(scope) {
            // A client that has stopped reading already has an event waiting, so its buffer need not grow.
            if (reply.sse.isConnected && !reply.raw.writableNeedDrain) {
                void reply.sse.send({ event: REFRESH_EVENT_NAME, data: { scope } });
            }
        },
        close: () => reply.sse.close(),
    };
}

/** A Fastify plugin, so that its onRoute hook applies to no other route. */
export async function addStreamRoute(server: FastifyInstance, { streams }: { streams: EventStreams }): Promise<void> {
    let isClosing = false;

    server.addHook('preClose', (done) => {
        isClosing = true;
        streams.closeAllStreams();
        done();
    });
    server.addHook('onRoute', (route) => {
        route.sse = 'manual';
    });
    await server.register(fastifySSE, { heartbeatInterval: HEARTBEAT_INTERVAL_MS });

    addRoute(server, 'streamEvents', async (request, reply) => {
        // The transaction ends here, so an open stream holds no database connection.
        const session = await runMemberRequest(request, ({ memberId, sessionId }) =>
            Promise.resolve({ memberId, sessionId })
        );

        // The client can disconnect, and a shutdown can begin, during that transaction.
        if (!reply.sse.isConnected) {
            return;
        }

        const stream = openStream(reply, session);
        reply.sse.onClose(() => streams.removeStream(stream));
        streams.addStream(stream);

        if (isClosing) {
            stream.close();
        }
    });
}
