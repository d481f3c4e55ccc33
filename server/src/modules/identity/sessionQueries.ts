import { SESSION_LIFETIME_DAYS, type Session } from '@ambocard/core';
import { sql } from 'kysely';
import { anyOf } from '../../database/expressions.ts';
import type { Transaction } from '../../database/transaction.ts';

/** A session that was last used at or before this time has expired. */
export const SESSION_EXPIRY_THRESHOLD = sql<string>`now() - make_interval(days => ${SESSION_LIFETIME_DAYS})`;

export async function insertSession(
    { db }: Transaction,
    session: { memberId: string; tokenHash: Buffer; deviceName: string }
): Promise<void> {
    await db.insertInto('session').values(session).execute();
}

/** Returns the newest session first. */
export function listLiveSessions({ db }: Transaction, memberId: string): Promise<Omit<Session, 'isCurrent'>[]> {
    return db
        .selectFrom('session')
        .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
        .where('memberId', '=', memberId)
        .where('lastUsedAt', '>', SESSION_EXPIRY_THRESHOLD)
        .orderBy('createdAt', 'desc')
        .execute();
}

/** Deletes those of `sessionIds` that belong to the member, and returns their count. */
export async function deleteSessions({ db }: Transaction, memberId: string, sessionIds: string[]): Promise<number> {
    const result = await db
        .deleteFrom('session')
        .where('memberId', '=', memberId)
        .where('id', '=', anyOf(sessionIds))
        .executeTakeFirst();

    return Number(result.numDeletedRows);
}
