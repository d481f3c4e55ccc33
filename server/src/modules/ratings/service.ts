import { getRatingAvailability, summarizeRatings, type Rating } from '@ambocard/core';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { findMemberIdBySubject } from '../members/queries.ts';
import { lockMemberPair, lockOwnMember } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import type { RelationSide } from '../relations/queries.ts';
import { getCounterpartSubjectId, getRelationSide } from '../relations/service.ts';
import { getRatingTotals, lockSubject, updateRatingSummary, upsertRating } from './queries.ts';

function assertRatingOpen(relation: RelationSide, now: Date): void {
    const endedAt = relation.status === 'expired' ? relation.deadlineAt : relation.closedAt;
    const { status } = getRatingAvailability({ acceptedAt: relation.acceptedAt, endedAt }, now);

    if (status !== 'open') {
        throw new ApiError('rating_not_open', `relationId=${relation.id} has ratingAvailability=${status}`);
    }
}

/** Recounts the subject's ratings into their account, if they have one. The caller holds the subject's row lock. */
export async function refreshRatingSummary(transaction: Transaction, subjectId: string): Promise<void> {
    const { ratingCount, ...starSums } = await getRatingTotals(transaction, subjectId);

    await updateRatingSummary(transaction, subjectId, summarizeRatings(ratingCount, starSums));
}

export async function saveRating(transaction: MemberTransaction, relationId: string, rating: Rating): Promise<void> {
    const relation = await getRelationSide(transaction, relationId);
    assertRatingOpen(relation, transaction.now);

    const subjectId = await getCounterpartSubjectId(transaction, relation);
    await lockSubject(transaction, subjectId);

    // The rater's lock keeps a concurrent account deletion from leaving this rating out of its anonymization.
    const rateeId = await findMemberIdBySubject(transaction, subjectId);
    await (rateeId === null ? lockOwnMember(transaction) : lockMemberPair(transaction, rateeId));

    await upsertRating(transaction, subjectId, rating);
    await refreshRatingSummary(transaction, subjectId);

    // Only the rater's own devices are notified: the time of an event would tell the ratee who rated them.
    await enqueueChangeNotification(transaction);
}
