import type { PushData } from '@ambocard/core';
import { sql } from 'kysely';
import type { MemberTransaction } from '../../database/transaction.ts';

/**
 * After the commit, sends a refresh event to the acting member and to `counterpartIds`, and `push` to the
 * counterparts. A null `push` sends only the events.
 */
export async function enqueueChangeNotification(
    { db, memberId }: MemberTransaction,
    counterpartIds: string[] = [],
    push: PushData | null = { kind: 'refresh' }
): Promise<void> {
    await sql`select enqueue_job('notifyMembers', ${{ memberId, counterpartIds, push }})`.execute(db);
}

/** Notifies the acting member and everyone who holds one of `cardIds`. The job finds them, so the write stays O(1). */
export async function enqueueCardNotification({ db, memberId }: MemberTransaction, cardIds: string[]): Promise<void> {
    await sql`select enqueue_job('notifyCardHolders', ${{ memberId, cardIds }})`.execute(db);
}
