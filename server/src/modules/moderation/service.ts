import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError, assertBelowLimit } from '../../http/apiError.ts';
import { findMemberIdBySubject } from '../members/queries.ts';
import { lockMemberPair } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import { listPairRelations, lockRelations } from '../relations/queries.ts';
import { closeRelations, getCounterpartSubjectId, getRelationSide } from '../relations/service.ts';
import { countDailyReports, deleteOwnBlock, insertBlock, insertReport } from './queries.ts';

async function endPairRelations(transaction: MemberTransaction, counterpartId: string): Promise<void> {
    await lockMemberPair(transaction, counterpartId);

    const pairRelations = await listPairRelations(transaction, counterpartId);
    const relationIds = pairRelations.map((relation) => relation.id);
    await closeRelations(transaction, await lockRelations(transaction, relationIds), 'ended');
}

/** `relationId` can be a past relation, while the pair has a newer one or the counterpart has a new account. */
export async function blockCounterpart(transaction: MemberTransaction, relationId: string): Promise<void> {
    const relation = await getRelationSide(transaction, relationId);
    const subjectId = await getCounterpartSubjectId(transaction, relation);
    const counterpartId = await findMemberIdBySubject(transaction, subjectId);

    if (counterpartId !== null) {
        await endPairRelations(transaction, counterpartId);
    }

    await insertBlock(transaction, subjectId, relationId);
    await enqueueChangeNotification(transaction);
}

export async function removeBlock(transaction: MemberTransaction, blockId: string): Promise<void> {
    if (!(await deleteOwnBlock(transaction, blockId))) {
        throw new ApiError('not_found', `The member has no block with blockId=${blockId}`);
    }

    await enqueueChangeNotification(transaction);
}

export async function reportCounterpart(
    transaction: MemberTransaction,
    relationId: string,
    reason: string
): Promise<void> {
    const relation = await getRelationSide(transaction, relationId);

    assertBelowLimit('reportsPerDay', await countDailyReports(transaction));
    await insertReport(transaction, await getCounterpartSubjectId(transaction, relation), reason);
}
