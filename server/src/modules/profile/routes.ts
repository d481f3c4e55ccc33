import type { FastifyInstance } from 'fastify';
import { addReadRoute, addWriteRoute } from '../../http/routing.ts';
import { getField, removeField, saveField } from './fieldService.ts';
import { getCriteria, getProfile, saveCriteria } from './service.ts';

export function addProfileRoutes(server: FastifyInstance): void {
    addReadRoute(server, 'getProfile', getProfile);

    addWriteRoute(server, 'putCriteria', {
        write: (transaction, { body }) => saveCriteria(transaction, body),
        read: getCriteria,
    });

    addWriteRoute(server, 'putField', {
        write: (transaction, { params, body }) => saveField(transaction, params.id, body),
        read: (transaction, { params }) => getField(transaction, params.id),
    });

    addWriteRoute(server, 'deleteField', {
        write: (transaction, { params, query }) => removeField(transaction, params.id, query.endRelationIds ?? []),
    });
}
