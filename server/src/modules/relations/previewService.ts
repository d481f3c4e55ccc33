import { canRequestAgain, type ApiErrorCode, type RecipientPreview } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { getRedeemableInvite } from '../invites/service.ts';
import { findMember } from '../members/queries.ts';
import { createRecipientPreview, getOwnMember } from '../members/service.ts';
import { isContactProhibited } from '../moderation/queries.ts';
import { getRelationSide } from './service.ts';

/** A block gives the same `errorCode` as an unknown target, as it does for the request itself. */
async function previewRecipient(
    transaction: MemberTransaction,
    recipientId: string | null,
    errorCode: ApiErrorCode
): Promise<RecipientPreview> {
    const member = await getOwnMember(transaction);
    const counterpart = recipientId === null ? undefined : await findMember(transaction, recipientId);

    if (!counterpart || (await isContactProhibited(transaction, member, counterpart))) {
        throw new ApiError(errorCode, 'The target is unknown, blocked or suspended');
    }

    return createRecipientPreview({ member, counterpart }, transaction.now);
}

export async function previewInvite(transaction: MemberTransaction, typedCode: string): Promise<RecipientPreview> {
    const invite = await getRedeemableInvite(transaction, typedCode);

    return previewRecipient(transaction, invite.memberId, 'code_expired');
}

/** The first name is the one stored with the relation, so that a later name change does not leak. */
export async function previewCounterpart(
    transaction: MemberTransaction,
    relationId: string
): Promise<RecipientPreview> {
    const relation = await getRelationSide(transaction, relationId);
    const recipientId = canRequestAgain(relation) ? relation.counterpartId : null;
    const preview = await previewRecipient(transaction, recipientId, 'target_not_found');

    return { ...preview, firstName: relation.counterpartFirstName };
}
