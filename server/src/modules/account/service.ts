import { exportedRelationSchema, type AccountExport } from '@ambocard/core';
import { assumeMember } from '../../database/database.ts';
import type { MemberTransaction, SessionTransaction, Transaction } from '../../database/transaction.ts';
import { listSessions } from '../identity/sessionService.ts';
import { findMemberIdBySubject } from '../members/queries.ts';
import { getOwnMember, lockOwnMember } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import { getProfile } from '../profile/service.ts';
import { lockSubject } from '../ratings/queries.ts';
import { lockRelations, markOverdueRelationsExpired } from '../relations/queries.ts';
import { endAllRelations, listCounterpartIds } from '../relations/service.ts';
import { listRelationViews } from '../relations/viewQueries.ts';
import {
    anonymizeGivenRatings,
    anonymizeOwnRelationSides,
    deleteOwnMember,
    deleteRelationsWithoutCounterpart,
    markAccountDeleted,
} from './deletionQueries.ts';
import { listOwnActivity, listOwnRelationIds } from './queries.ts';

export async function exportAccount(transaction: SessionTransaction): Promise<AccountExport> {
    const relations = await listRelationViews(transaction, await listOwnRelationIds(transaction));

    return {
        exportedAt: transaction.now.toISOString(),
        ...(await getProfile(transaction)),
        // Parsing drops every property that the schema does not list.
        relations: relations.map((relation) => exportedRelationSchema.parse(relation)),
        sessions: await listSessions(transaction),
        ...(await listOwnActivity(transaction)),
    };
}

export async function deleteAccount(transaction: MemberTransaction): Promise<void> {
    const { subjectId } = await getOwnMember(transaction);
    await lockSubject(transaction, subjectId);
    await lockOwnMember(transaction);

    const relationIds = await listOwnRelationIds(transaction);
    const relations = await lockRelations(transaction, relationIds);

    await endAllRelations(transaction);
    // Without the member's ID, an overdue row would collide with another deleted member's in the index of open pairs.
    await markOverdueRelationsExpired(transaction, relationIds);
    await deleteRelationsWithoutCounterpart(transaction, relationIds);
    await anonymizeOwnRelationSides(transaction, subjectId);
    await anonymizeGivenRatings(transaction);
    await deleteOwnMember(transaction);
    await markAccountDeleted(transaction, subjectId);

    // Past relations lose the name too. The counterparts of open relations got their push from endAllRelations.
    await enqueueChangeNotification(transaction, listCounterpartIds(relations), null);
}

/** For the operator, on behalf of a suspended member, who cannot sign in to delete their own account. */
export async function deleteAccountBySubject(transaction: Transaction, subjectId: string): Promise<void> {
    const memberId = await findMemberIdBySubject(transaction, subjectId);

    if (memberId === null) {
        throw new Error(`No account has subjectId=${subjectId}`);
    }

    await deleteAccount(await assumeMember(transaction, memberId));
}
