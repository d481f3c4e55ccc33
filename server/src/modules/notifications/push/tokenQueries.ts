import type { Language } from '@ambocard/core';
import { sql } from 'kysely';
import { anyOf } from '../../../database/expressions.ts';
import type { SessionTransaction, Transaction } from '../../../database/transaction.ts';

/** Deletes the session's previous token, and the registration of `token` by any other session. */
export async function deleteConflictingTokens(
    { db, sessionId }: SessionTransaction,
    token: string | null
): Promise<void> {
    await sql`
        delete from push_token
        where (session_id = ${sessionId} and token is distinct from ${token})
            or (token = ${token} and session_id <> ${sessionId})
    `.execute(db);
}

export async function upsertOwnToken(
    { db, sessionId }: SessionTransaction,
    token: string,
    language: Language
): Promise<void> {
    await db
        .insertInto('pushToken')
        .values({ sessionId, token, language })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, language }))
        .execute();
}

export async function listMemberTokenIds({ db }: Transaction, memberIds: string[]): Promise<string[]> {
    const rows = await db
        .selectFrom('pushToken')
        .innerJoin('session', 'session.id', 'pushToken.sessionId')
        .select('pushToken.id')
        .where('session.memberId', '=', anyOf(memberIds))
        .execute();

    return rows.map((row) => row.id);
}

export function listTokens(
    { db }: Transaction,
    pushTokenIds: string[]
): Promise<{ id: string; token: string; language: Language }[]> {
    return db
        .selectFrom('pushToken')
        .select(['id', 'token', 'language'])
        .where('id', '=', anyOf(pushTokenIds))
        .execute();
}

export async function deleteTokens({ db }: Transaction, pushTokenIds: string[]): Promise<void> {
    await db.deleteFrom('pushToken').where('id', '=', anyOf(pushTokenIds)).execute();
}

/** Locks in ID order, so that two jobs with overlapping audiences cannot deadlock. */
export async function markRefreshesPending({ db }: Transaction, pushTokenIds: string[]): Promise<void> {
    await sql`
        update push_token set is_refresh_pending = true
        where id in (
            select id from push_token where id = any(${pushTokenIds}) and not is_refresh_pending order by id for update
        )
    `.execute(db);
}

/** Marks as sent, and returns, the tokens with a pending refresh and no background message since `sentBefore`. */
export async function claimDueRefreshes({ db }: Transaction, sentBefore: Date): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        update push_token set is_refresh_pending = false, refresh_sent_at = now()
        where id in (
            select id from push_token
            where is_refresh_pending and (refresh_sent_at is null or refresh_sent_at <= ${sentBefore})
            for update skip locked
        )
        returning id
    `.execute(db);

    return rows.map((row) => row.id);
}
