import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countCodePoints, isStorableText, normalizeMultilineText, normalizeSingleLineText } from '../../src/index.ts';
import { assertProperty } from '../assertProperty.ts';

const textArbitrary = fc.string({
    unit: fc.oneof(
        fc.constantFrom(...'a \t\r\n\u0007\u00a0\u0301\u0316\u200b\u200d\u2028\ufeff'),
        fc.string({ unit: 'binary', maxLength: 1 })
    ),
    maxLength: 30,
});

describe('normalizeMultilineText', () => {
    test.each([
        ['converts each kind of line break', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
        ['keeps an empty line', 'a\n\nb', 'a\n\nb'],
        ['trims each line', ' a \n b ', 'a\nb'],
        ['collapses spaces, tabs and no-break spaces', 'a \t\u00a0b', 'a b'],
        ['removes a control character', 'a\u001bb', 'ab'],
        ['removes a right-to-left override', 'a\u202eb', 'ab'],
        ['keeps the non-joiner in a Persian word', 'می\u200cروم', 'می\u200cروم'],
        ['composes a letter and its accent', 'e\u0301', '\u00e9'],
        ['empties text that has no visible character', '\u3164\u2800\u200d', ''],
    ])('%s', (_description, input, expected) => {
        expect(normalizeMultilineText(input)).toBe(expected);
    });

    test('does not sort a stack of more than 30 combining marks', () => {
        const text = `a${'\u0301\u0316'.repeat(16)}`;

        expect(normalizeMultilineText(text)).toBe(text);
    });
});

test('normalizeSingleLineText joins lines with one space', () => {
    expect(normalizeSingleLineText('a \n\n b')).toBe('a b');
});

test.each(Object.entries({ normalizeMultilineText, normalizeSingleLineText }))(
    '%s is idempotent',
    async (_name, normalizeText) => {
        await assertProperty(
            fc.property(textArbitrary.map(normalizeText), (text) => {
                expect(normalizeText(text)).toBe(text);
            })
        );
    }
);

test('countCodePoints counts a surrogate pair once', () => {
    expect(countCodePoints('a🚲')).toBe(2);
});

test.each([
    ['accepts a surrogate pair', '🚲', true],
    ['refuses an unpaired surrogate', '\udeb2', false],
    ['refuses NUL', '\0', false],
])('isStorableText %s', (_description, text, expected) => {
    expect(isStorableText(text)).toBe(expected);
});
