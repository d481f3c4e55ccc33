import { type Criteria, findUnmetCriteria, listCategories, type Relation } from '@ambocard/core';
import type { RelationView } from '../sync/views.ts';

/** Returns whether it is the member's turn to answer a request or counter-offer, and no answer is queued. */
export function isAwaitingAnswer({ status, responder, pendingWrites }: RelationView): boolean {
    const isAnswerQueued = pendingWrites.includes('acceptRelation') || pendingWrites.includes('sendCounterOffer');

    return status === 'pending' && responder === 'self' && !isAnswerQueued;
}

/** Returns the member's criteria that the counterpart of a pending relation does not meet. */
export function findUnmetRequestCriteria(
    { counterpart, counterpartOffer }: Relation,
    criteria: Criteria
): (keyof Criteria)[] {
    return findUnmetCriteria(criteria, {
        offeredCategories: counterpartOffer && listCategories(counterpartOffer.categories),
        ratingSummary: counterpart.ratingSummary,
        meetsMinAge: counterpart.meetsMinAge,
    });
}
