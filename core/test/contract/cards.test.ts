import { expect, test } from 'vitest';
import { cardInputSchema } from '../../src/index.ts';
import { buildIds } from '../factories.ts';
import { getIssueMessages } from './getIssueMessages.ts';

const CARD_INPUT = { name: 'Work', purpose: 'business', durationDays: 30, fieldIds: buildIds(1) };

test.each([
    ['a name of 40 characters', { name: 'a'.repeat(40) }],
    ['a permanent duration', { durationDays: null }],
    ['1 day', { durationDays: 1 }],
    ['365 days', { durationDays: 365 }],
])('a card accepts %s', (_description, overrides) => {
    expect(getIssueMessages(cardInputSchema, { ...CARD_INPUT, ...overrides })).toEqual([]);
});

test.each([
    ['an invisible name', { name: ' \u200b ' }, 'card_name_empty'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'card_name_too_long'],
    ['an empty field list', { fieldIds: [] }, 'card_fields_empty'],
    ['0 days', { durationDays: 0 }, 'duration_invalid'],
    ['366 days', { durationDays: 366 }, 'duration_invalid'],
    ['a fraction of a day', { durationDays: 1.5 }, 'duration_invalid'],
    ['a duration that is not a number', { durationDays: NaN }, 'duration_invalid'],
])('a card refuses %s', (_description, overrides, expectedErrorCode) => {
    expect(getIssueMessages(cardInputSchema, { ...CARD_INPUT, ...overrides })).toEqual([expectedErrorCode]);
});
