import { SESSION_LIFETIME_DAYS } from '@ambocard/core';
import { sql } from 'kysely';
import type pg from 'pg';
import { ApiError } from '../http/apiError.ts';
import { sendStatement } from './pipeline.ts';
import { createPool } from './pool.ts';
import { getQueryBuilder } from './queryBuilder.ts';
import type { MemberTransaction, SessionTransaction, Transaction } from './transaction.ts';

/** The server's only access to its tables. An operation commits when it resolves, and rolls back when it rejects. */
export interface Database {
    runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    /** Rejects with `unauthenticated` unless a live session has `tokenHash`. */
    runSessionTransaction<Result>(
        tokenHash: Buffer,
        operation: (transaction: SessionTransaction) => Promise<Result>
    ): Promise<Result>;
    close(): Promise<void>;
}

interface RoleSwitchRow {
    now: string;
    sessionId?: string | null;
    memberId?: string | null;
}

const BEGIN = { text: 'begin' };

const SWITCH_ROLE = {
    name: 'switch_role',
    text: `select now(), set_config('role', get_restricted_role(), true)`,
};

const AUTHENTICATE_SESSION = {
    name: 'authenticate_session',
    text: 'select now(), session_id as "sessionId", member_id as "memberId" from authenticate_session($1, $2)',
};

async function runRestrictedTransaction<Result>(
    pool: pg.Pool,
    roleSwitch: pg.QueryConfig,
    operation: (transaction: Transaction, row: RoleSwitchRow) => Promise<Result>
): Promise<Result> {
    const client = await pool.connect().catch((error: Error) => {
        throw new ApiError('service_unavailable', `No database connection: ${error.message}`);
    });

    try {
        const [, { rows }] = await Promise.all([sendStatement(client, BEGIN), sendStatement(client, roleSwitch)]);
        const row = rows[0] as RoleSwitchRow;
        const result = await operation({ db: getQueryBuilder(client), now: new Date(row.now) }, row);
        await client.query('commit');
        client.release();

        return result;
    } catch (error) {
        // Releasing with an error destroys a connection that could not roll back.
        await client.query('rollback').then(
            () => client.release(),
            (rollbackError: Error) => client.release(rollbackError)
        );
        throw error;
    }
}

export function createDatabase(connectionString: string): Database {
    const pool = createPool(connectionString);

    return {
        runTransaction: (operation) => runRestrictedTransaction(pool, SWITCH_ROLE, operation),
        runSessionTransaction(tokenHash, operation) {
            const roleSwitch = { ...AUTHENTICATE_SESSION, values: [tokenHash, SESSION_LIFETIME_DAYS] };

            return runRestrictedTransaction(pool, roleSwitch, (transaction, { sessionId, memberId }) => {
                if (!sessionId || !memberId) {
                    throw new ApiError('unauthenticated', 'No live session has tokenHash');
                }

                return operation({ ...transaction, sessionId, memberId });
            });
        },
        close: () => pool.end(),
    };
}

/** Continues a transaction as `memberId`. Sign-up needs it, because a new member has no session yet. */
export async function assumeMember(transaction: Transaction, memberId: string): Promise<MemberTransaction> {
    await sql`select set_config('ambocard.member_id', ${memberId}, true)`.execute(transaction.db);

    return { ...transaction, memberId };
}

export async function assertRowSecurityActive({ db }: Transaction): Promise<void> {
    const { rows } = await sql<{ isActive: boolean }>`select row_security_active('profile_field') as is_active`.execute(
        db
    );

    if (!rows[0]?.isActive) {
        throw new Error('Row-level security is not active on profile_field for the restricted role');
    }
}
