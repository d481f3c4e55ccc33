import {
    addFullDays,
    EMPTY_RATING_SUMMARY,
    getRelationDeadline,
    getRelationPurpose,
    isOpenStatus,
    REQUEST_LIFETIME_DAYS,
    type Card,
    type Relation,
} from '@ambocard/core';
import type { OutboxItem } from '../outbox/outboxItem.ts';

/** Differs from every version of the server, so the next refresh downloads the relation. */
export const LOCAL_VERSION = 'local';

/** Returns `relation` closed and without the counterpart's values. A closed relation stays as it is. */
export function closeRelation(relation: Relation, closure: Pick<Relation, 'status' | 'endedAt' | 'endedBy'>): Relation {
    if (!isOpenStatus(relation.status)) {
        return relation;
    }

    return {
        ...relation,
        ...closure,
        version: LOCAL_VERSION,
        fields: [],
        responder: null,
        counterpartOffer: null,
        ownCardId: null,
    };
}

export function expireIfOverdue(relation: Relation, now: number): Relation {
    const deadline = getRelationDeadline(relation);
    const isOverdue = deadline !== null && Date.parse(deadline) <= now;

    return isOverdue ? closeRelation(relation, { status: 'expired', endedAt: deadline, endedBy: null }) : relation;
}

/** Returns the relation that stands for a request until the server has it. */
export function createQueuedRequest(item: OutboxItem<'createRelation'>, cards: readonly Card[]): Relation {
    const { id, cardId, requestedCategories } = item.input.body;

    return {
        id,
        version: LOCAL_VERSION,
        status: 'pending',
        direction: 'outgoing',
        purpose: getRelationPurpose(cards.filter((card) => card.id === cardId)),
        counterpart: {
            firstName: null,
            legalName: null,
            contactKey: null,
            ageBand: null,
            ratingSummary: EMPTY_RATING_SUMMARY,
            meetsMinAge: true,
            isDeleted: false,
            isBlocked: false,
            ...item.recipient,
        },
        fields: [],
        termsVersion: 0,
        responder: 'counterpart',
        requestedCategories,
        counterpartOffer: null,
        ownCardId: cardId,
        ownAgreedCategories: [],
        createdAt: item.createdAt,
        lapsesAt: addFullDays(item.createdAt, REQUEST_LIFETIME_DAYS).toISOString(),
        acceptedAt: null,
        expiresAt: null,
        requesterExpiresAt: null,
        recipientExpiresAt: null,
        endedAt: null,
        endedBy: null,
        note: '',
        contactSyncEnabled: true,
        ownRating: null,
    };
}
