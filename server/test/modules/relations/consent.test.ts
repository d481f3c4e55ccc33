import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

async function createCounterOffer() {
    const pair = await api.createPendingRelation({ request: { requestedCategories: ['email'] } });

    return { ...pair, relation: await pair.recipient.sendCounterOffer(pair.relation, pair.recipientCard) };
}

async function createMemberWithCriteria(criteria) {
    const member = await api.createMember();
    await member.setCriteria(criteria);

    return member;
}

describe('criteria', () => {
    describe.each([{ requiredCategories: ['email'] }, { minAge: 31 }, { minRating: 1 }])(
        'a request below %o',
        (criteria) => {
            test.each(['acceptRequest', 'sendCounterOffer'])('is refused by %s', async (action) => {
                const recipient = await createMemberWithCriteria(criteria);
                const { recipientCard, relation } = await api.createPendingRelation({ recipient });

                await expectProblem(recipient[action](relation, recipientCard), 'criteria_not_met');
            });

            test('is accepted with overrideCriteria', async () => {
                const recipient = await createMemberWithCriteria(criteria);
                const { recipientCard, relation } = await api.createPendingRelation({ recipient });

                expect(
                    await recipient.acceptRequest(relation, recipientCard, { overrideCriteria: true })
                ).toMatchObject({ status: 'active' });
            });
        }
    );

    test('a requester of exactly the minimum age meets it', async () => {
        const { relation } = await api.createActiveRelation({
            recipient: await createMemberWithCriteria({ minAge: 30 }),
        });

        expect(relation.status).toBe('active');
    });

    test("the requester's override does not apply to the recipient's criteria", async () => {
        const recipient = await createMemberWithCriteria({ minAge: 31 });

        await expectProblem(
            api.createActiveRelation({ recipient, request: { overrideCriteria: true } }),
            'criteria_not_met'
        );
    });

    test("the requester's own minimum age is checked at sending", async () => {
        const requester = await createMemberWithCriteria({ minAge: 31 });

        await expectProblem(api.createPendingRelation({ requester }), 'criteria_not_met');
    });

    test("a request always asks for the requester's required categories", async () => {
        const requester = await createMemberWithCriteria({ requiredCategories: ['phone'] });

        const { relation } = await api.createPendingRelation({
            requester,
            request: { requestedCategories: ['social'] },
        });

        expect(relation.requestedCategories).toEqual(['phone', 'social']);
    });
});

describe('accepting', () => {
    test('refuses a card that lacks a requested category', async () => {
        await expectProblem(api.createActiveRelation({ request: { requestedCategories: ['email'] } }), 'card_mismatch');
    });

    test('refuses an own card that gained a field since the preview', async () => {
        const { recipient, recipientCard, relation } = await api.createPendingRelation();
        const address = await recipient.createField('address');
        await recipient.editCard(recipientCard, { fieldIds: [...recipientCard.fieldIds, address.id] });

        await expectProblem(recipient.acceptRequest(relation, recipientCard), 'card_changed');
    });

    test.each([{ durationDays: 3 }, { purpose: 'personal' }])('refuses terms that changed to %o', async (changes) => {
        const { requester, recipient, requesterCard, recipientCard, relation } = await api.createPendingRelation();
        await requester.editCard(requesterCard, changes);

        await expectProblem(recipient.acceptRequest(relation, recipientCard), 'terms_changed');
    });

    test('succeeds after the offered card was only renamed', async () => {
        const { requester, recipient, requesterCard, recipientCard, relation } = await api.createPendingRelation();
        await requester.editCard(requesterCard, { name: 'Office' });

        expect(await recipient.acceptRequest(relation, recipientCard)).toMatchObject({ status: 'active' });
    });

    test('against a concurrent card edit never activates on the edited terms', { repeats: 10 }, async () => {
        const { requester, recipient, requesterCard, recipientCard, relation } = await api.createPendingRelation();

        await Promise.allSettled([
            recipient.acceptRequest(relation, recipientCard),
            requester.editCard(requesterCard, { durationDays: 3 }),
        ]);

        expect((await recipient.getRelation(relation.id)).expiresAt).toBeNull();
    });

    test('against a concurrent withdrawal leaves the relation ended', { repeats: 10 }, async () => {
        const { requester, recipient, recipientCard, relation } = await api.createPendingRelation();

        await Promise.allSettled([
            recipient.acceptRequest(relation, recipientCard),
            requester.endRelation(relation.id),
        ]);

        expect(await recipient.getRelation(relation.id)).toMatchObject({ status: 'ended', fields: [] });
    });
});

describe('a counter-offer', () => {
    test("passes the turn to the requester, who still lacks the recipient's legal name", async () => {
        const { requester, relationId } = await createCounterOffer();

        expect(await requester.getRelation(relationId)).toMatchObject({
            status: 'pending',
            responder: 'self',
            counterpart: { legalName: null },
            counterpartOffer: { categories: [{ category: 'phone', fieldCount: 1 }] },
        });
    });

    test('activates the relation when the requester accepts it', async () => {
        const { requester, requesterCard, recipientCard, relation } = await createCounterOffer();

        expect(await requester.acceptRequest(relation, requesterCard)).toMatchObject({
            status: 'active',
            fields: recipientCard.fields,
        });
    });

    test('can be declined by the requester', async () => {
        const { requester, relationId } = await createCounterOffer();

        expect(await requester.declineRequest(relationId)).toMatchObject({ status: 'declined' });
    });

    test('cannot be accepted with another card', async () => {
        const { requester, relation } = await createCounterOffer();

        await expectProblem(requester.acceptRequest(relation, await requester.createCard()), 'card_changed');
    });

    test('cannot be accepted by its sender', async () => {
        const { recipient, recipientCard, relation } = await createCounterOffer();

        await expectProblem(recipient.acceptRequest(relation, recipientCard), 'member_not_responder');
    });

    test('cannot be answered with another counter-offer', async () => {
        const { requester, requesterCard, relation } = await createCounterOffer();

        await expectProblem(requester.sendCounterOffer(relation, requesterCard), 'counter_offer_exists');
    });

    test("is cleared by a change to the requester's offer", async () => {
        const { requester, recipient, requesterCard, relationId } = await createCounterOffer();

        await requester.editCard(requesterCard, { durationDays: 3 });

        expect(await recipient.getRelation(relationId)).toMatchObject({ responder: 'self', ownCardId: null });
    });

    test("can answer the requester's changed offer, although the earlier offer had one", async () => {
        const { requester, recipient, requesterCard, recipientCard, relationId } = await createCounterOffer();
        await requester.editCard(requesterCard, { durationDays: 3 });

        const relation = await recipient.sendCounterOffer(await recipient.getRelation(relationId), recipientCard);

        expect(relation.responder).toBe('counterpart');
    });

    test('lapses 7 days after the original request', async () => {
        const { recipient, recipientCard, relation } = await api.createPendingRelation();
        await api.shiftTime({ days: 6 });
        await recipient.sendCounterOffer(relation, recipientCard);

        await api.shiftTime({ days: 1 });

        expect((await recipient.getRelation(relation.id)).status).toBe('expired');
    });

    test('needs new consent after its card is edited', async () => {
        const { requester, recipient, requesterCard, recipientCard, relation } = await createCounterOffer();

        await recipient.editCard(recipientCard, { durationDays: 3 });

        await expectProblem(requester.acceptRequest(relation, requesterCard), 'terms_changed');
    });
});
