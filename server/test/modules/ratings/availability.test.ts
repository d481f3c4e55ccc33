import { expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { buildRating, putRating } from './ratingActions.ts';

const api = setUpTestApi();

test('refuses a rating before the relation has lasted 24 hours', async () => {
    const { requester, relationId } = await api.createActiveRelation();

    await api.shiftTime({ hours: 23, minutes: 55 });

    await expectProblem(putRating(requester, relationId), 'rating_not_open');
});

test.each(['requester', 'recipient'])('accepts a rating from the %s after 24 hours', async (role) => {
    const pair = await api.createActiveRelation();

    await api.shiftTime({ hours: 24 });

    expect(await putRating(pair[role], pair.relationId)).toMatchObject({ ownRating: buildRating() });
});

test('counts the 24 hours from the acceptance, not from the request', async () => {
    const { recipient, recipientCard, relation } = await api.createPendingRelation();
    await api.shiftTime({ days: 2 });

    await recipient.acceptRequest(relation, recipientCard);

    await expectProblem(putRating(recipient, relation.id), 'rating_not_open');
});

test('refuses a rating of a request that lapsed', async () => {
    const { requester, relationId } = await api.createPendingRelation();

    await api.shiftTime({ days: 8 });

    await expectProblem(putRating(requester, relationId), 'rating_not_open');
});

test('refuses a rating of a relation that ended within 24 hours', async () => {
    const { requester, relationId } = await api.createActiveRelation();
    await requester.endRelation(relationId);

    await api.shiftTime({ days: 2 });

    await expectProblem(putRating(requester, relationId), 'rating_not_open');
});

test.each(['endRelation', 'blockCounterpart'])('accepts a rating after the ratee calls %s', async (action) => {
    const { requester, recipient, relationId } = await api.createActiveRelation();
    await api.shiftTime({ hours: 24 });

    await recipient[action](relationId);

    expect(await putRating(requester, relationId)).toMatchObject({ status: 'ended', ownRating: buildRating() });
});

test('accepts a rating of a 1-day relation that has expired', async () => {
    const { requester, relationId } = await api.createActiveRelation({ requesterCard: { durationDays: 1 } });

    await api.shiftTime({ days: 2 });

    expect(await putRating(requester, relationId)).toMatchObject({ status: 'expired', ownRating: buildRating() });
});

test('refuses a rating from a member outside the relation', async () => {
    const { relationId } = await api.createActiveRelation();
    await api.shiftTime({ hours: 24 });

    await expectProblem(putRating(await api.createMember(), relationId), 'relation_not_found');
});

test.each([0, 6, 4.5, '4', undefined])('refuses %j as a number of stars', async (starCount) => {
    const { requester, relationId } = await api.createActiveRelation();

    await expectProblem(putRating(requester, relationId, [starCount, 5, 5, 5]), 'invalid_input');
});
