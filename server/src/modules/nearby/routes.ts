import type { FastifyInstance } from 'fastify';
import { addReadRoute, addWriteRoute } from '../../http/routing.ts';
import { expireOwnPing } from './queries.ts';
import { getVisibility, listNearbyMembers, savePing, startVisibility } from './service.ts';

export function addNearbyRoutes(server: FastifyInstance): void {
    addWriteRoute(server, 'startNearbyVisibility', { write: startVisibility, read: getVisibility });

    addWriteRoute(server, 'endNearbyVisibility', { write: expireOwnPing });

    addWriteRoute(server, 'sendNearbyPing', { write: (transaction, { body }) => savePing(transaction, body) });

    addReadRoute(server, 'listNearbyMembers', async (transaction) => ({
        members: await listNearbyMembers(transaction),
    }));
}
