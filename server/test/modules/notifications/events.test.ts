import { randomUUID } from 'node:crypto';
import { buildDevApi } from '@ambocard/dev/server/buildDevApi.ts';
import { createPushRecorder } from '@ambocard/dev/server/pushRecorder.ts';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueRefreshEvents } from '../../../src/modules/notifications/enqueue.ts';
import { MAX_STREAMS_PER_MEMBER } from '../../../src/modules/notifications/events/eventStreams.ts';
import { HEARTBEAT_INTERVAL_MS } from '../../../src/modules/notifications/events/streamRoute.ts';
import { runDuringDatabaseOutage } from '../../support/databaseOutage.ts';
import { openEventStream, POLL_OPTIONS } from '../../support/eventStream.ts';
import { createJobRunner } from '../../support/jobs.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const jobs = createJobRunner(api, createPushRecorder());

// Writes go to `api.server` and streams to this one. The two share only the database.
let streamServer;

beforeAll(async () => {
    streamServer = await buildDevApi(api.databaseUrl);
    await streamServer.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(() => streamServer.close());

function notifyMembers(memberIds) {
    return api.server.database.runTransaction((transaction) => enqueueRefreshEvents(transaction, memberIds));
}

/** Notifications arrive in commit order, so an event for a new member shows that all earlier ones have arrived. */
async function waitForEarlierNotifications() {
    const member = await api.createMember();
    const stream = await openEventStream(streamServer.listeningOrigin, member);

    await notifyMembers([member.id]);
    await stream.waitForEventCount(1);
}

async function openStream(member) {
    await waitForEarlierNotifications();

    return openEventStream(streamServer.listeningOrigin, member);
}

async function signOut(member) {
    const { sessions } = await member.call('listSessions');

    await member.call('deleteSession', { params: { id: sessions.find((session) => session.isCurrent).id } });
}

describe('a refresh event', () => {
    test('reaches a counterpart when a shared field changes', async () => {
        const { requester, recipient, requesterCard } = await api.createActiveRelation();
        const stream = await openStream(recipient);

        await requester.editField(requesterCard.fields[0], { value: '+46701740699' });

        await stream.waitForEventCount(1);
    });

    test("reaches the member's own devices when they revoke an invite", async () => {
        const member = await api.createMember();
        const { code } = await member.createInvite();
        const stream = await openStream(member);

        await member.call('revokeInvite', { params: { code } });

        await stream.waitForEventCount(1);
    });

    test("tells a card's holder that only the relations changed", async () => {
        const { requester, recipient, requesterCard } = await api.createActiveRelation();
        const stream = await openStream(recipient);

        await requester.editField(requesterCard.fields[0], { value: '+46701740699' });

        await expect.poll(stream.getText, POLL_OPTIONS).toContain('data: {"scope":"relations"}');
    });

    test('does not reach a counterpart when an unshared field changes', async () => {
        const { requester, recipient } = await api.createActiveRelation();
        const unusedCard = await requester.createCard();
        const stream = await openStream(recipient);

        await requester.editField(unusedCard.fields[0], { value: '+46701740699' });
        await waitForEarlierNotifications();

        expect(stream.getEventCount()).toBe(0);
    });

    test("reaches the member's other device", async () => {
        const member = await api.createMember();
        const stream = await openStream(await api.createMember(member.person));

        await member.createField('email');

        await stream.waitForEventCount(1);
    });

    test('reaches the counterpart when sharing stops', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();
        const stream = await openStream(recipient);

        await requester.endRelation(relationId);

        await stream.waitForEventCount(1);
    });

    test('reaches both sides when a relation expires', async () => {
        const { requester, recipient } = await api.createActiveRelation({ requesterCard: { durationDays: 1 } });
        const streams = [await openStream(requester), await openStream(recipient)];

        await api.shiftTime({ days: 1 });
        await jobs.runScheduledTask('notifyOverdueRelations');

        await Promise.all(streams.map((stream) => stream.waitForEventCount(1)));
    });

    test('reaches more members than one notification can name', async () => {
        const member = await api.createMember();
        const stream = await openStream(member);

        await notifyMembers([...Array.from({ length: 1_000 }, () => randomUUID()), member.id]);

        await stream.waitForEventCount(1);
    });

    test('reaches every stream after a database outage', async () => {
        const stream = await openStream(await api.createMember());

        await runDuringDatabaseOutage(api.databaseUrl, () => undefined);

        await stream.waitForEventCount(1);
    });
});

describe('an event stream', () => {
    test('is refused for an unknown token', async () => {
        const stream = await openStream({ token: 'unknown' });

        expect(stream.response.statusCode).toBe(401);
    });

    test('gets heartbeats', async () => {
        vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
        onTestFinished(() => vi.useRealTimers());
        const stream = await openStream(await api.createMember());

        vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

        await expect.poll(stream.getText, POLL_OPTIONS).toContain(': heartbeat');
    });

    test('gets a last event and ends when its session is signed out', async () => {
        const member = await api.createMember();
        const stream = await openStream(member);

        await signOut(member);

        await stream.waitForEnd();
        expect(stream.getEventCount()).toBe(1);
    });

    test('stays open when another session of the member is signed out', async () => {
        const member = await api.createMember();
        const otherDevice = await api.createMember(member.person);
        const stream = await openStream(member);

        await signOut(otherDevice);
        await waitForEarlierNotifications();

        expect(stream.response.readableEnded).toBe(false);
    });

    test("ends when it is the oldest of more than the member's limit", async () => {
        const member = await api.createMember();
        const streams = [];

        while (streams.length <= MAX_STREAMS_PER_MEMBER) {
            streams.push(await openEventStream(streamServer.listeningOrigin, member));
        }

        await streams[0].waitForEnd();
        expect(streams.filter((stream) => stream.response.readableEnded)).toHaveLength(1);
    });
});
