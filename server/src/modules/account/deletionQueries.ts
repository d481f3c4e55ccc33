import type { Offer } from '@ambocard/core';
import { sql } from 'kysely';
import { anyOf } from '../../database/expressions.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';

/** An offer's categories and counts are personal data too, such as the number of children. */
const EMPTY_OFFER: Offer = { categories: [], purpose: 'personal', durationDays: null };

export async function deleteRelationsWithoutCounterpart({ db }: Transaction, relationIds: string[]): Promise<void> {
    await db
        .deleteFrom('relation')
        .where('id', '=', anyOf(relationIds))
        .where((expression) => expression('requesterId', 'is', null).or('recipientId', 'is', null))
        .execute();
}

/** The contact key stays, because the counterpart's phone finds the contact to clean by it. */
export async function anonymizeOwnRelationSides(
    { db, memberId }: MemberTransaction,
    deletedSubjectId: string
): Promise<void> {
    await db
        .updateTable('relation')
        .set({
            deletedSubjectId,
            requesterId: null,
            requesterCardId: null,
            requesterFirstName: null,
            requesterLegalName: null,
            requesterOffer: EMPTY_OFFER,
            requesterAgreedCategories: [],
        })
        .where('requesterId', '=', memberId)
        .execute();
    await db
        .updateTable('relation')
        .set({
            deletedSubjectId,
            recipientId: null,
            recipientCardId: null,
            recipientFirstName: null,
            recipientLegalName: null,
            recipientOffer: null,
            recipientAgreedCategories: [],
        })
        .where('recipientId', '=', memberId)
        .execute();
}

export async function anonymizeGivenRatings({ db, memberId }: MemberTransaction): Promise<void> {
    await db
        .updateTable('rating')
        .set({ raterId: null, updatedAt: sql`date_trunc('day', updated_at)` })
        .where('raterId', '=', memberId)
        .execute();
}

/** The foreign keys cascade to everything that the member owns. */
export async function deleteOwnMember({ db, memberId }: MemberTransaction): Promise<void> {
    await db.deleteFrom('member').where('id', '=', memberId).execute();
}

/** Starts the retention period of the subject's ratings, blocks and suspension. */
export async function markAccountDeleted({ db, now }: Transaction, subjectId: string): Promise<void> {
    await db.updateTable('subject').set({ accountDeletedAt: now }).where('id', '=', subjectId).execute();
}
