import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { areMutuallyVisible } from '../../src/index.ts';
import { assertProperty } from '../assertProperty.ts';
import { buildCriteria, buildRatingSummary } from '../factories.ts';

function buildCandidate(overrides = {}) {
    return { ...buildCriteria(), age: 30, ratingSummary: buildRatingSummary(), cardedCategories: [], ...overrides };
}

test.each([
    ['two adults without criteria', {}, {}],
    ['two minors', { age: 13 }, { age: 17 }],
    ['a member with a card of a required category', { requiredCategories: ['phone'] }, { cardedCategories: ['phone'] }],
    ['a member without children, although children are required', { requiredCategories: ['children'] }, {}],
])('Nearby shows %s', (_description, first, second) => {
    expect(areMutuallyVisible(buildCandidate(first), buildCandidate(second))).toBe(true);
});

test.each([
    ['a minor from an adult', { age: 18 }, { age: 17 }],
    ['a member below minAge', { minAge: 25 }, { age: 24 }],
    ['an unrated member when minRating is set', { minRating: 1 }, {}],
    ['a member without a card of a required contact category', { requiredCategories: ['phone'] }, {}],
])('Nearby hides %s', (_description, first, second) => {
    expect(areMutuallyVisible(buildCandidate(first), buildCandidate(second))).toBe(false);
});

test('visibility is symmetric', async () => {
    const candidateArbitrary = fc
        .record({
            age: fc.integer({ min: 13, max: 40 }),
            minAge: fc.option(fc.integer({ min: 13, max: 30 })),
            requiredCategories: fc.subarray(['phone', 'children']),
            cardedCategories: fc.subarray(['phone', 'children']),
        })
        .map(buildCandidate);

    await assertProperty(
        fc.property(candidateArbitrary, candidateArbitrary, (first, second) => {
            expect(areMutuallyVisible(first, second)).toBe(areMutuallyVisible(second, first));
        })
    );
});
