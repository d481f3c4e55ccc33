import { RATING_PARAMETERS, type Rating, type RatingParameter, type RatingSummary } from '@ambocard/core';
import { sql } from 'kysely';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';

/** Sign-up takes the same lock, so a new account cannot miss a rating. Lock the subject before any member. */
export async function lockSubject({ db }: Transaction, subjectId: string): Promise<void> {
    await db.selectFrom('subject').select('id').where('id', '=', subjectId).forNoKeyUpdate().execute();
}

export async function upsertRating(
    { db, memberId, now }: MemberTransaction,
    rateeSubjectId: string,
    rating: Rating
): Promise<void> {
    const values = { ...rating, updatedAt: now };

    await db
        .insertInto('rating')
        .values({ raterId: memberId, rateeSubjectId, ...values })
        .onConflict((conflict) => conflict.columns(['raterId', 'rateeSubjectId']).doUpdateSet(values))
        .execute();
}

/** Returns the number of ratings that the subject has received, and the sum of the stars per parameter. */
export function getRatingTotals(
    { db }: Transaction,
    subjectId: string
): Promise<Record<RatingParameter | 'ratingCount', number>> {
    return db
        .selectFrom('rating')
        .select(sql<number>`count(*)`.as('ratingCount'))
        .select(RATING_PARAMETERS.map((name) => sql<number>`coalesce(sum(${sql.ref(name)}), 0)`.as(name)))
        .where('rateeSubjectId', '=', subjectId)
        .executeTakeFirstOrThrow();
}

export async function updateRatingSummary(
    { db }: Transaction,
    subjectId: string,
    ratingSummary: RatingSummary
): Promise<void> {
    await db.updateTable('member').set({ ratingSummary }).where('subjectId', '=', subjectId).execute();
}
