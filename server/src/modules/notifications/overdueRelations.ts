import { sql } from 'kysely';
import { NOW } from '../../database/expressions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/jobQueue.ts';
import { markOverdueRelationsExpired } from '../relations/queries.ts';
import { BACKGROUND_PUSH, enqueueRefreshEvents } from './enqueue.ts';

/** Keeps the transaction short after an outage. The next run takes the remainder. */
const MAX_RELATIONS_PER_RUN = 5_000;

interface OverdueRelation {
    id: string;
    requesterId: string | null;
    recipientId: string | null;
}

/** The statuses are literals, because a prepared statement can use the partial index on deadline_at only then. */
function lockOverdueRelations({ db }: Transaction): Promise<OverdueRelation[]> {
    return db
        .selectFrom('relation')
        .select(['id', 'requesterId', 'recipientId'])
        .where(sql<boolean>`stored_status in ('pending', 'active')`)
        .where('deadlineAt', '<=', NOW)
        .limit(MAX_RELATIONS_PER_RUN)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
}

/** Tells both sides, once, that a relation has expired or a request has lapsed. Access has already ended by then. */
export async function notifyOverdueRelations(transaction: Transaction): Promise<void> {
    const relations = await lockOverdueRelations(transaction);

    if (relations.length === 0) {
        return;
    }

    const relationIds = relations.map((relation) => relation.id);
    const partyIds = new Set(relations.flatMap((relation) => [relation.requesterId, relation.recipientId]));
    const memberIds = [...partyIds].filter((memberId) => memberId !== null);

    await markOverdueRelationsExpired(transaction, relationIds);
    await enqueueRefreshEvents(transaction, memberIds);
    await enqueueJob(transaction, 'preparePush', { audience: { memberIds }, data: BACKGROUND_PUSH });
}
