import { expect, test } from 'vitest';
import { buildRatingRequestUrl, trustShareInputSchema } from '../../src/index.ts';
import { getIssueMessages } from './getIssueMessages.ts';

test.each([
    ['accepts', 24, true],
    ['accepts', 168, true],
    ['refuses', 48, false],
])('a trust share %s %i hours', (_description, durationHours, expected) => {
    expect(trustShareInputSchema.safeParse({ durationHours }).success).toBe(expected);
});

test('a trust share refuses a label of 61 characters', () => {
    const input = { durationHours: 24, recipientLabel: 'a'.repeat(61) };

    expect(getIssueMessages(trustShareInputSchema, input)).toEqual(['recipient_label_too_long']);
});

test.each([
    ['', 'https://ambocard.example/rating-request'],
    ['Åsa & co #1', 'https://ambocard.example/rating-request?label=%C3%85sa%20%26%20co%20%231'],
])('the rating request for the label %j is %s', (label, expected) => {
    expect(buildRatingRequestUrl('https://ambocard.example', label)).toBe(expected);
});
