import { SESSION_LIFETIME_DAYS } from '@ambocard/core';
import { sql, type RawBuilder } from 'kysely';
import type pg from 'pg';
import { ApiError } from '../http/apiError.ts';
import { sendPreparedStatement, sendStatement } from './pipeline.ts';
import { createPool, runWithConnection } from './pool.ts';
import { getQueryBuilder } from './queryBuilder.ts';
import type { MemberTransaction, SessionTransaction, Transaction } from './transaction.ts';

interface MemberText {
    memberId: string;
    text: string;
}

/** The server's only access to its tables. An operation commits when it resolves, and rolls back when it rejects. */
export interface Database {
    runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    /** Rejects with `unauthenticated` unless a live session has `tokenHash`. */
    runSessionTransaction<Result>(
        tokenHash: Buffer,
        operation: (transaction: SessionTransaction) => Promise<Result>
    ): Promise<Result>;
    /** Evaluates `expression` in a session transaction that takes one round trip instead of three. */
    readSessionText(tokenHash: Buffer, expression: RawBuilder<string>): Promise<MemberText>;
    close(): Promise<void>;
}

interface RoleSwitchRow {
    now: string;
    sessionId?: string | null;
    memberId?: string | null;
}

const BEGIN = { text: 'begin' };
const COMMIT = { text: 'commit' };

const SWITCH_ROLE = {
    name: 'switch_role',
    text: `select now(), set_config('role', get_restricted_role(), true)`,
};

function createAuthentication(tokenHash: Buffer): pg.QueryConfig {
    return {
        name: 'authenticate_session',
        text: 'select now(), session_id as "sessionId", member_id as "memberId" from authenticate_session($1, $2)',
        values: [tokenHash, SESSION_LIFETIME_DAYS],
    };
}

function requireSession({ sessionId, memberId }: RoleSwitchRow): { sessionId: string; memberId: string } {
    if (!sessionId || !memberId) {
        throw new ApiError('unauthenticated', 'No live session has tokenHash');
    }

    return { sessionId, memberId };
}

async function beginRestrictedTransaction(client: pg.PoolClient, roleSwitch: pg.QueryConfig): Promise<RoleSwitchRow> {
    const [, { rows }] = await Promise.all([sendStatement(client, BEGIN), sendStatement(client, roleSwitch)]);

    return rows[0] as RoleSwitchRow;
}

function runRestrictedTransaction<Result>(
    pool: pg.Pool,
    roleSwitch: pg.QueryConfig,
    operation: (transaction: Transaction, row: RoleSwitchRow) => Promise<Result>
): Promise<Result> {
    return runWithConnection(pool, async (client) => {
        const row = await beginRestrictedTransaction(client, roleSwitch);
        const result = await operation({ db: getQueryBuilder(client), now: new Date(row.now) }, row);
        await sendStatement(client, COMMIT);

        return result;
    });
}

function readSessionText(pool: pg.Pool, tokenHash: Buffer, expression: RawBuilder<string>): Promise<MemberText> {
    return runWithConnection(pool, async (client) => {
        const query = sql`select ${expression} as text`.compile(getQueryBuilder(client));
        const [row, { rows }] = await Promise.all([
            beginRestrictedTransaction(client, createAuthentication(tokenHash)),
            sendPreparedStatement(client, query.sql, [...query.parameters]),
            sendStatement(client, COMMIT),
        ]);
        const { text } = rows[0] as { text: string };

        return { memberId: requireSession(row).memberId, text };
    });
}

export function createDatabase(connectionString: string): Database {
    const pool = createPool(connectionString);

    return {
        runTransaction: (operation) => runRestrictedTransaction(pool, SWITCH_ROLE, operation),
        runSessionTransaction: (tokenHash, operation) =>
            runRestrictedTransaction(pool, createAuthentication(tokenHash), (transaction, row) =>
                operation({ ...transaction, ...requireSession(row) })
            ),
        readSessionText: (tokenHash, expression) => readSessionText(pool, tokenHash, expression),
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
