import { IDEMPOTENCY_KEY_RETENTION_DAYS, SUBJECT_RETENTION_MONTHS } from '@ambocard/core';
import { sql } from 'kysely';
import { NOW } from '../../database/expressions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { SESSION_EXPIRY_THRESHOLD } from '../identity/sessionQueries.ts';

export async function deleteExpiredPings({ db }: Transaction): Promise<void> {
    await db.deleteFrom('nearbyPing').where('visibleUntil', '<=', NOW).execute();
}

/** The limit on failed lookups counts the last hour. */
export async function deleteExpiredCodeLookups({ db }: Transaction): Promise<void> {
    await sql`delete from failed_code_lookup where failed_at <= now() - interval '1 hour'`.execute(db);
}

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

export async function deleteExpiredInvites({ db }: Transaction): Promise<void> {
    await db.deleteFrom('invite').where('expiresAt', '<=', NOW).execute();
}

export async function deleteExpiredTrustShares({ db }: Transaction): Promise<void> {
    await db.deleteFrom('trustShare').where('expiresAt', '<=', NOW).execute();
}

/** Every write stores a key. The row limit keeps a backlog after an outage within the statement timeout. */
export async function deleteExpiredIdempotencyKeys({ db }: Transaction): Promise<void> {
    await sql`
        delete from idempotency_key where ctid = any(array(
            select ctid from idempotency_key
            where created_at <= now() - make_interval(days => ${IDEMPOTENCY_KEY_RETENTION_DAYS})
            limit 500000
        ))
    `.execute(db);
}
