import type { Task } from 'graphile-worker';
import type { Transaction } from '../database/transaction.ts';
import { deleteExpiredRecords, deleteExpiredTransientData } from '../modules/cleanup/service.ts';
import { notifyOverdueRelations } from '../modules/notifications/overdueRelations.ts';
import { checkPushReceipts, sendPush, type PushContext } from '../modules/notifications/push/deliveryService.ts';
import { enqueueDueRefreshes, preparePush } from '../modules/notifications/push/service.ts';
import type { JobPayloads } from './jobQueue.ts';

const EVERY_MINUTE = '* * * * *';
const EVERY_FIVE_MINUTES = '*/5 * * * *';
const EVERY_HOUR = '0 * * * *';

/** `schedule` is a cron pattern. A task without one runs when a job is enqueued. */
export type TaskTable = Record<string, { run: Task; schedule?: string }>;

/** These tasks use only the database. */
export function createDatabaseTasks({ database }: PushContext): TaskTable {
    function createScheduledTask(
        schedule: string,
        operation: (transaction: Transaction) => Promise<void>
    ): TaskTable[string] {
        return { schedule, run: () => database.runTransaction(operation) };
    }

    return {
        preparePush: {
            run: (payload) =>
                database.runTransaction((transaction) =>
                    preparePush(transaction, payload as JobPayloads['preparePush'])
                ),
        },
        enqueueDueRefreshes: createScheduledTask(EVERY_MINUTE, enqueueDueRefreshes),
        notifyOverdueRelations: createScheduledTask(EVERY_MINUTE, notifyOverdueRelations),
        deleteExpiredTransientData: createScheduledTask(EVERY_MINUTE, deleteExpiredTransientData),
        deleteExpiredRecords: createScheduledTask(EVERY_HOUR, deleteExpiredRecords),
        // The queue itself waits 4 hours. A job that can be retried is bounded by timeouts far below 2 minutes.
        unlockInterruptedJobs: {
            schedule: EVERY_MINUTE,
            async run(_payload, helpers) {
                await helpers.query(`
                    select graphile_worker.force_unlock_workers(array_agg(locked_by))
                    from graphile_worker.jobs where attempts < max_attempts and locked_at < now() - interval '2 minutes'
                `);
            },
        },
        deleteFailedJobs: {
            schedule: EVERY_HOUR,
            async run(_payload, helpers) {
                await helpers.query(`
                    select graphile_worker.complete_jobs(array_agg(id))
                    from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
                `);
            },
        },
    };
}

/** These tasks wait for the push service. */
export function createPushServiceTasks(context: PushContext): TaskTable {
    return {
        sendPush: {
            // The queue retries, with backoff, only those entries of an array payload whose promise rejects.
            async run(payload) {
                const deliveries = payload as JobPayloads['sendPush'];
                const throttledDeliveries = await sendPush(context, deliveries);

                return deliveries.map((delivery) =>
                    throttledDeliveries.includes(delivery)
                        ? Promise.reject(new Error('The push service returned errorCode=MessageRateExceeded'))
                        : Promise.resolve()
                );
            },
        },
        checkPushReceipts: { schedule: EVERY_FIVE_MINUTES, run: () => checkPushReceipts(context) },
    };
}
