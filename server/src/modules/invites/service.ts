import { randomBytes } from 'node:crypto';
import {
    buildCodeUrl,
    calculateInviteExpiry,
    generateCode,
    parseCode,
    type Invite,
    type RouteBody,
} from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError, assertBelowLimit, createInputError } from '../../http/apiError.ts';
import { lockOwnMember } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import {
    findLiveInvite,
    findOwnInvite,
    insertInvite,
    listOwnLiveInvites,
    markInviteRevoked,
    type InviteRow,
} from './queries.ts';

function createInviteResponse({ code, kind, createdAt, expiresAt }: InviteRow, publicUrl: string): Invite {
    return { code, kind, url: buildCodeUrl('invite', publicUrl, code), createdAt, expiresAt };
}

export async function createInvite(
    transaction: MemberTransaction,
    inviteId: string,
    body: RouteBody<'createInvite'>
): Promise<void> {
    const expiresAt = calculateInviteExpiry(body.kind, transaction.now, body.expiresAt);

    if (expiresAt === null) {
        throw createInputError([{ path: 'expiresAt', message: 'invite_expiry_invalid' }]);
    }

    await lockOwnMember(transaction);

    const liveInvites = await listOwnLiveInvites(transaction);
    assertBelowLimit('liveInvitesPerMember', liveInvites.length);

    await insertInvite(transaction, {
        id: inviteId,
        code: generateCode('invite', randomBytes),
        kind: body.kind,
        expiresAt,
    });
}

export async function getInvite(transaction: MemberTransaction, inviteId: string, publicUrl: string): Promise<Invite> {
    const invite = await findOwnInvite(transaction, inviteId);

    if (!invite) {
        throw new ApiError('code_expired', `inviteId=${inviteId} has been deleted`);
    }

    return createInviteResponse(invite, publicUrl);
}

export async function listInvites(transaction: MemberTransaction, publicUrl: string): Promise<Invite[]> {
    const invites = await listOwnLiveInvites(transaction);

    return invites.map((invite) => createInviteResponse(invite, publicUrl));
}

/** Returns another member's live invite, by its code as typed or pasted. */
export async function getRedeemableInvite(transaction: MemberTransaction, typedCode: string): Promise<InviteRow> {
    const code = parseCode('invite', typedCode);
    const invite = code === null ? undefined : await findLiveInvite(transaction, code);

    if (!invite) {
        throw new ApiError('code_expired', 'No live invite has the code');
    }

    if (invite.memberId === transaction.memberId) {
        throw new ApiError('own_invite', `inviteId=${invite.id} belongs to the caller`);
    }

    return invite;
}

export async function revokeInvite(transaction: MemberTransaction, typedCode: string): Promise<void> {
    const code = parseCode('invite', typedCode);

    if (code === null || !(await markInviteRevoked(transaction, code))) {
        throw new ApiError('code_expired', 'The member has no invite with the code');
    }

    await enqueueChangeNotification(transaction);
}
