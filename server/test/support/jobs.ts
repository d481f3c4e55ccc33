import { randomUUID } from 'node:crypto';
import { Logger, runOnce } from 'graphile-worker';
import { createDatabaseTasks, createPushServiceTasks } from '../../src/jobs/tasks.ts';

/** Runs the real tasks on demand, in place of the worker and its schedule. */
export function createJobRunner(api, pushGateway) {
    /** Runs every job that is due, and the jobs that those enqueue. */
    async function runDueJobs() {
        const context = { database: api.server.database, log: api.server.log, pushGateway };
        const tasks = Object.entries({ ...createDatabaseTasks(context), ...createPushServiceTasks(context) });

        await runOnce({
            connectionString: api.databaseUrl,
            taskList: Object.fromEntries(tasks.map(([name, task]) => [name, task.run])),
            logger: new Logger(() => () => undefined),
            noHandleSignals: true,
            preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        });
    }

    return {
        runDueJobs,
        async runScheduledTask(taskName) {
            await api.queryAsOwner('select graphile_worker.add_job($1)', [taskName]);
            await runDueJobs();
        },
        async retryFailedJobs() {
            await api.queryAsOwner(
                'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs'
            );
            await runDueJobs();
        },
    };
}

export async function registerPushToken(member, { token = `ExpoPushToken[${randomUUID()}]`, language } = {}) {
    await member.call('putPushToken', { body: { token, language } });

    return token;
}
