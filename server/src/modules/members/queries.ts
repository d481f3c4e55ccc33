import type { Criteria } from '@ambocard/core';
import type { Selectable } from 'kysely';
import { anyOf } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables/tables.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';

export type MemberRow = Selectable<Tables['member']>;

export function findMember({ db }: Transaction, memberId: string): Promise<MemberRow | undefined> {
    return db.selectFrom('member').selectAll().where('id', '=', memberId).executeTakeFirst();
}

/**
 * A member's row lock guards their fields, cards, criteria and count limits. To rule out deadlocks, a transaction
 * locks members first and relations second, each in ID order.
 */
export function lockMembers({ db }: Transaction, memberIds: string[]): Promise<MemberRow[]> {
    return db
        .selectFrom('member')
        .selectAll()
        .where('id', '=', anyOf(memberIds))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
}

export async function updateCriteria({ db, memberId }: MemberTransaction, criteria: Criteria): Promise<void> {
    await db.updateTable('member').set(criteria).where('id', '=', memberId).execute();
}

/** Returns the subject's current account, or null when they have none. */
export async function findMemberIdBySubject({ db }: Transaction, subjectId: string): Promise<string | null> {
    const member = await db.selectFrom('member').select('id').where('subjectId', '=', subjectId).executeTakeFirst();

    return member?.id ?? null;
}
