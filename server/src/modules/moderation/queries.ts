import type { Block } from '@ambocard/core';
import { sql } from 'kysely';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import type { MemberRow } from '../members/queries.ts';

/** Returns whether either member blocks the other or is suspended. */
export async function isContactProhibited({ db }: Transaction, first: MemberRow, second: MemberRow): Promise<boolean> {
    const { rows } = await sql`
        select id from block where blocker_id = ${first.id} and blocked_subject_id = ${second.subjectId}
        union all
        select id from block where blocker_id = ${second.id} and blocked_subject_id = ${first.subjectId}
        union all
        select id from subject where id in (${first.subjectId}, ${second.subjectId}) and suspended_at is not null
    `.execute(db);

    return rows.length > 0;
}

export async function insertBlock(
    { db, memberId }: MemberTransaction,
    blockedSubjectId: string,
    relationId: string
): Promise<void> {
    await db
        .insertInto('block')
        .values({ blockerId: memberId, blockedSubjectId, relationId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** The names come from the closed relation, so the list shows no more than that relation does. */
export async function listOwnBlocks({ db, memberId }: MemberTransaction): Promise<Block[]> {
    const rows = await db
        .selectFrom('block')
        .innerJoin('relationSide as side', 'side.id', 'block.relationId')
        .select([
            'block.id',
            'block.createdAt',
            'counterpartId',
            'counterpartFirstName as firstName',
            'counterpartLegalName as legalName',
        ])
        .where('block.blockerId', '=', memberId)
        .where('side.memberId', '=', memberId)
        .orderBy('block.createdAt', 'desc')
        .execute();

    return rows.map(({ id, createdAt, counterpartId, firstName, legalName }) => ({
        id,
        createdAt,
        counterpart: { firstName, legalName, isDeleted: counterpartId === null },
    }));
}

/** Returns false when the caller has no block with `blockId`. */
export async function deleteOwnBlock({ db, memberId }: MemberTransaction, blockId: string): Promise<boolean> {
    const result = await db
        .deleteFrom('block')
        .where('id', '=', blockId)
        .where('blockerId', '=', memberId)
        .executeTakeFirst();

    return result.numDeletedRows === 1n;
}

export async function countDailyReports({ db, memberId }: MemberTransaction): Promise<number> {
    const { reportCount } = await db
        .selectFrom('report')
        .select(sql<number>`count(*)`.as('reportCount'))
        .where('reporterId', '=', memberId)
        .where(sql<boolean>`created_at > now() - interval '24 hours'`)
        .executeTakeFirstOrThrow();

    return reportCount;
}

export async function insertReport(
    { db, memberId }: MemberTransaction,
    reportedSubjectId: string,
    reason: string
): Promise<void> {
    await db.insertInto('report').values({ reporterId: memberId, reportedSubjectId, reason }).execute();
}
