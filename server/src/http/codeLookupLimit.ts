import { LIMITS, type ApiErrorCode } from '@ambocard/core';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { Transaction } from '../database/transaction.ts';
import { ApiError, createRateLimitError } from './apiError.ts';

const UNKNOWN_CODE_ERRORS: ApiErrorCode[] = ['code_expired', 'trust_summary_unavailable'];

async function assertLookupAllowed({ db, now }: Transaction, clientKey: string): Promise<void> {
    const windowStart = subHours(now, 1);
    const oldestCountedFailure = await db
        .selectFrom('failedCodeLookup')
        .select('failedAt')
        .where('clientKey', '=', clientKey)
        .where('failedAt', '>', windowStart.toISOString())
        .orderBy('failedAt', 'desc')
        .offset(LIMITS.failedCodeLookupsPerHour - 1)
        .executeTakeFirst();

    if (oldestCountedFailure) {
        const retryAfterMs = Date.parse(oldestCountedFailure.failedAt) - windowStart.getTime();

        throw createRateLimitError('failedCodeLookupsPerHour', LIMITS.failedCodeLookupsPerHour, retryAfterMs);
    }
}

/**
 * Runs `lookup`, and counts an unknown code against `clientKey` in the database, which all server processes share.
 * That error is returned rather than thrown, because the transaction must commit to keep the count.
 */
export async function runCodeLookup<Result>(
    transaction: Transaction,
    clientKey: string,
    lookup: () => Promise<Result>
): Promise<Result | ApiError> {
    const { db } = transaction;

    // Concurrent lookups would otherwise all pass the check before any of them is counted.
    await acquireAdvisoryLock(transaction, clientKey);
    await assertLookupAllowed(transaction, clientKey);
    await sql`savepoint code_lookup`.execute(db);

    try {
        return await lookup();
    } catch (error) {
        if (!(error instanceof ApiError && UNKNOWN_CODE_ERRORS.includes(error.code))) {
            throw error;
        }

        await sql`rollback to savepoint code_lookup`.execute(db);
        await db.insertInto('failedCodeLookup').values({ clientKey }).execute();

        return error;
    }
}
