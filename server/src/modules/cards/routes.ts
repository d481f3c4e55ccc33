import type { FastifyInstance } from 'fastify';
import { addWriteRoute } from '../../http/routing.ts';
import { getCard, removeCard, saveCard } from './service.ts';

export function addCardRoutes(server: FastifyInstance): void {
    addWriteRoute(server, 'putCard', {
        write: (transaction, { params, body }) => saveCard(transaction, params.id, body),
        read: (transaction, { params }) => getCard(transaction, params.id),
    });

    addWriteRoute(server, 'deleteCard', {
        write: (transaction, { params }) => removeCard(transaction, params.id),
    });
}
