import { expect, test } from 'vitest';
import { criteriaSchema } from '../../src/index.ts';
import { buildCriteria } from '../factories.ts';
import { getIssueMessages } from './getIssueMessages.ts';

test('criteria accept every minRating from 1.0 to 5.0 in steps of 0.1', () => {
    for (let tenths = 10; tenths <= 50; tenths++) {
        expect(getIssueMessages(criteriaSchema, buildCriteria({ minRating: tenths / 10 }))).toEqual([]);
    }
});

test.each([0.9, 5.1, 4.25])('criteria refuse minRating=%s', (minRating) => {
    expect(getIssueMessages(criteriaSchema, buildCriteria({ minRating }))).toEqual(['min_rating_invalid']);
});

test.each([null, 13, 99])('criteria accept minAge=%s', (minAge) => {
    expect(getIssueMessages(criteriaSchema, buildCriteria({ minAge }))).toEqual([]);
});

test.each([12, 100, 18.5])('criteria refuse minAge=%s', (minAge) => {
    expect(getIssueMessages(criteriaSchema, buildCriteria({ minAge }))).toEqual(['min_age_invalid']);
});
