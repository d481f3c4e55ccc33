import type { FastifyInstance } from 'fastify';
import { addWriteRoute } from '../../http/routing.ts';
import type { EventStreams } from './events/eventStreams.ts';
import { addStreamRoute } from './events/streamRoute.ts';
import { savePushToken } from './push/service.ts';

export async function addNotificationRoutes(server: FastifyInstance, streams: EventStreams): Promise<void> {
    addWriteRoute(server, 'putPushToken', { write: (transaction, { body }) => savePushToken(transaction, body) });
    await server.register(addStreamRoute, { streams });
}
