import type { InviteKind } from '@ambocard/core';
import { sql, type Selectable } from 'kysely';
import type { Tables } from '../../database/tables/tables.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';

export type InviteRow = Selectable<Tables['invite']>;

const IS_LIVE = sql<boolean>`not is_used and not is_revoked and expires_at > now()`;

export async function insertInvite(
    { db, memberId, now }: MemberTransaction,
    invite: { id: string; code: string; kind: InviteKind; expiresAt: Date }
): Promise<void> {
    await db
        .insertInto('invite')
        .values({ ...invite, memberId, createdAt: now })
        .execute();
}

export function findOwnInvite({ db, memberId }: MemberTransaction, inviteId: string): Promise<InviteRow | undefined> {
    return db
        .selectFrom('invite')
        .selectAll()
        .where('id', '=', inviteId)
        .where('memberId', '=', memberId)
        .executeTakeFirst();
}

export function listOwnLiveInvites({ db, memberId }: MemberTransaction): Promise<InviteRow[]> {
    return db
        .selectFrom('invite')
        .selectAll()
        .where('memberId', '=', memberId)
        .where(IS_LIVE)
        .orderBy('createdAt', 'desc')
        .execute();
}

export function findLiveInvite({ db }: Transaction, code: string): Promise<InviteRow | undefined> {
    return db.selectFrom('invite').selectAll().where('code', '=', code).where(IS_LIVE).executeTakeFirst();
}

/** Returns false when the invite is no longer live. One conditional update lets a single-use code succeed once. */
export async function consumeInvite({ db }: Transaction, invite: InviteRow): Promise<boolean> {
    const result = await db
        .updateTable('invite')
        .set({ isUsed: invite.kind !== 'reusable' })
        .where('id', '=', invite.id)
        .where(IS_LIVE)
        .executeTakeFirst();

    return result.numUpdatedRows === 1n;
}

/** Returns false when the caller has no invite with `code`. */
export async function markInviteRevoked({ db, memberId }: MemberTransaction, code: string): Promise<boolean> {
    const result = await db
        .updateTable('invite')
        .set({ isRevoked: true })
        .where('code', '=', code)
        .where('memberId', '=', memberId)
        .executeTakeFirst();

    return result.numUpdatedRows === 1n;
}
