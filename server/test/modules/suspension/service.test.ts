import { describe, expect, test } from 'vitest';
import { reinstateSubject, suspendSubject } from '../../../src/modules/suspension/service.ts';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

async function getSubjectId(member) {
    const [row] = await api.queryAsOwner('select subject_id from member where id = $1', [member.id]);

    return row.subject_id;
}

function changeSubject(operation, subjectId) {
    return api.server.database.runTransaction((transaction) => operation(transaction, subjectId));
}

async function suspendMember(member) {
    await changeSubject(suspendSubject, await getSubjectId(member));
}

async function signIn({ person }) {
    return (await api.server.inject({ method: 'POST', url: '/dev/sessions', body: person })).json();
}

describe('a suspension', () => {
    test('ends the sessions', async () => {
        const member = await api.createMember();

        await suspendMember(member);

        await expectProblem(member.call('getProfile'), 'unauthenticated');
    });

    test.each([
        ['an active relation', api.createActiveRelation],
        ['a pending request', api.createPendingRelation],
    ])('ends %s', async (_title, createRelation) => {
        const { requester, recipient, relationId } = await createRelation();

        await suspendMember(requester);

        expect(await recipient.getRelation(relationId)).toMatchObject({ status: 'ended', fields: [] });
    });

    test('revokes the invites', async () => {
        const [member, viewer] = [await api.createMember(), await api.createMember()];
        const { code } = await member.createInvite('link');

        await suspendMember(member);
        await changeSubject(reinstateSubject, await getSubjectId(member));

        await expectProblem(viewer.call('previewInvite', { params: { code } }), 'code_expired');
    });

    test('revokes the trust shares', async () => {
        const [member, viewer] = await Promise.all([api.createMember(), api.createMember()]);
        const { code } = await member.call('createTrustShare', { body: { durationHours: 24 } });

        await suspendMember(member);

        await expectProblem(viewer.call('getTrustSummary', { params: { code } }), 'trust_summary_unavailable');
    });

    test('ends Nearby visibility', async () => {
        const member = await api.createMember();
        await member.call('startNearbyVisibility');

        await suspendMember(member);

        expect(await api.queryAsOwner('select from nearby_ping where member_id = $1', [member.id])).toEqual([]);
    });

    test('refuses sign-in', async () => {
        const member = await api.createMember();

        await suspendMember(member);

        expect(await signIn(member)).toMatchObject({ code: 'member_suspended' });
    });

    test('refuses a new account to a person who deleted theirs first', async () => {
        const member = await api.createMember();
        const subjectId = await getSubjectId(member);
        await member.call('deleteAccount');

        await changeSubject(suspendSubject, subjectId);

        expect(await signIn(member)).toMatchObject({ code: 'member_suspended' });
    });
});

test('a reinstated member signs in to the same account', async () => {
    const member = await api.createMember();
    await suspendMember(member);

    await changeSubject(reinstateSubject, await getSubjectId(member));

    expect(await signIn(member)).toMatchObject({ memberId: member.id });
});
