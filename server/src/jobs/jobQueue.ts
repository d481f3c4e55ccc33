import type { PushData } from '@ambocard/core';
import { sql } from 'kysely';
import type { Transaction } from '../database/transaction.ts';
import type { Audience } from '../modules/notifications/audience.ts';
import type { PushDelivery } from '../modules/notifications/push/ticketQueries.ts';

/** A payload holds only IDs, because the queue keeps it after a failure. */
export interface JobPayloads {
    preparePush: { audience: Audience; data: PushData };
    sendPush: PushDelivery[];
}

/** Adds a job that runs if, and after, the transaction commits. A lower `priority` runs first. */
export async function enqueueJob<Name extends keyof JobPayloads>(
    { db }: Transaction,
    taskName: Name,
    payload: JobPayloads[Name],
    priority = 0
): Promise<void> {
    await sql`select enqueue_job(${taskName}, ${JSON.stringify(payload)}, ${priority})`.execute(db);
}
