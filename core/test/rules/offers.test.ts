import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    areOffersEqual,
    createOffer,
    FIELD_CATEGORIES,
    getAgreedCategories,
    getRelationPurpose,
    wouldEndRelation,
} from '../../src/index.ts';
import { assertProperty } from '../assertProperty.ts';

function buildOffer(categories, overrides = {}) {
    const fields = categories.map((category) => ({ category, label: 'Private label', value: 'Private value' }));

    return createOffer({ name: 'Private name', purpose: 'business', durationDays: 30, ...overrides }, fields);
}

test('createOffer exposes only the categories, their counts and the terms', () => {
    expect(buildOffer(['email', 'phone', 'phone'])).toEqual({
        categories: [
            { category: 'phone', fieldCount: 2 },
            { category: 'email', fieldCount: 1 },
        ],
        purpose: 'business',
        durationDays: 30,
    });
});

describe('areOffersEqual', () => {
    test('ignores the order of the fields', () => {
        expect(areOffersEqual(buildOffer(['email', 'phone']), buildOffer(['phone', 'email']))).toBe(true);
    });

    test.each([
        ['category', buildOffer(['email'])],
        ['field count', buildOffer(['phone', 'phone'])],
        ['purpose', buildOffer(['phone'], { purpose: 'personal' })],
        ['duration', buildOffer(['phone'], { durationDays: null })],
    ])('detects a changed %s', (_description, changedOffer) => {
        expect(areOffersEqual(buildOffer(['phone']), changedOffer)).toBe(false);
    });
});

test.each([
    ['two business cards', { purpose: 'business' }, 'business'],
    ['a business card and a personal card', { purpose: 'personal' }, 'personal'],
    ['a business card that has no answer yet', null, 'business'],
])('getRelationPurpose combines %s', (_description, secondCard, expected) => {
    expect(getRelationPurpose([{ purpose: 'business' }, secondCard])).toBe(expected);
});

test('getAgreedCategories keeps the categories that were both requested and supplied', () => {
    expect(getAgreedCategories(['address', 'phone'], buildOffer(['phone', 'email']))).toEqual(['phone']);
});

describe('wouldEndRelation', () => {
    test.each([
        ['is true when the side becomes empty', [], [], true],
        ['is true when an agreed category is lost', ['phone'], ['email'], true],
        ['is false while the agreed categories remain', ['phone'], ['phone'], false],
    ])('%s', (_description, ownAgreedCategories, remainingCategories, expected) => {
        expect(wouldEndRelation({ ownAgreedCategories }, remainingCategories)).toBe(expected);
    });

    test('is false for the card that activated the relation', async () => {
        const categoriesArbitrary = fc.array(fc.constantFrom(...FIELD_CATEGORIES), { minLength: 1 });

        await assertProperty(
            fc.property(categoriesArbitrary, categoriesArbitrary, (requestedCategories, cardCategories) => {
                const ownAgreedCategories = getAgreedCategories(requestedCategories, buildOffer(cardCategories));

                expect(wouldEndRelation({ ownAgreedCategories }, cardCategories)).toBe(false);
            })
        );
    });
});
