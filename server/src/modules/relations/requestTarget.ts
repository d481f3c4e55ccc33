import { canRequestAgain, type ApiErrorCode, type RequestTarget } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { consumeInvite } from '../invites/queries.ts';
import { getRedeemableInvite } from '../invites/service.ts';
import { lockMemberPair, type MemberPair } from '../members/service.ts';
import { isContactProhibited } from '../moderation/queries.ts';
import { findMemberIdByHandle } from '../nearby/queries.ts';
import { listRelationSides } from './queries.ts';

export interface ResolvedTarget extends MemberPair {
    inviteCreatedAt?: string;
}

/** A block gives the same `errorCode` as an unknown target, so that the sender cannot detect it. */
async function lockReachablePair(
    transaction: MemberTransaction,
    recipientId: string | null,
    errorCode: ApiErrorCode
): Promise<MemberPair> {
    const pair = await lockMemberPair(transaction, recipientId);

    if (!pair || (await isContactProhibited(transaction, pair.member, pair.counterpart))) {
        throw new ApiError(errorCode, 'The target is unknown, blocked or suspended');
    }

    return pair;
}

async function redeemInvite(transaction: MemberTransaction, typedCode: string): Promise<ResolvedTarget> {
    const invite = await getRedeemableInvite(transaction, typedCode);
    const pair = await lockReachablePair(transaction, invite.memberId, 'code_expired');

    if (!(await consumeInvite(transaction, invite))) {
        throw new ApiError('code_expired', `inviteId=${invite.id} was used or revoked concurrently`);
    }

    return { ...pair, inviteCreatedAt: invite.createdAt };
}

/** Locks the caller and the recipient that `target` names. A single-use invite is consumed with the transaction. */
export async function resolveTarget(transaction: MemberTransaction, target: RequestTarget): Promise<ResolvedTarget> {
    if ('inviteCode' in target) {
        return redeemInvite(transaction, target.inviteCode);
    }

    if ('nearbyHandle' in target) {
        const recipientId = await findMemberIdByHandle(transaction, target.nearbyHandle);

        return lockReachablePair(transaction, recipientId, 'target_not_found');
    }

    const [relation] = await listRelationSides(transaction, [target.relationId]);
    const recipientId = relation && canRequestAgain(relation) ? relation.counterpartId : null;

    return lockReachablePair(transaction, recipientId, 'target_not_found');
}
