import { sql, type Selectable } from 'kysely';
import type { Tables } from '../../database/tables/tables.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import type { MemberRow } from '../members/queries.ts';

export type TrustShareRow = Selectable<Tables['trustShare']>;

type TrustSummaryRow = Pick<TrustShareRow, 'recipientLabel' | 'createdAt' | 'expiresAt'> &
    Pick<MemberRow, 'firstName' | 'country' | 'birthDate' | 'ratingSummary'>;

const IS_LIVE = sql<boolean>`not is_revoked and expires_at > now()`;

/** Returns false when the code is taken. */
export async function insertTrustShare(
    { db, memberId, now }: MemberTransaction,
    trustShare: { id: string; code: string; recipientLabel: string | null; expiresAt: Date }
): Promise<boolean> {
    const result = await db
        .insertInto('trustShare')
        .values({ ...trustShare, memberId, createdAt: now })
        .onConflict((conflict) => conflict.column('code').doNothing())
        .executeTakeFirst();

    return result.numInsertedOrUpdatedRows === 1n;
}

export function findOwnTrustShare(
    { db, memberId }: MemberTransaction,
    trustShareId: string
): Promise<TrustShareRow | undefined> {
    return db
        .selectFrom('trustShare')
        .selectAll()
        .where('id', '=', trustShareId)
        .where('memberId', '=', memberId)
        .executeTakeFirst();
}

export function listOwnLiveTrustShares({ db, memberId }: MemberTransaction): Promise<TrustShareRow[]> {
    return db
        .selectFrom('trustShare')
        .selectAll()
        .where('memberId', '=', memberId)
        .where(IS_LIVE)
        .orderBy('createdAt', 'desc')
        .execute();
}

/** A suspension revokes the member's shares. The join on subject also covers a share that was created during it. */
export function findLiveTrustSummary({ db }: Transaction, code: string): Promise<TrustSummaryRow | undefined> {
    return db
        .selectFrom('trustShare')
        .innerJoin('member', 'member.id', 'trustShare.memberId')
        .innerJoin('subject', 'subject.id', 'member.subjectId')
        .select(['firstName', 'country', 'birthDate', 'ratingSummary'])
        .select(['recipientLabel', 'trustShare.createdAt', 'expiresAt'])
        .where('code', '=', code)
        .where(IS_LIVE)
        .where('suspendedAt', 'is', null)
        .executeTakeFirst();
}

/** Returns false when the caller has no trust share with `trustShareId`. */
export async function markTrustShareRevoked(
    { db, memberId }: MemberTransaction,
    trustShareId: string
): Promise<boolean> {
    const result = await db
        .updateTable('trustShare')
        .set({ isRevoked: true })
        .where('id', '=', trustShareId)
        .where('memberId', '=', memberId)
        .executeTakeFirst();

    return result.numUpdatedRows === 1n;
}
