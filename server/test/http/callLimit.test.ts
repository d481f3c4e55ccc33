import { expect, test, vi } from 'vitest';
import { createCallLimiter } from '../../src/http/callLimit.ts';
import { setUpTestApi } from '../support/testApi.ts';

const CALLS_PER_MINUTE = 10;
const api = setUpTestApi(() => ({ callLimiter: createCallLimiter(CALLS_PER_MINUTE) }));

async function exhaustCallLimit(member) {
    await Promise.all(Array.from({ length: CALLS_PER_MINUTE }, () => member.send('getProfile')));
}

test('a call past the limit gets 429 with Retry-After and the name of the limit', async () => {
    const member = await api.createMember();
    await exhaustCallLimit(member);

    const response = await member.send('getProfile');

    expect(response.json()).toMatchObject({ status: 429, limit: { name: 'callsPerMinute' } });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('the limit applies per member', async () => {
    await exhaustCallLimit(await api.createMember());

    const response = await (await api.createMember()).send('getProfile');

    expect(response.statusCode).toBe(200);
});

test.each(['endRelation', 'declineRelation', 'blockCounterpart'])('%s is never rate limited', async (routeName) => {
    const { recipient, relationId } = await api.createPendingRelation();
    await exhaustCallLimit(recipient);

    const response = await recipient.send(routeName, { params: { id: relationId } });

    expect(response.statusCode).toBe(200);
});

test('the version map counts toward the same limit', async () => {
    const member = await api.createMember();
    await exhaustCallLimit(member);

    const response = await member.send('getRelationVersions');

    expect(response.statusCode).toBe(429);
});

test('a session that was refused the version map causes no further query', async ({ onTestFinished }) => {
    const member = await api.createMember();
    await exhaustCallLimit(member);
    await member.send('getRelationVersions');
    const readSpy = vi.spyOn(api.server.database, 'readSessionText');
    onTestFinished(() => readSpy.mockRestore());

    const response = await member.send('getRelationVersions');

    expect(response.statusCode).toBe(429);
    expect(readSpy).not.toHaveBeenCalled();
});
