import { SUBJECT_RETENTION_MONTHS } from '@ambocard/core';
import { sql } from 'kysely';
import { NOW } from '../../database/expressions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { SESSION_EXPIRY_THRESHOLD } from './sessionQueries.ts';

export async function deleteExpiredVerifications({ db }: Transaction): Promise<void> {
    await db.deleteFrom('verificationAttempt').where('expiresAt', '<=', NOW).execute();
    await db.deleteFrom('exchangeCode').where('expiresAt', '<=', NOW).execute();
}

export async function deleteExpiredSessions({ db }: Transaction): Promise<void> {
    await db.deleteFrom('session').where('lastUsedAt', '<=', SESSION_EXPIRY_THRESHOLD).execute();
}

/** The foreign keys cascade to the ratings, blocks and reports that outlived the account. */
export async function deleteExpiredSubjects({ db }: Transaction): Promise<void> {
    const retentionThreshold = sql<string>`now() - make_interval(months => ${SUBJECT_RETENTION_MONTHS})`;

    await db.deleteFrom('subject').where('accountDeletedAt', '<=', retentionThreshold).execute();
}
