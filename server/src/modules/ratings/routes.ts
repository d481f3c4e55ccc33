import type { FastifyInstance } from 'fastify';
import { addWriteRoute } from '../../http/routing.ts';
import { readRelation } from '../relations/routes.ts';
import { saveRating } from './service.ts';

export function addRatingRoutes(server: FastifyInstance): void {
    addWriteRoute(server, 'putRating', {
        write: (transaction, { params, body }) => saveRating(transaction, params.id, body),
        read: readRelation,
    });
}
