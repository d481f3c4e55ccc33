import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

/** The recipient shares a phone number, which was requested, and an e-mail address, which was not. */
async function createRelationWithAgreedPhone() {
    const pair = await api.createActiveRelation({
        request: { requestedCategories: ['phone'] },
        recipientCard: { categories: ['phone', 'email'] },
    });
    const [phone, email] = pair.recipientCard.fields;

    return { ...pair, phone, email };
}

function getRemainingDays(relation) {
    return Math.round((Date.parse(relation.expiresAt) - Date.now()) / 86_400_000);
}

describe.each([
    [
        'editing the card',
        ({ recipient, recipientCard, email }, endRelationIds) =>
            recipient.editCard(recipientCard, { fieldIds: [email.id], endRelationIds }),
    ],
    [
        'deleting the field',
        ({ recipient, phone }, endRelationIds) =>
            recipient.call('deleteField', { params: { id: phone.id }, query: { endRelationIds } }),
    ],
    [
        'changing the card',
        async ({ recipient, relationId, email }, endRelationIds) =>
            recipient.changeCard(relationId, await recipient.createCard({ fieldIds: [email.id] }), { endRelationIds }),
    ],
])('removing an agreed category by %s', (_description, removePhone) => {
    test('is refused without confirmation, and changes nothing', async () => {
        const pair = await createRelationWithAgreedPhone();

        await expectProblem(removePhone(pair, []), 'relation_end_confirmation_required', {
            relationIds: [pair.relationId],
        });

        expect((await pair.requester.getRelation(pair.relationId)).fields).toEqual([pair.phone, pair.email]);
    });

    test('ends the relation once confirmed', async () => {
        const pair = await createRelationWithAgreedPhone();

        await removePhone(pair, [pair.relationId]);

        expect(await pair.requester.getRelation(pair.relationId)).toMatchObject({ status: 'ended', fields: [] });
    });
});

describe('editing a card in use', () => {
    test('keeps the relation when the removed category was not agreed, even if its ID is confirmed', async () => {
        const { requester, recipient, recipientCard, relationId, phone } = await createRelationWithAgreedPhone();

        await recipient.editCard(recipientCard, { fieldIds: [phone.id], endRelationIds: [relationId] });

        expect(await requester.getRelation(relationId)).toMatchObject({ status: 'active', fields: [phone] });
    });

    test('does not change the expiry of an active relation', async () => {
        const { requester, requesterCard, relationId } = await api.createActiveRelation();

        await requester.editCard(requesterCard, { durationDays: 1 });

        expect((await requester.getRelation(relationId)).expiresAt).toBeNull();
    });

    test("updates the relation's purpose", async () => {
        const { requester, recipient, requesterCard, relationId } = await api.createActiveRelation();

        await requester.editCard(requesterCard, { purpose: 'personal' });

        expect((await recipient.getRelation(relationId)).purpose).toBe('personal');
    });
});

test.each(['createPendingRelation', 'createActiveRelation'])(
    'deleting the last field after %s needs confirmation',
    async (factoryName) => {
        const { requester, requesterCard } = await api[factoryName]();

        await expectProblem(
            requester.call('deleteField', { params: { id: requesterCard.fieldIds[0] } }),
            'relation_end_confirmation_required'
        );
    }
);

test("the recipient's required categories become the requester's agreed categories", async () => {
    const recipient = await api.createMember();
    await recipient.setCriteria({ requiredCategories: ['phone'] });

    const { requester, relationId } = await api.createActiveRelation({
        recipient,
        requesterCard: { categories: ['phone', 'email'] },
    });

    expect((await requester.getRelation(relationId)).ownAgreedCategories).toEqual(['phone']);
});

describe('Change my card', () => {
    test('replaces the fields that the counterpart reads', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();
        const card = await requester.createCard({ categories: ['email'] });

        await requester.changeCard(relationId, card);

        expect((await recipient.getRelation(relationId)).fields).toEqual(card.fields);
    });

    test('lets one member shorten the relation', async () => {
        const { requester, relationId } = await api.createActiveRelation();

        const relation = await requester.changeCard(relationId, await requester.createCard({ durationDays: 2 }));

        expect(getRemainingDays(relation)).toBe(2);
    });

    test('does not let one member extend the relation', async () => {
        const { requester, relationId } = await api.createActiveRelation({ requesterCard: { durationDays: 7 } });

        const relation = await requester.changeCard(relationId, await requester.createCard({ durationDays: 30 }));

        expect(getRemainingDays(relation)).toBe(7);
    });

    test('lets both members extend the relation together', async () => {
        const { requester, recipient, recipientCard, relationId } = await api.createActiveRelation({
            requesterCard: { durationDays: 7 },
        });
        await requester.changeCard(relationId, await requester.createCard({ durationDays: 30 }));

        const relation = await recipient.changeCard(relationId, recipientCard);

        expect(getRemainingDays(relation)).toBe(30);
    });

    test('cannot revive an expired relation', async () => {
        const { requester, requesterCard, relationId } = await api.createActiveRelation({
            requesterCard: { durationDays: 1 },
        });
        await api.shiftTime({ days: 1 });

        await expectProblem(requester.changeCard(relationId, requesterCard), 'relation_not_active');
    });

    test("cannot stand in for the recipient's answer", async () => {
        const { recipient, recipientCard, relationId } = await api.createPendingRelation();

        await expectProblem(recipient.changeCard(relationId, recipientCard), 'relation_not_active');
    });
});
