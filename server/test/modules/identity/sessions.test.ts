import { LIMITS } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { dumpDatabase } from '../../support/databaseDump.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

async function createTwoDevices() {
    const oldPhone = await api.createMember({ deviceName: 'Old phone' });
    const newPhone = await api.createMember({ ...oldPhone.person, deviceName: 'New phone' });

    return { oldPhone, newPhone };
}

async function listSessions(device) {
    return (await device.call('listSessions')).sessions;
}

async function getSessionId(device) {
    return (await listSessions(device)).find((session) => session.isCurrent).id;
}

describe('the list of sessions', () => {
    test('has the newest first, and marks the calling one', async () => {
        const { oldPhone } = await createTwoDevices();

        expect(await listSessions(oldPhone)).toMatchObject([
            { deviceName: 'New phone', isCurrent: false },
            { deviceName: 'Old phone', isCurrent: true },
        ]);
    });

    test('omits an expired session', async () => {
        const oldPhone = await api.createMember();
        await api.shiftTime({ days: 90 });

        const newPhone = await api.createMember(oldPhone.person);

        expect(await listSessions(newPhone)).toHaveLength(1);
    });
});

describe('signing out', () => {
    test("ends only the other device's session", async () => {
        const { oldPhone, newPhone } = await createTwoDevices();

        await newPhone.call('deleteSession', { params: { id: await getSessionId(oldPhone) } });

        await expectProblem(oldPhone.call('getProfile'), 'unauthenticated');
        expect(await listSessions(newPhone)).toMatchObject([{ deviceName: 'New phone' }]);
    });

    test('with the ID "current" ends only the calling session', async () => {
        const { oldPhone, newPhone } = await createTwoDevices();

        await newPhone.call('deleteSession', { params: { id: 'current' } });

        expect(await listSessions(oldPhone)).toMatchObject([{ deviceName: 'Old phone' }]);
    });

    test("is refused for another member's session", async () => {
        const [member, stranger] = await Promise.all([api.createMember(), api.createMember()]);

        await expectProblem(
            stranger.call('deleteSession', { params: { id: await getSessionId(member) } }),
            'not_found'
        );
    });
});

describe('a session', () => {
    test('expires 90 days after its last use', async () => {
        const member = await api.createMember();

        await api.shiftTime({ days: 90 });

        await expectProblem(member.call('getProfile'), 'unauthenticated');
    });

    test('is extended by each use', async () => {
        const member = await api.createMember();
        await api.shiftTime({ days: 89 });

        await member.call('getProfile');
        await api.shiftTime({ days: 89 });

        expect(await listSessions(member)).toHaveLength(1);
    });

    test('is signed out when it is the oldest past the limit', async () => {
        const oldestDevice = await api.createMember();

        const [device] = await Promise.all(
            Array.from({ length: LIMITS.sessionsPerMember }, () => api.createMember(oldestDevice.person))
        );

        await expectProblem(oldestDevice.call('getProfile'), 'unauthenticated');
        expect(await listSessions(device)).toHaveLength(LIMITS.sessionsPerMember);
    });

    test('is stored without its token', async () => {
        const member = await api.createMember();

        expect(await dumpDatabase(api)).not.toContain(member.token);
    });
});
