import { createPushRecorder } from '@ambocard/dev/server/pushRecorder.ts';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startJobWorker } from '../../src/jobs/jobWorker.ts';
import { runDuringDatabaseOutage } from '../support/databaseOutage.ts';
import { POLL_OPTIONS } from '../support/eventStream.ts';
import { registerPushToken } from '../support/jobs.ts';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi(() => ({ http: { log: { level: 'silent' }, trustProxy: false } }));

/** Starts a worker whose push service records each message at once, but answers only after `resumePushService`. */
async function startWorkerWithStalledPushService() {
    const recorder = createPushRecorder();
    const { promise: resumed, resolve: resumePushService } = Promise.withResolvers();
    const pushGateway = {
        ...recorder,
        sendMessages: (messages) => recorder.sendMessages(messages).finally(() => resumed),
    };
    const { database, log } = api.server;
    const worker = await startJobWorker(api.databaseUrl, { database, pushGateway, log });

    onTestFinished(() => {
        resumePushService();

        return worker.stop();
    });

    const waitForMessage = (token) =>
        expect.poll(() => recorder.messages.map((message) => message.to), POLL_OPTIONS).toContain(token);

    return { resumePushService, waitForMessage };
}

async function enqueueRequestNotice() {
    const recipient = await api.createMember();
    const token = await registerPushToken(recipient);
    await api.createPendingRelation({ recipient });

    return token;
}

function listJobs(taskName) {
    return api.queryAsOwner('select id from graphile_worker.jobs where task_identifier = $1', [taskName]);
}

beforeEach(async () => {
    await api.queryAsOwner('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs');
});

test('schedules the periodic tasks', async () => {
    await startWorkerWithStalledPushService();

    const listScheduledTasks = async () =>
        (await api.queryAsOwner('select identifier from graphile_worker._private_known_crontabs order by 1')).map(
            (row) => row.identifier
        );

    await expect
        .poll(listScheduledTasks, POLL_OPTIONS)
        .toEqual([
            'checkPushReceipts',
            'deleteExpiredRecords',
            'deleteExpiredTransientData',
            'deleteFailedJobs',
            'enqueueDueRefreshes',
            'notifyOverdueRelations',
            'unlockInterruptedJobs',
        ]);
});

test('runs other jobs while the push service does not answer', async () => {
    const { waitForMessage } = await startWorkerWithStalledPushService();
    await waitForMessage(await enqueueRequestNotice());
    await Promise.all(Array.from({ length: 5 }, enqueueRequestNotice));

    await api.queryAsOwner(`select graphile_worker.add_job('notifyOverdueRelations')`);

    await expect.poll(() => listJobs('notifyOverdueRelations'), POLL_OPTIONS).toEqual([]);
});

test('runs new jobs after a database outage has interrupted a job', async () => {
    const { resumePushService, waitForMessage } = await startWorkerWithStalledPushService();
    await waitForMessage(await enqueueRequestNotice());
    const logError = vi.spyOn(api.server.log, 'error');

    await runDuringDatabaseOutage(api.databaseUrl, async () => {
        resumePushService();
        await expect.poll(() => logError.mock.calls.join(), POLL_OPTIONS).toContain('Failed to fail jobs');
    });

    await waitForMessage(await enqueueRequestNotice());
});
