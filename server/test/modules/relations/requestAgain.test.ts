import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

async function createExpiredRelation() {
    const pair = await api.createActiveRelation({ requesterCard: { durationDays: 1 } });
    await api.shiftTime({ days: 1 });

    return pair;
}

function requestAgain({ requester, requesterCard, relationId }) {
    return requester.sendRequest({ relationId }, requesterCard);
}

function previewRecipient({ requester, relationId }) {
    return requester.call('previewCounterpart', { params: { id: relationId } });
}

test('a relation that expired after being active can be requested again', async () => {
    expect(await requestAgain(await createExpiredRelation())).toMatchObject({ status: 'pending' });
});

test('the new relation keeps the contact key of the pair', async () => {
    const { requester, recipient, requesterCard, recipientCard, relation } = await createExpiredRelation();
    const request = await recipient.sendRequest({ relationId: relation.id }, recipientCard);

    await requester.acceptRequest(request, requesterCard);

    expect((await recipient.getRelation(request.id)).counterpart.contactKey).toBe(relation.counterpart.contactKey);
});

describe.each([
    ['the request', requestAgain],
    ['the preview', previewRecipient],
])('%s is refused', (_description, callRoute) => {
    test('for an ended relation', async () => {
        const pair = await api.createActiveRelation();
        await pair.recipient.endRelation(pair.relationId);

        await expectProblem(callRoute(pair), 'target_not_found');
    });

    test('for a lapsed request', async () => {
        const pair = await api.createPendingRelation();
        await api.shiftTime({ days: 20 });

        await expectProblem(callRoute(pair), 'target_not_found');
    });

    test('after a block', async () => {
        const pair = await createExpiredRelation();
        await pair.recipient.blockCounterpart(pair.relationId);

        await expectProblem(callRoute(pair), 'target_not_found');
    });
});

describe('the preview', () => {
    test.each([
        [30, true],
        [31, false],
    ])('of a 30-year-old for minAge=%s has meetsMinAge=%s', async (minAge, meetsMinAge) => {
        const pair = await createExpiredRelation();
        await pair.requester.setCriteria({ minAge });

        expect(await previewRecipient(pair)).toMatchObject({ meetsMinAge });
    });

    test("shows the counterpart's required categories", async () => {
        const pair = await createExpiredRelation();
        await pair.recipient.setCriteria({ requiredCategories: ['email'] });

        expect(await previewRecipient(pair)).toMatchObject({ requiredCategories: ['email'] });
    });

    test("hides the counterpart's later name change", async () => {
        const pair = await createExpiredRelation();
        await api.createMember({ ...pair.recipient.person, givenName: 'Mira' });

        expect(await previewRecipient(pair)).toMatchObject({ firstName: 'Maja' });
    });
});
