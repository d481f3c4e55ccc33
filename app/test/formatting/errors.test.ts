import { API_ERRORS, INPUT_ERRORS, LIMITS } from '@ambocard/core';
import { formatError, formatProblem } from '../../src/formatting/errors.ts';
import { OutboxFullError } from '../../src/sync/outbox/outbox.ts';

const UNTRANSLATED_TEXT = /_|{{|\$t/;

test('has a text for every error code, input error and limit', () => {
    const problems = [
        ...Object.keys(API_ERRORS).map((code) => ({ code })),
        ...Object.keys(INPUT_ERRORS).map((code) => ({ code: 'invalid_input', issues: [{ code }] })),
        ...Object.entries(LIMITS).map(([name, value]) => ({ code: 'limit_exceeded', limit: { name, value } })),
    ];

    expect(problems.map(formatProblem).filter((text) => UNTRANSLATED_TEXT.test(text))).toEqual([]);
});

test('names the limit that the server reports', () => {
    const problem = { code: 'limit_exceeded', limit: { name: 'cardsPerMember', value: 100 } };

    expect(formatProblem(problem)).toMatch('at most 100 cards');
});

test('names the limit of the outbox', () => {
    expect(formatError(new OutboxFullError())).toMatch('5,000 changes');
});

test('uses a general text for a code from a later server version', () => {
    expect(formatProblem({ code: 'added_later' })).toMatch('Something went wrong');
});
