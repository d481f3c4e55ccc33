import type { Relation } from '@ambocard/core';
import type { FastifyInstance } from 'fastify';
import type { MemberTransaction } from '../../database/transaction.ts';
import { readMemberText } from '../../http/requestTransaction.ts';
import { addReadRoute, addRoute, addWriteRoute } from '../../http/routing.ts';
import { sendJsonWithEtag } from '../../http/etag.ts';
import { acceptRequest, declineRequest, sendCounterOffer } from './answerService.ts';
import { changeRelationCard } from './cardChangeService.ts';
import { previewCounterpart } from './previewService.ts';
import { sendRequest } from './requestService.ts';
import { endRelation, getRelation, saveRelationSettings } from './service.ts';
import { selectRelationBatchJson, VERSION_MAP_JSON } from './viewQueries.ts';

/** The `read` step of every write route under /v1/relations/:id. */
export function readRelation(
    transaction: MemberTransaction,
    { params }: { params: { id: string } }
): Promise<Relation> {
    return getRelation(transaction, params.id);
}

export function addRelationRoutes(server: FastifyInstance): void {
    addReadRoute(server, 'getRelation', readRelation);

    addReadRoute(server, 'previewCounterpart', (transaction, { params }) => previewCounterpart(transaction, params.id));

    addRoute(server, 'getRelationBatch', async (request, reply) => {
        const json = await readMemberText(request, selectRelationBatchJson(request.body.relationIds));

        return reply.type('application/json').send(json);
    });

    addRoute(server, 'getRelationVersions', async (request, reply) =>
        sendJsonWithEtag(reply, await readMemberText(request, VERSION_MAP_JSON))
    );

    addWriteRoute(server, 'createRelation', {
        write: (transaction, { body }) => sendRequest(transaction, body),
        read: (transaction, { body }) => getRelation(transaction, body.id),
    });

    addWriteRoute(server, 'acceptRelation', {
        write: (transaction, { params, body }) => acceptRequest(transaction, params.id, body),
        read: readRelation,
    });

    addWriteRoute(server, 'sendCounterOffer', {
        write: (transaction, { params, body }) => sendCounterOffer(transaction, params.id, body),
        read: readRelation,
    });

    addWriteRoute(server, 'declineRelation', {
        write: (transaction, { params }) => declineRequest(transaction, params.id),
        read: readRelation,
    });

    addWriteRoute(server, 'endRelation', {
        write: (transaction, { params }) => endRelation(transaction, params.id),
        read: readRelation,
    });

    addWriteRoute(server, 'changeRelationCard', {
        write: (transaction, { params, body }) => changeRelationCard(transaction, params.id, body),
        read: readRelation,
    });

    addWriteRoute(server, 'updateRelationSettings', {
        write: (transaction, { params, body }) => saveRelationSettings(transaction, params.id, body),
        read: readRelation,
    });
}
