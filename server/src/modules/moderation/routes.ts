import type { FastifyInstance } from 'fastify';
import { addReadRoute, addWriteRoute } from '../../http/routing.ts';
import { readRelation } from '../relations/routes.ts';
import { listOwnBlocks } from './queries.ts';
import { blockCounterpart, removeBlock, reportCounterpart } from './service.ts';

export function addModerationRoutes(server: FastifyInstance): void {
    addWriteRoute(server, 'blockCounterpart', {
        write: (transaction, { params }) => blockCounterpart(transaction, params.id),
        read: readRelation,
    });

    addWriteRoute(server, 'reportCounterpart', {
        write: (transaction, { params, body }) => reportCounterpart(transaction, params.id, body.reason),
    });

    addReadRoute(server, 'listBlocks', async (transaction) => ({ blocks: await listOwnBlocks(transaction) }));

    addWriteRoute(server, 'deleteBlock', { write: (transaction, { params }) => removeBlock(transaction, params.id) });
}
