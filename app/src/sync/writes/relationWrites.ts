import type { Card, Relation } from '@ambocard/core';
import { getEndRelationIds, getRecordId, type OutboxItem } from '../outbox/outboxItem.ts';
import { closeRelation, createQueuedRequest } from './localRelations.ts';

/** Returns the relations that `item` changes. A block covers every relation with the same counterpart. */
export function listAffectedRelations(relations: ReadonlyMap<string, Relation>, item: OutboxItem): Relation[] {
    const contactKey = relations.get(getRecordId(item))?.counterpart.contactKey;

    if (item.routeName === 'blockCounterpart' && contactKey) {
        return [...relations.values()].filter((relation) => relation.counterpart.contactKey === contactKey);
    }

    return [...new Set([getRecordId(item), ...getEndRelationIds(item)])].flatMap((id) => relations.get(id) ?? []);
}

function applyRelationWrite(relation: Relation, item: OutboxItem): Relation {
    const ownEnd = { status: 'ended', endedAt: item.createdAt, endedBy: 'self' } as const;

    if (getEndRelationIds(item).includes(relation.id)) {
        return closeRelation(relation, ownEnd);
    }

    switch (item.routeName) {
        case 'endRelation':
            return closeRelation(relation, ownEnd);
        case 'declineRelation':
            return closeRelation(relation, { ...ownEnd, status: 'declined' });
        case 'blockCounterpart':
            return { ...closeRelation(relation, ownEnd), counterpart: { ...relation.counterpart, isBlocked: true } };
        // Only the server can activate a relation and supply the counterpart's fields.
        case 'acceptRelation':
        case 'sendCounterOffer':
        case 'changeRelationCard':
            return relation.endedAt === null ? { ...relation, ownCardId: item.input.body.cardId } : relation;
        case 'updateRelationSettings':
            return {
                ...relation,
                note: item.input.body.note ?? relation.note,
                contactSyncEnabled: item.input.body.contactSyncEnabled ?? relation.contactSyncEnabled,
            };
        case 'putRating':
            return { ...relation, ownRating: item.input.body };
        default:
            return relation;
    }
}

/** Returns `relations` as they are expected to be after `items`. `cards` are the member's own. */
export function applyRelationWrites(
    relations: ReadonlyMap<string, Relation>,
    items: readonly OutboxItem[],
    cards: readonly Card[]
): Map<string, Relation> {
    const result = new Map(relations);

    for (const item of items) {
        if (item.routeName === 'createRelation' && !result.has(item.input.body.id)) {
            result.set(item.input.body.id, createQueuedRequest(item, cards));
        }

        for (const relation of listAffectedRelations(result, item)) {
            result.set(relation.id, applyRelationWrite(relation, item));
        }
    }

    return result;
}
