import { isOpenStatus, type Relation, type RouteBody } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { findMember } from '../members/queries.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import {
    listRelationSides,
    listStoredOpenRelationIds,
    lockRelations,
    markOverdueRelationsExpired,
    markRelationsClosed,
    upsertRelationSettings,
    type RelationSide,
} from './queries.ts';
import { listRelationViews } from './viewQueries.ts';

function requireRelation<Row>([row]: Row[], relationId: string): Row {
    if (!row) {
        throw new ApiError('relation_not_found', `The member has no relation with relationId=${relationId}`);
    }

    return row;
}

export async function getRelation(transaction: MemberTransaction, relationId: string): Promise<Relation> {
    return requireRelation(await listRelationViews(transaction, [relationId]), relationId);
}

export async function getRelationSide(transaction: MemberTransaction, relationId: string): Promise<RelationSide> {
    return requireRelation(await listRelationSides(transaction, [relationId]), relationId);
}

export async function lockRelation(transaction: MemberTransaction, relationId: string): Promise<RelationSide> {
    return requireRelation(await lockRelations(transaction, [relationId]), relationId);
}

/** Returns the subject to which a rating, block or report applies, also after the counterpart's account deletion. */
export async function getCounterpartSubjectId(transaction: MemberTransaction, relation: RelationSide): Promise<string> {
    const counterpart =
        relation.counterpartId === null ? undefined : await findMember(transaction, relation.counterpartId);
    const subjectId = counterpart?.subjectId ?? relation.deletedSubjectId;

    if (subjectId === null) {
        throw new ApiError('target_not_found', `The counterpart of relationId=${relation.id} is no longer stored`);
    }

    return subjectId;
}

export function listCounterpartIds(relations: RelationSide[]): string[] {
    return relations.flatMap((relation) => relation.counterpartId ?? []);
}

/** Locks all of the caller's open relations, or those that use one of `cardIds`. Lock the member first. */
export async function lockOpenRelations(transaction: MemberTransaction, cardIds?: string[]): Promise<RelationSide[]> {
    const relationIds = await listStoredOpenRelationIds(transaction, cardIds);
    const relations = await lockRelations(transaction, relationIds);
    const overdueRelations = relations.filter((relation) => relation.status === 'expired');

    // The caller treats these as closed. A transaction that began before the deadline must not accept or extend one.
    if (overdueRelations.length > 0) {
        await markOverdueRelationsExpired(transaction, relationIds);
        await enqueueChangeNotification(transaction, listCounterpartIds(overdueRelations));
    }

    return relations.filter((relation) => isOpenStatus(relation.status));
}

/** Closes those of the locked `relations` that are still open. A terminal status never changes. */
export async function closeRelations(
    transaction: MemberTransaction,
    relations: RelationSide[],
    status: 'declined' | 'ended'
): Promise<void> {
    const openRelations = relations.filter((relation) => isOpenStatus(relation.status));
    const relationIds = openRelations.map((relation) => relation.id);

    if (relationIds.length > 0) {
        await markRelationsClosed(transaction, relationIds, status);
        await enqueueChangeNotification(transaction, listCounterpartIds(openRelations));
    }
}

export async function endRelation(transaction: MemberTransaction, relationId: string): Promise<void> {
    await closeRelations(transaction, [await lockRelation(transaction, relationId)], 'ended');
}

/** Lock the member first, so that no request can arrive before the commit. */
export async function endAllRelations(transaction: MemberTransaction): Promise<void> {
    await closeRelations(transaction, await lockOpenRelations(transaction), 'ended');
}

export async function saveRelationSettings(
    transaction: MemberTransaction,
    relationId: string,
    settings: RouteBody<'updateRelationSettings'>
): Promise<void> {
    const relation = await getRelationSide(transaction, relationId);

    await upsertRelationSettings(transaction, relation.id, settings);
    await enqueueChangeNotification(transaction);
}
