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

/** Returns whether a request is delivered silently. A counter-offer never is, as it answers the member's own request. */
export function isBelowCriteria(request: RelationView, criteria: Criteria): boolean {
    return (
        request.direction === 'incoming' &&
        isAwaitingAnswer(request) &&
        findUnmetRequestCriteria(request, criteria).length > 0
    );
}

/** Returns whether the counterpart is unknown, because the request was made offline from a code and is still queued. */
export function isCounterpartUnknown({ counterpart }: Relation): boolean {
    return counterpart.ageBand === null && !counterpart.isDeleted;
}

type RequestStage = 'received' | 'counterOfferReceived' | 'accepted' | 'queued' | 'sent' | 'counterOfferSent';

/** Returns the step that a pending relation has reached, counting an answer that is still in the outbox. */
export function getRequestStage(request: RelationView): RequestStage {
    const isIncoming = request.direction === 'incoming';

    if (isCounterpartUnknown(request)) {
        return 'queued';
    }

    if (isAwaitingAnswer(request)) {
        return isIncoming ? 'received' : 'counterOfferReceived';
    }

    if (request.pendingWrites.includes('acceptRelation')) {
        return 'accepted';
    }

    return isIncoming ? 'counterOfferSent' : 'sent';
}
