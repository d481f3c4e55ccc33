import { hash, randomUUID } from 'node:crypto';
import type { Relation, RelationStatus } from '@ambocard/core';
import { buildOutgoingRequest, buildRelation } from './sampleRelations.ts';
import { StubApiError, upsertRecord, type StubAccount, type StubHandlers } from './stubAccount.ts';

/** Derives the version from the content, so that a test which changes a relation need not change its version. */
function addVersion(relation: Relation): Relation {
    return { ...relation, version: hash('sha1', JSON.stringify(relation)) };
}

/** Returns the properties of a relation that the viewer has just closed. */
export function buildClosure(status: RelationStatus = 'ended'): Partial<Relation> {
    const endedAt = new Date().toISOString();

    return { status, endedAt, endedBy: 'self', fields: [], responder: null, counterpartOffer: null, ownCardId: null };
}

/** Returns handlers that read and store the relations of `account`. Every write to a known relation succeeds. */
export function createRelationHandlers(account: StubAccount): StubHandlers {
    function getRelation(relationId: string): Relation {
        const relation = account.relations.find(({ id }) => id === relationId);

        if (!relation) {
            throw new StubApiError('relation_not_found');
        }

        return relation;
    }

    function storeRelation(relation: Relation): Relation {
        account.relations = upsertRecord(account.relations, relation);

        return addVersion(relation);
    }

    function updateRelation({ id }: { id: string }, changes: Partial<Relation>): Relation {
        return storeRelation({ ...getRelation(id), ...changes });
    }

    return {
        getRelation: ({ params }) => addVersion(getRelation(params.id)),
        getRelationVersions: () => ({
            versions: Object.fromEntries(account.relations.map(addVersion).map(({ id, version }) => [id, version])),
        }),
        getRelationBatch: ({ body }) => ({
            relations: account.relations.filter(({ id }) => body.relationIds.includes(id)).map(addVersion),
        }),
        createRelation: ({ body: { id, cardId, requestedCategories } }) =>
            storeRelation(buildOutgoingRequest({ id, ownCardId: cardId, requestedCategories })),
        acceptRelation: ({ params, body }) =>
            updateRelation(params, {
                status: 'active',
                acceptedAt: new Date().toISOString(),
                counterpart: { ...getRelation(params.id).counterpart, contactKey: randomUUID() },
                fields: buildRelation().fields,
                responder: null,
                counterpartOffer: null,
                ownCardId: body.cardId,
            }),
        sendCounterOffer: ({ params, body }) =>
            updateRelation(params, { responder: 'counterpart', ownCardId: body.cardId }),
        declineRelation: ({ params }) => updateRelation(params, buildClosure('declined')),
        endRelation: ({ params }) => updateRelation(params, buildClosure()),
        blockCounterpart: ({ params }) =>
            updateRelation(params, {
                ...buildClosure(),
                counterpart: { ...getRelation(params.id).counterpart, isBlocked: true },
            }),
        changeRelationCard: ({ params, body }) => updateRelation(params, { ownCardId: body.cardId }),
        updateRelationSettings: ({ params, body }) => updateRelation(params, body),
        putRating: ({ params, body }) => updateRelation(params, { ownRating: body }),
    };
}
