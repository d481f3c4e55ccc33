import type { PushData } from '@ambocard/core';
import { sql } from 'kysely';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/jobQueue.ts';
import type { Audience } from './audience.ts';
import { splitIntoBatches } from './batches.ts';

export const REFRESH_CHANNEL = 'refresh';
export const BACKGROUND_PUSH: PushData = { kind: 'refresh' };

/** A NOTIFY payload must be shorter than 8,000 bytes, and an ID takes 39 of them. */
const MEMBER_IDS_PER_NOTIFICATION = 200;

/** PostgreSQL delivers the notification to every server process when the transaction commits. */
async function notifyAudience({ db }: Transaction, audience: Audience): Promise<void> {
    await sql`select pg_notify(${REFRESH_CHANNEL}, ${JSON.stringify(audience)})`.execute(db);
}

export async function enqueueRefreshEvents(transaction: Transaction, memberIds: string[]): Promise<void> {
    for (const batch of splitIntoBatches(memberIds, MEMBER_IDS_PER_NOTIFICATION)) {
        await notifyAudience(transaction, { memberIds: batch });
    }
}

/**
 * After the commit, sends a refresh event to the acting member and to `counterpartIds`, and `push` to the
 * counterparts. A null `push` sends only the events.
 */
export async function enqueueChangeNotification(
    transaction: MemberTransaction,
    counterpartIds: string[] = [],
    push: PushData | null = BACKGROUND_PUSH
): Promise<void> {
    await enqueueRefreshEvents(transaction, [transaction.memberId, ...counterpartIds]);

    if (push && counterpartIds.length > 0) {
        await enqueueJob(transaction, 'preparePush', { audience: { memberIds: counterpartIds }, data: push });
    }
}

/**
 * Notifies the acting member and everyone who holds one of `cardIds`. The holders are looked up after the commit, so
 * the write costs the same for any number of relations.
 */
export async function enqueueCardNotification(transaction: MemberTransaction, cardIds: string[]): Promise<void> {
    if (cardIds.length === 0) {
        return enqueueChangeNotification(transaction);
    }

    const cardHolders = { ownerId: transaction.memberId, cardIds };

    await Promise.all([
        notifyAudience(transaction, { memberIds: [transaction.memberId], cardHolders }),
        enqueueJob(transaction, 'preparePush', { audience: { memberIds: [], cardHolders }, data: BACKGROUND_PUSH }),
    ]);
}
