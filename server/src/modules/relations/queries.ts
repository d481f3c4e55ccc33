import { OPEN_STATUSES, type RouteBody } from '@ambocard/core';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { anyOf, NOW } from '../../database/expressions.ts';
import type { RelationRole, RelationTable } from '../../database/tables/relationTables.ts';
import type { Tables } from '../../database/tables/tables.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';

const SIDE_COLUMNS = [
    'id',
    'status',
    'role',
    'responderRole',
    'termsVersion',
    'requestedCategories',
    'ownCardId',
    'ownOffer',
    'ownAgreedCategories',
    'counterpartId',
    'counterpartFirstName',
    'counterpartOffer',
    'deletedSubjectId',
    'acceptedAt',
    'deadlineAt',
    'closedAt',
] as const;

/** A relation from the caller's side, for the services' decisions. It is never sent to a client. */
export type RelationSide = Pick<Selectable<Tables['relationSide']>, (typeof SIDE_COLUMNS)[number]>;
export type RelationUpdate = Updateable<RelationTable>;

export function listRelationSides({ db, memberId }: MemberTransaction, relationIds: string[]): Promise<RelationSide[]> {
    return db
        .selectFrom('relationSide')
        .select(SIDE_COLUMNS)
        .where('memberId', '=', memberId)
        .where('id', '=', anyOf(relationIds))
        .execute();
}

/** Returns the relations between the caller and one member, newest first. */
export function listPairRelations({ db, memberId }: MemberTransaction, counterpartId: string): Promise<RelationSide[]> {
    return db
        .selectFrom('relationSide')
        .select(SIDE_COLUMNS)
        .where('memberId', '=', memberId)
        .where('counterpartId', '=', counterpartId)
        .orderBy('createdAt', 'desc')
        .execute();
}

/** Locks those of `relationIds` that belong to the caller, and returns them as they are under the lock. */
export async function lockRelations(transaction: MemberTransaction, relationIds: string[]): Promise<RelationSide[]> {
    await transaction.db
        .selectFrom('relation')
        .select('id')
        .where('id', '=', anyOf(relationIds))
        .where(sql<boolean>`${transaction.memberId} in (requester_id, recipient_id)`)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();

    return listRelationSides(transaction, relationIds);
}

/** Returns the caller's relations that are stored as open, overdue ones included, or those with one of `cardIds`. */
export async function listStoredOpenRelationIds(
    { db, memberId }: MemberTransaction,
    cardIds?: string[]
): Promise<string[]> {
    const query = db
        .selectFrom('relationSide')
        .select('id')
        .where('memberId', '=', memberId)
        .where('storedStatus', '=', anyOf(OPEN_STATUSES));
    const relations = await (cardIds ? query.where('ownCardId', '=', anyOf(cardIds)) : query).execute();

    return relations.map((relation) => relation.id);
}

/** Returns false when the ID is taken. */
export async function insertRelation({ db }: Transaction, relation: Insertable<RelationTable>): Promise<boolean> {
    const result = await db
        .insertInto('relation')
        .values(relation)
        .onConflict((conflict) => conflict.column('id').doNothing())
        .executeTakeFirst();

    return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateRelation({ db }: Transaction, relationId: string, update: RelationUpdate): Promise<void> {
    await db.updateTable('relation').set(update).where('id', '=', relationId).execute();
}

export async function markRelationsClosed(
    { db, memberId, now }: MemberTransaction,
    relationIds: string[],
    storedStatus: 'declined' | 'ended'
): Promise<void> {
    const closedBy = sql<RelationRole>`case when requester_id = ${memberId} then 'requester' else 'recipient' end`;

    await db
        .updateTable('relation')
        .set({ storedStatus, closedAt: now, closedBy })
        .where('id', '=', anyOf(relationIds))
        .execute();
}

/** Stores an expiry that has happened. The unique index on open pairs reads stored_status, as it cannot use now(). */
export async function markOverdueRelationsExpired({ db }: Transaction, relationIds: string[]): Promise<void> {
    await db
        .updateTable('relation')
        .set({ storedStatus: 'expired' })
        .where('id', '=', anyOf(relationIds))
        .where('storedStatus', '=', anyOf(OPEN_STATUSES))
        .where('deadlineAt', '<=', NOW)
        .execute();
}

export function getRelationCounts(
    { db }: Transaction,
    memberId: string
): Promise<{ openCount: number; dailyRequestCount: number }> {
    return db
        .selectFrom('relationSide')
        .select([
            sql<number>`count(*) filter (where status = any(${OPEN_STATUSES}))`.as('openCount'),
            sql<number>`count(*) filter (where role = 'requester' and created_at > now() - interval '24 hours')`.as(
                'dailyRequestCount'
            ),
        ])
        .where('memberId', '=', memberId)
        .executeTakeFirstOrThrow();
}

export async function upsertRelationSettings(
    { db, memberId }: MemberTransaction,
    relationId: string,
    settings: RouteBody<'updateRelationSettings'>
): Promise<void> {
    await db
        .insertInto('relationSetting')
        .values({ memberId, relationId, ...settings })
        .onConflict((conflict) => conflict.columns(['memberId', 'relationId']).doUpdateSet({ memberId, ...settings }))
        .execute();
}
