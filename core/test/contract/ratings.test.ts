import { expect, test } from 'vitest';
import { ratingSchema } from '../../src/index.ts';
import { getIssueMessages } from './getIssueMessages.ts';

const RATING = { reliability: 1, honesty: 5, communication: 3, respect: 4 };

test('a rating accepts 1 to 5 stars on each parameter', () => {
    expect(ratingSchema.parse(RATING)).toEqual(RATING);
});

test.each([0, 6, 3.5, undefined])('a rating refuses %s stars', (respect) => {
    expect(getIssueMessages(ratingSchema, { ...RATING, respect })).toEqual(['stars_invalid']);
});
