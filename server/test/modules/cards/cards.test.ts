import { LIMITS } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { getBirthDateForAge } from '../../support/testMember.ts';

const api = setUpTestApi();

describe('presets', () => {
    test('an adult starts with Business, Social and Dating, which holds the age field', async () => {
        const { cards, fields } = await (await api.createMember()).call('getProfile');

        expect(cards).toMatchObject([
            { name: 'Business', purpose: 'business', durationDays: null, fieldIds: [], preset: true },
            { name: 'Social', purpose: 'personal', durationDays: 7, fieldIds: [], preset: true },
            { name: 'Dating', purpose: 'personal', durationDays: 7, fieldIds: [fields[0].id], preset: true },
        ]);
    });

    test('a minor starts without Dating', async () => {
        const { cards } = await (await api.createMember({ birthDate: getBirthDateForAge(17) })).call('getProfile');

        expect(cards.map((card) => card.presetKey)).toEqual(['business', 'social']);
    });

    test('a preset cannot be deleted', async () => {
        const member = await api.createMember();
        const { cards } = await member.call('getProfile');

        await expectProblem(member.call('deleteCard', { params: { id: cards[0].id } }), 'preset_locked');
    });

    test('an empty preset cannot be offered', async () => {
        const member = await api.createMember();
        const { cards } = await member.call('getProfile');
        const invite = await (await api.createMember()).createInvite();

        await expectProblem(member.sendRequest({ inviteCode: invite.code }, cards[0]), 'card_empty');
    });
});

describe('saving a card', () => {
    test.each([
        [{ fieldIds: [] }, 'card_fields_empty'],
        [{ name: ' \u200b' }, 'card_name_empty'],
        [{ name: 'x'.repeat(41) }, 'card_name_too_long'],
        [{ durationDays: 0 }, 'duration_invalid'],
        [{ durationDays: 366 }, 'duration_invalid'],
    ])('refuses %o with %s', async (properties, code) => {
        const member = await api.createMember();

        await expectProblem(member.createCard(properties), 'invalid_input', { issues: [{ code }] });
    });

    test('counts the name in code points', async () => {
        const name = '🚲'.repeat(40);

        expect(await (await api.createMember()).createCard({ name })).toMatchObject({ name });
    });

    test("refuses a counterpart's field", async () => {
        const { recipient, requesterCard } = await api.createActiveRelation();

        await expectProblem(recipient.createCard({ fieldIds: requesterCard.fieldIds }), 'field_not_found');
    });

    test.each([1, undefined])("treats a counterpart's card as unknown, with baseVersion=%s", async (baseVersion) => {
        const { recipient, requesterCard, recipientCard } = await api.createActiveRelation();

        await expectProblem(
            recipient.editCard(requesterCard, { fieldIds: recipientCard.fieldIds, baseVersion }),
            'card_not_found'
        );
    });

    test('refuses a stale baseVersion', async () => {
        const member = await api.createMember();
        const card = await member.createCard();
        await member.editCard(card, { name: 'First edit' });

        await expectProblem(member.editCard(card, { name: 'Second edit' }), 'version_conflict');
    });

    test('refuses a card past the limit', async () => {
        const member = await api.createMember();
        const { cards, fields } = await member.call('getProfile');

        for (let cardCount = cards.length; cardCount < LIMITS.cardsPerMember; cardCount++) {
            await member.createCard({ fieldIds: [fields[0].id] });
        }

        await expectProblem(member.createCard(), 'limit_exceeded', { limit: { name: 'cardsPerMember' } });
    });
});

describe('deleting a card', () => {
    test('names the open relations that use it', async () => {
        const { requester, requesterCard, relationId } = await api.createPendingRelation();

        await expectProblem(requester.call('deleteCard', { params: { id: requesterCard.id } }), 'card_in_use', {
            relationIds: [relationId],
        });
    });

    test('succeeds once its relation has expired', async () => {
        const { requester, requesterCard } = await api.createActiveRelation({ requesterCard: { durationDays: 1 } });
        await api.shiftTime({ days: 1 });

        await requester.call('deleteCard', { params: { id: requesterCard.id } });

        const { cards } = await requester.call('getProfile');
        expect(cards.filter((card) => !card.preset)).toEqual([]);
    });
});
