import { createPushRecorder } from '@ambocard/dev/server/pushRecorder.ts';
import { describe, expect, test } from 'vitest';
import { createJobRunner } from '../../support/jobs.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const jobs = createJobRunner(api, createPushRecorder());

const CASES = [
    {
        table: 'nearby_ping',
        taskName: 'deleteExpiredTransientData',
        lifetime: { minutes: 15 },
        createRow: (member) => member.call('startNearbyVisibility'),
    },
    {
        table: 'failed_code_lookup',
        taskName: 'deleteExpiredTransientData',
        lifetime: { hours: 1 },
        createRow: (member) => member.send('previewInvite', { params: { code: '000000000000' } }),
    },
    {
        table: 'invite',
        taskName: 'deleteExpiredRecords',
        lifetime: { days: 7 },
        createRow: (member) => member.createInvite('link'),
    },
    {
        table: 'trust_share',
        taskName: 'deleteExpiredRecords',
        lifetime: { hours: 24 },
        createRow: (member) => member.call('createTrustShare', { body: { durationHours: 24 } }),
    },
    {
        table: 'idempotency_key',
        taskName: 'deleteExpiredRecords',
        lifetime: { days: 90 },
        createRow: (member) => member.call('endNearbyVisibility', {}, { 'idempotency-key': 'key' }),
    },
    {
        table: 'session',
        taskName: 'deleteExpiredRecords',
        lifetime: { days: 90 },
        createRow: (member) => api.createMember(member.person),
    },
];

describe.each(CASES)('$taskName, for $table,', ({ table, taskName, lifetime, createRow }) => {
    async function countRowsAfter(duration) {
        const member = await api.createMember();
        await api.queryAsOwner(`delete from ${table}`);
        await createRow(member);

        await api.shiftTime(duration);
        await jobs.runScheduledTask(taskName);

        return (await api.queryAsOwner(`select from ${table}`)).length;
    }

    test('keeps a row that is about to expire', async () => {
        expect(await countRowsAfter({ ...lifetime, seconds: -60 })).toBe(1);
    });

    test('deletes a row that has expired', async () => {
        expect(await countRowsAfter(lifetime)).toBe(0);
    });
});

test('deletes the subject of a deleted account after the retention period', async () => {
    await (await api.createMember()).call('deleteAccount');

    await api.shiftTime({ months: 25 });
    await jobs.runScheduledTask('deleteExpiredRecords');

    expect(await api.queryAsOwner('select from subject where account_deleted_at is not null')).toEqual([]);
});

test('deletes a job whose last attempt has failed', async () => {
    await api.queryAsOwner(`select graphile_worker.add_job('preparePush', 'null', max_attempts => 1)`);
    await jobs.runDueJobs();

    await jobs.runScheduledTask('deleteFailedJobs');

    expect(await api.queryAsOwner('select from graphile_worker.jobs')).toEqual([]);
});
