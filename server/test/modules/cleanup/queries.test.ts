import { describe, expect, test } from 'vitest';
import {
    deleteExpiredSessions,
    deleteExpiredSubjects,
    deleteExpiredVerifications,
} from '../../../src/modules/cleanup/queries.ts';
import { startTestEid } from '../../support/eid/testEid.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

function runCleanup(cleanup) {
    return api.server.database.runTransaction(cleanup);
}

test('only expired verification attempts are deleted', async () => {
    const eid = await startTestEid(api);
    await eid.startVerification();
    await api.shiftTime({ minutes: 15 });
    const { state } = await eid.startVerification();

    await runCleanup(deleteExpiredVerifications);

    expect(await api.queryAsOwner('select app_state from verification_attempt')).toEqual([{ app_state: state }]);
});

test('only expired exchange codes are deleted', async () => {
    const eid = await startTestEid(api);
    await eid.verifyPerson();
    await api.shiftTime({ seconds: 60 });
    await eid.verifyPerson();

    await runCleanup(deleteExpiredVerifications);

    expect(await api.queryAsOwner('select expires_at > now() as is_live from exchange_code')).toEqual([
        { is_live: true },
    ]);
});

test('only expired sessions are deleted', async () => {
    await api.createMember();
    await api.shiftTime({ days: 90 });
    const member = await api.createMember();

    await runCleanup(deleteExpiredSessions);

    expect(await api.queryAsOwner('select member_id from session')).toEqual([{ member_id: member.id }]);
});

describe('the subject of a deleted account', () => {
    async function createDeletedMember() {
        const member = await api.createMember();
        const [row] = await api.queryAsOwner('select subject_id from member where id = $1', [member.id]);
        await member.call('deleteAccount');

        return { person: member.person, subjectId: row.subject_id };
    }

    async function isStoredAfter(duration, subjectId) {
        await api.shiftTime(duration);
        await runCleanup(deleteExpiredSubjects);

        return (await api.queryAsOwner('select from subject where id = $1', [subjectId])).length === 1;
    }

    test('is kept within 24 months', async () => {
        const { subjectId } = await createDeletedMember();

        expect(await isStoredAfter({ days: 729 }, subjectId)).toBe(true);
    });

    test('is deleted after 24 months', async () => {
        const { subjectId } = await createDeletedMember();

        expect(await isStoredAfter({ days: 732 }, subjectId)).toBe(false);
    });

    test('is kept once the person has signed up again', async () => {
        const { person, subjectId } = await createDeletedMember();

        await api.createMember(person);

        expect(await isStoredAfter({ days: 732 }, subjectId)).toBe(true);
    });
});
