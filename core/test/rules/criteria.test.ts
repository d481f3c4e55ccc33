import { describe, expect, test } from 'vitest';
import { findUnmetCriteria, meetsMinAge } from '../../src/index.ts';
import { buildCriteria, buildRatingSummary } from '../factories.ts';

function buildCandidate(overrides = {}) {
    return { offeredCategories: ['email'], ratingSummary: buildRatingSummary(), meetsMinAge: true, ...overrides };
}

describe('findUnmetCriteria', () => {
    test('passes an unrated candidate when every criterion is off', () => {
        expect(findUnmetCriteria(buildCriteria(), buildCandidate())).toEqual([]);
    });

    test.each([
        ['passes a card with every required category', ['phone', 'email', 'social'], []],
        ['fails a card that lacks a required category', ['email'], ['requiredCategories']],
        ['skips the required categories before a card is offered', null, []],
    ])('%s', (_description, offeredCategories, expected) => {
        const criteria = buildCriteria({ requiredCategories: ['phone', 'email'] });

        expect(findUnmetCriteria(criteria, buildCandidate({ offeredCategories }))).toEqual(expected);
    });

    test.each([
        ['passes an average equal to minRating', { ratingCount: 3, average: 4.2 }, []],
        ['fails an average below minRating', { ratingCount: 3, average: 4.1 }, ['minRating']],
        ['fails a top average from only two ratings', { ratingCount: 2, average: 5 }, ['minRating']],
    ])('%s', (_description, summary, expected) => {
        const candidate = buildCandidate({ ratingSummary: buildRatingSummary(summary) });

        expect(findUnmetCriteria(buildCriteria({ minRating: 4.2 }), candidate)).toEqual(expected);
    });

    test('lists every criterion that fails', () => {
        const criteria = buildCriteria({ requiredCategories: ['phone'], minRating: 1, minAge: 30 });

        expect(findUnmetCriteria(criteria, buildCandidate({ meetsMinAge: false }))).toEqual([
            'requiredCategories',
            'minRating',
            'minAge',
        ]);
    });
});

test.each([
    [29, 30, false],
    [30, 30, true],
    [13, null, true],
])('meetsMinAge with age=%i and minAge=%s is %s', (age, minAge, expected) => {
    expect(meetsMinAge(age, minAge)).toBe(expected);
});
