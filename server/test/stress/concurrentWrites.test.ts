import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/testApi.ts';
import { selectCard } from '../support/testMember.ts';

const api = setUpTestApi();

/** Returns writes that lock the same members, relations and cards, as `[routeName, input]`. */
function listWrites({ relationId, card, pastCard, counterpartInvite }) {
    const params = { id: relationId };
    const [field] = card.fields;
    const target = { inviteCode: counterpartInvite.code };

    return [
        ['putField', { params: field, body: { ...field, label: 'Work', baseVersion: field.version } }],
        ['deleteField', { params: field, query: { endRelationIds: [relationId] } }],
        ['putCard', { params: card, body: { ...card, purpose: 'personal', baseVersion: card.version } }],
        ['deleteCard', { params: pastCard }],
        ['putCriteria', { body: { requiredCategories: [], minRating: null, minAge: 18 } }],
        ['createRelation', { body: { ...selectCard(card), id: randomUUID(), target } }],
        ['changeRelationCard', { params, body: selectCard(pastCard) }],
        ['updateRelationSettings', { params, body: { note: 'Cyclist' } }],
        ['putRating', { params, body: { reliability: 4, honesty: 5, communication: 3, respect: 4 } }],
        ['endRelation', { params }],
        ['blockCounterpart', { params }],
        ['reportCounterpart', { params, body: { reason: 'Spam' } }],
        ['startNearbyVisibility'],
        ['putPushToken', { body: { token: `ExpoPushToken[${relationId}]` } }],
        ['deleteSession', { params: { id: 'current' } }],
        ['deleteAccount'],
    ];
}

/** Returns both sides of a pair that has a past relation and an active one that can be rated. */
async function createSides() {
    const past = await api.createActiveRelation();
    await past.requester.endRelation(past.relationId);
    const active = await api.createActiveRelation({ requester: past.requester, recipient: past.recipient });
    await api.shiftTime({ hours: 24 });

    const createSide = async (member, counterpart, card, pastCard) => ({
        member,
        card,
        pastCard,
        relationId: active.relationId,
        counterpartInvite: await counterpart.createInvite(),
    });

    return [
        await createSide(active.requester, active.recipient, active.requesterCard, past.requesterCard),
        await createSide(active.recipient, active.requester, active.recipientCard, past.recipientCard),
    ];
}

test('no combination of simultaneous writes by a pair fails with 5xx', { timeout: 180_000 }, async () => {
    const property = fc.property(fc.gen(), async (generate) => {
        const sides = await createSides();
        const writes = sides.flatMap((side) => listWrites(side).map((write) => [side.member, ...write]));
        const indexes = generate(fc.shuffledSubarray, [...writes.keys()], { minLength: 10, maxLength: 10 });

        const results = await Promise.all(
            indexes.map(async (index) => {
                const [member, routeName, input] = writes[index];
                const { statusCode } = await member.send(routeName, input, { 'idempotency-key': randomUUID() });

                return { routeName, statusCode };
            })
        );

        expect(results.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
    });

    // Shrinking cannot reproduce an interleaving.
    await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
