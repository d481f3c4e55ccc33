import { LIMITS } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

/** Returns a function that sends the request, so that a test controls when the invite is created and when it is used. */
async function prepareRequest(requester, recipient, options) {
    const card = await requester.createCard();
    const invite = await recipient.createInvite('reusable', new Date(Date.now() + 20 * 86_400_000).toISOString());

    return () => requester.sendRequest({ inviteCode: invite.code }, card, options);
}

/** Stores pending requests to new members in bulk, because the API would take minutes to reach the limits. */
async function insertPendingRequests(member, requestCount, age) {
    await api.queryAsOwner(
        `with new_subject as (
            insert into subject (hash) select uuid_send(gen_random_uuid()) from generate_series(1, $2) returning id
        ), recipient as (
            insert into member (subject_id, country, legal_name, birth_date, rating_summary)
            select id, 'SE', 'Erik Berg', '1990-01-01', '{}' from new_subject returning id
        )
        insert into relation
            (id, purpose, requested_categories, requester_id, requester_offer, recipient_id, created_at, lapses_at)
        select gen_random_uuid(), 'personal', '{}', $1, '{}', id, now() - $3::interval, now() + '1 day'
        from recipient`,
        [member.id, requestCount, age]
    );
}

describe('one open relation per pair', () => {
    test('a second request names the existing relation', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();
        const sendRequest = await prepareRequest(requester, recipient);

        await expectProblem(sendRequest(), 'relation_exists', { relationId });
    });

    test('concurrent crossed requests leave one pending request', async () => {
        const [first, second] = [await api.createMember(), await api.createMember()];
        const requests = [await prepareRequest(first, second), await prepareRequest(second, first)];

        const results = await Promise.allSettled(requests.map((sendRequest) => sendRequest()));

        const outcomes = results.map((result) => result.value?.status ?? result.reason.code);
        expect(outcomes.sort()).toEqual(['pending', 'relation_exists']);
    });

    test("a request cannot take the ID of another pair's relation", async () => {
        const { relationId } = await api.createActiveRelation();
        const sendRequest = await prepareRequest(await api.createMember(), await api.createMember(), {
            id: relationId,
        });

        await expectProblem(sendRequest(), 'relation_id_taken');
    });
});

describe.each([
    ['a decline', ({ recipient, relation }) => recipient.declineRequest(relation.id)],
    ['a withdrawal', ({ requester, relation }) => requester.endRelation(relation.id)],
    ['a lapse', () => api.shiftTime({ days: 7 })],
])('after %s', (_description, closeRequest) => {
    async function createFailedRequest() {
        const [requester, recipient] = [await api.createMember(), await api.createMember()];
        const sendRequest = await prepareRequest(requester, recipient);
        await closeRequest({ requester, recipient, relation: await sendRequest() });

        return { requester, recipient, sendRequest };
    }

    test('the sender must wait', async () => {
        const { sendRequest } = await createFailedRequest();

        await api.shiftTime({ days: 6 });

        await expectProblem(sendRequest(), 'request_cooldown');
    });

    test('the wait ends after 7 days', async () => {
        const { sendRequest } = await createFailedRequest();

        await api.shiftTime({ days: 7 });

        expect(await sendRequest()).toMatchObject({ status: 'pending' });
    });

    test('a newer invite lifts the wait', async () => {
        const { requester, recipient } = await createFailedRequest();
        const sendRequest = await prepareRequest(requester, recipient);

        expect(await sendRequest()).toMatchObject({ status: 'pending' });
    });
});

test.each([
    ['requestsPerDay', '1 hour'],
    ['openRelationsPerMember', '2 days'],
])('a request past %s is refused', async (name, age) => {
    const requester = await api.createMember();
    const sendRequest = await prepareRequest(requester, await api.createMember());
    await insertPendingRequests(requester, LIMITS[name], age);

    await expectProblem(sendRequest(), 'limit_exceeded', { limit: { name } });
});
