import {
    addFullDays,
    createOffer,
    isOpenStatus,
    REQUEST_COOLDOWN_DAYS,
    REQUEST_LIFETIME_DAYS,
    sortCategories,
    type RouteBody,
} from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError, assertBelowLimit } from '../../http/apiError.ts';
import { getSelectedCard } from '../cards/cardSelection.ts';
import { meetsCriteria } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import {
    getRelationCounts,
    insertRelation,
    listPairRelations,
    markOverdueRelationsExpired,
    type RelationSide,
} from './queries.ts';
import { resolveTarget, type ResolvedTarget } from './requestTarget.ts';

/** `pairRelations` is newest first. An acceptance since the failed request, or a newer invite, lifts the wait. */
function isInCooldown(pairRelations: RelationSide[], inviteCreatedAt: string | undefined, now: Date): boolean {
    const latest = pairRelations.find((relation) => relation.role === 'requester' || relation.acceptedAt !== null);
    const failedAt = latest?.acceptedAt === null ? (latest.closedAt ?? latest.deadlineAt) : null;

    if (failedAt === null || (inviteCreatedAt !== undefined && inviteCreatedAt >= failedAt)) {
        return false;
    }

    return now < addFullDays(failedAt, REQUEST_COOLDOWN_DAYS);
}

/** Checks the pair's earlier relations, and frees the pair's entry in the unique index of open relations. */
async function claimPair(
    transaction: MemberTransaction,
    { counterpart, inviteCreatedAt }: ResolvedTarget
): Promise<void> {
    const pairRelations = await listPairRelations(transaction, counterpart.id);
    const relationId = pairRelations.find((relation) => isOpenStatus(relation.status))?.id;

    if (relationId !== undefined) {
        throw new ApiError('relation_exists', `The pair has the open relationId=${relationId}`, { relationId });
    }

    if (isInCooldown(pairRelations, inviteCreatedAt, transaction.now)) {
        throw new ApiError('request_cooldown', `The last request failed less than ${REQUEST_COOLDOWN_DAYS} days ago`);
    }

    await markOverdueRelationsExpired(
        transaction,
        pairRelations.map((relation) => relation.id)
    );
}

async function assertWithinLimits(transaction: MemberTransaction, recipientId: string): Promise<void> {
    const ownCounts = await getRelationCounts(transaction, transaction.memberId);
    const recipientCounts = await getRelationCounts(transaction, recipientId);

    assertBelowLimit('requestsPerDay', ownCounts.dailyRequestCount);
    assertBelowLimit('openRelationsPerMember', Math.max(ownCounts.openCount, recipientCounts.openCount));
}

export async function sendRequest(transaction: MemberTransaction, body: RouteBody<'createRelation'>): Promise<void> {
    const { now } = transaction;
    const target = await resolveTarget(transaction, body.target);
    const { member: requester, counterpart: recipient } = target;

    await claimPair(transaction, target);
    await assertWithinLimits(transaction, recipient.id);

    if (!body.overrideCriteria && !meetsCriteria(requester, recipient, null, now)) {
        throw new ApiError('criteria_not_met', "The recipient is below the requester's minAge or minRating");
    }

    const card = await getSelectedCard(transaction, body);
    const offer = createOffer(card, card.fields);
    const isInserted = await insertRelation(transaction, {
        id: body.id,
        purpose: card.purpose,
        requestedCategories: sortCategories([...body.requestedCategories, ...requester.requiredCategories]),
        requesterId: requester.id,
        requesterCardId: card.id,
        requesterOffer: offer,
        requesterFirstName: requester.firstName,
        requesterLegalName: requester.legalName,
        recipientId: recipient.id,
        recipientFirstName: recipient.firstName,
        createdAt: now,
        lapsesAt: addFullDays(now, REQUEST_LIFETIME_DAYS),
    });

    if (!isInserted) {
        throw new ApiError('relation_id_taken', `relationId=${body.id} exists`);
    }

    const isPushed = meetsCriteria(recipient, requester, offer, now);
    await enqueueChangeNotification(
        transaction,
        [recipient.id],
        isPushed ? { kind: 'request', relationId: body.id } : null
    );
}
