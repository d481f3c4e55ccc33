import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { keepConnected, type Connection } from '../database/reconnection.ts';
import type { PushContext } from '../modules/notifications/push/deliveryService.ts';
import { createDatabaseTasks, createPushServiceTasks, type TaskTable } from './tasks.ts';

const CONCURRENT_JOBS_PER_RUNNER = 2;

export interface JobWorker {
    /** Waits for the running jobs to finish. */
    stop: () => Promise<void>;
}

/** Passes on only the message, because the metadata holds whole jobs and errors. */
function createQueueLogger(log: FastifyBaseLogger): Logger {
    return new Logger(() => (level: string, message) => (level === 'error' ? log.error(message) : log.debug(message)));
}

async function startRunner(connectionString: string, tasks: TaskTable, log: FastifyBaseLogger): Promise<Connection> {
    const entries = Object.entries(tasks);
    // A failed scheduled job needs no retry, because its next run does the same work.
    const cronItems = entries.flatMap(([task, { schedule }]) =>
        schedule ? [{ task, match: schedule, options: { maxAttempts: 1, jobKey: task } }] : []
    );

    const runner = await run({
        connectionString,
        taskList: Object.fromEntries(entries.map(([name, task]) => [name, task.run])),
        parsedCronItems: parseCronItems(cronItems),
        concurrency: CONCURRENT_JOBS_PER_RUNNER,
        // One connection listens for new jobs.
        maxPoolSize: CONCURRENT_JOBS_PER_RUNNER + 1,
        logger: createQueueLogger(log),
        noHandleSignals: true,
        // With batching on, a database outage at the end of a job stops the runner instead of the whole process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });

    return { ended: runner.promise, close: () => runner.stop() };
}

/** Push jobs have a runner of their own, so that a slow push service cannot delay any other job. */
export async function startJobWorker(databaseUrl: string, context: PushContext): Promise<JobWorker> {
    const runners = await Promise.all(
        [createDatabaseTasks(context), createPushServiceTasks(context)].map((tasks) =>
            keepConnected(() => startRunner(databaseUrl, tasks, context.log), context.log)
        )
    );

    return {
        async stop() {
            await Promise.all(runners.map((runner) => runner.close()));
        },
    };
}
