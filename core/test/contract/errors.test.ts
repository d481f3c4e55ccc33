import { expect, test } from 'vitest';
import { isApiErrorCode, isInputErrorCode, problemSchema } from '../../src/index.ts';

const CANDIDATE_CODES = ['card_in_use', 'value_empty', 'constructor'];

test('isApiErrorCode accepts only the codes of API errors', () => {
    expect(CANDIDATE_CODES.filter(isApiErrorCode)).toEqual(['card_in_use']);
});

test('isInputErrorCode accepts only the codes of input errors', () => {
    expect(CANDIDATE_CODES.filter(isInputErrorCode)).toEqual(['value_empty']);
});

test('problemSchema accepts a code from a later server', () => {
    const problem = { status: 409, code: 'added_later', title: 'A new conflict' };

    expect(problemSchema.parse(problem)).toEqual(problem);
});
