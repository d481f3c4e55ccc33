import { createPushRecorder } from '@ambocard/dev/server/pushRecorder.ts';
import { describe, expect, test } from 'vitest';
import { BACKGROUND_PUSH_INTERVAL_MINUTES } from '../../../src/modules/notifications/push/service.ts';
import { expectProblem } from '../../support/apiClient.ts';
import { createJobRunner, registerPushToken } from '../../support/jobs.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const pushRecorder = createPushRecorder();
const jobs = createJobRunner(api, pushRecorder);

async function listMessages(token) {
    await jobs.runDueJobs();

    return pushRecorder.messages.filter((message) => message.to === token);
}

/** The tokens are registered last, so that they get no message about the request or the acceptance. */
async function addPushTokens(pair) {
    await jobs.runDueJobs();

    return {
        ...pair,
        requesterToken: await registerPushToken(pair.requester),
        recipientToken: await registerPushToken(pair.recipient),
    };
}

async function editSharedField({ requester, requesterCard }, editCount = 1) {
    for (let index = 0; index < editCount; index += 1) {
        requesterCard.fields[0] = await requester.editField(requesterCard.fields[0], { label: `Phone ${index}` });
        await jobs.runDueJobs();
    }
}

async function finishCoalescingInterval() {
    await api.shiftTime({ minutes: BACKGROUND_PUSH_INTERVAL_MINUTES });
    await jobs.runScheduledTask('enqueueDueRefreshes');
}

describe('a visible notice', () => {
    test('tells the recipient of a request, and names nobody', async () => {
        const recipient = await api.createMember();
        const token = await registerPushToken(recipient);

        const { relationId } = await api.createPendingRelation({ recipient });

        expect(await listMessages(token)).toEqual([
            {
                to: token,
                title: 'A request is waiting',
                body: 'Someone wants to swap cards with you.',
                data: { kind: 'request', relationId },
                sound: 'default',
                priority: 'high',
                channelId: 'default',
            },
        ]);
    });

    test('tells the requester of an acceptance', async () => {
        const requester = await api.createMember();
        const token = await registerPushToken(requester);

        const { relationId } = await api.createActiveRelation({ requester });

        expect(await listMessages(token)).toMatchObject([{ data: { kind: 'acceptance', relationId } }]);
    });

    test('goes ahead of earlier background messages', async () => {
        const pair = await addPushTokens(await api.createActiveRelation());
        await pair.requester.editField(pair.requesterCard.fields[0], { label: 'Office' });

        await api.createPendingRelation({ recipient: pair.recipient });

        const messages = await listMessages(pair.recipientToken);
        expect(messages.map(({ data }) => data.kind)).toEqual(['request', 'refresh']);
    });

    test('uses the language of the latest registration', async () => {
        const recipient = await api.createMember();
        const token = await registerPushToken(recipient, { language: 'en' });
        await registerPushToken(recipient, { token, language: 'sv' });

        await api.createPendingRelation({ recipient });

        expect(await listMessages(token)).toMatchObject([{ title: 'En förfrågan väntar' }]);
    });

    test("is not sent for a request below the recipient's criteria", async () => {
        const recipient = await api.createMember();
        const token = await registerPushToken(recipient);
        await recipient.setCriteria({ minAge: 60 });

        await api.createPendingRelation({ recipient });

        expect(await listMessages(token)).toEqual([]);
    });
});

describe('a job that a process has locked', () => {
    async function enqueueLockedNotice(lockAge) {
        const recipient = await api.createMember();
        const token = await registerPushToken(recipient);
        await api.createPendingRelation({ recipient });
        await api.queryAsOwner(
            'update graphile_worker._private_jobs set attempts = 1, locked_by = $1, locked_at = now() - $2::interval',
            ['other-process', lockAge]
        );

        return token;
    }

    test('runs again when the lock is older than 2 minutes', async () => {
        const token = await enqueueLockedNotice('3 minutes');

        await jobs.runScheduledTask('unlockInterruptedJobs');

        expect(await listMessages(token)).toHaveLength(1);
    });

    test('stays with that process while it may be running', async () => {
        const token = await enqueueLockedNotice('15 seconds');

        await jobs.runScheduledTask('unlockInterruptedJobs');

        expect(await listMessages(token)).toEqual([]);
    });
});

describe('a background message', () => {
    test('says only "refresh" after a shared field changes', async () => {
        const pair = await addPushTokens(await api.createActiveRelation());

        await editSharedField(pair);

        expect(await listMessages(pair.recipientToken)).toEqual([
            { to: pair.recipientToken, data: { kind: 'refresh' }, contentAvailable: true },
        ]);
    });

    test('is not sent for a field that a pending request only offers', async () => {
        const pair = await addPushTokens(await api.createPendingRelation());

        await editSharedField(pair);

        expect(await listMessages(pair.recipientToken)).toEqual([]);
    });

    test('is sent once for a burst of changes', async () => {
        const pair = await addPushTokens(await api.createActiveRelation());

        await editSharedField(pair, 3);

        expect(await listMessages(pair.recipientToken)).toHaveLength(1);
    });

    test('is sent once more when the interval after a burst ends', async () => {
        const pair = await addPushTokens(await api.createActiveRelation());
        await editSharedField(pair, 3);

        await finishCoalescingInterval();
        await finishCoalescingInterval();

        expect(await listMessages(pair.recipientToken)).toHaveLength(2);
    });

    test('is sent when the counterpart stops sharing', async () => {
        const pair = await addPushTokens(await api.createActiveRelation());

        await pair.requester.endRelation(pair.relationId);

        expect(await listMessages(pair.recipientToken)).toHaveLength(1);
    });

    test.each([
        ['a relation expires', api.createActiveRelation],
        ['a request lapses', api.createPendingRelation],
    ])('is sent once to each side when %s', async (_title, createRelation) => {
        const pair = await addPushTokens(await createRelation({ requesterCard: { durationDays: 7 } }));
        await api.shiftTime({ days: 7 });

        await jobs.runScheduledTask('notifyOverdueRelations');
        await jobs.runScheduledTask('notifyOverdueRelations');
        await finishCoalescingInterval();

        expect(await listMessages(pair.requesterToken)).toHaveLength(1);
        expect(await listMessages(pair.recipientToken)).toHaveLength(1);
    });
});

describe('a push token', () => {
    test('gets no queued message of the previous member after another signs in on the phone', async () => {
        const recipient = await api.createMember();
        const token = await registerPushToken(recipient);
        await api.createPendingRelation({ recipient });

        await registerPushToken(await api.createMember(), { token });

        expect(await listMessages(token)).toEqual([]);
    });

    test('gets the messages of the member who registered it last', async () => {
        const token = await registerPushToken(await api.createMember());
        const recipient = await api.createMember();
        await registerPushToken(recipient, { token });

        await api.createPendingRelation({ recipient });

        expect(await listMessages(token)).toHaveLength(1);
    });

    test.each([
        ['removed', (member) => registerPushToken(member, { token: null })],
        ['replaced', (member) => registerPushToken(member)],
        ['signed out', (member) => api.queryAsOwner('delete from session where member_id = $1', [member.id])],
    ])('gets no message after it is %s', async (_title, withdrawToken) => {
        const { requester, recipient, recipientToken, relationId } = await addPushTokens(
            await api.createActiveRelation()
        );
        await withdrawToken(recipient);

        await requester.endRelation(relationId);

        expect(await listMessages(recipientToken)).toEqual([]);
    });

    test("is refused unless it has Expo's format", async () => {
        await expectProblem(registerPushToken(await api.createMember(), { token: 'abc' }), 'invalid_input');
    });
});
