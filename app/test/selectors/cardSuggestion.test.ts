import { suggestCard } from '../../src/selectors/cardSuggestion.ts';
import { buildCard, buildProfile, SAMPLE_CARDS } from '../support/factories.ts';

test('prefers a card that covers the required categories to one of the same purpose', () => {
    expect(suggestCard(buildProfile(), ['email'], 'personal')).toEqual(SAMPLE_CARDS.business);
});

test('prefers a card of the same purpose', () => {
    expect(suggestCard(buildProfile(), ['phone'], 'business')).toEqual(SAMPLE_CARDS.business);
});

test('otherwise prefers the smallest card with a contact detail', () => {
    expect(suggestCard(buildProfile(), [])).toEqual(SAMPLE_CARDS.social);
});

test('never suggests an empty card', () => {
    expect(suggestCard(buildProfile({ cards: [buildCard({ fieldIds: [] })] }), [])).toBeUndefined();
});

test.each([[[]], [['phone']]])('does not fall back on the Dating preset for the categories %j', (categories) => {
    expect(suggestCard(buildProfile({ cards: [SAMPLE_CARDS.dating] }), categories)).toBeUndefined();
});

test('suggests the Dating preset when no other card covers the required categories', () => {
    expect(suggestCard(buildProfile(), ['age'])).toEqual(SAMPLE_CARDS.dating);
});
