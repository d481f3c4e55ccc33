import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildCodeUrl, formatCode, generateCode, parseCode } from '../../src/index.ts';
import { assertProperty } from '../assertProperty.ts';

describe('parseCode', () => {
    test.each([
        ['lower case', '7kq4m201'],
        ['spaces and a hyphen', ' 7KQ4 - M201 '],
        ['an en dash', '7KQ4–M201'],
        ['O for 0 and I for 1', '7KQ4M2OI'],
        ['L for 1', '7KQ4M20l'],
        ['full-width characters', '７ＫＱ４Ｍ２０１'],
        ['a link with a query', 'https://ambocard.example/t/7KQ4M201?source=chat'],
        ['a link inside a message', 'My ratings: https://ambocard.example/t/7KQ4M201. Thanks!'],
    ])('reads %s', (_description, input) => {
        expect(parseCode('trust', input)).toBe('7KQ4M201');
    });

    test.each([
        ['an empty input', ''],
        ['a missing character', '7KQ4M20'],
        ['an extra character', '7KQ4M2011'],
        ['a message of more than 2,000 characters', 'https://ambocard.example/t/7KQ4M201'.padEnd(2_001, '.')],
        ['the excluded letter U', '7KQ4M20U'],
        ['the link of another kind of code', 'https://ambocard.example/i/7KQ4M201'],
    ])('returns null for %s', (_description, input) => {
        expect(parseCode('trust', input)).toBeNull();
    });
});

test('formatCode writes groups of four characters', () => {
    expect(formatCode('7KQ4M201ABCD')).toBe('7KQ4-M201-ABCD');
});

test('generateCode maps the byte values evenly onto 32 characters', () => {
    const codes = Array.from({ length: 256 }, (_element, byte) =>
        generateCode('trust', (byteCount) => new Uint8Array(byteCount).fill(byte))
    );

    const frequencies = [...Map.groupBy(codes, (code) => code).values()].map((group) => group.length);

    expect(frequencies).toEqual(Array(32).fill(8));
});

describe.each(['invite', 'trust'])('a generated %s code', (kind) => {
    const codeArbitrary = fc
        .uint8Array({ minLength: 12, maxLength: 12 })
        .map((bytes) => generateCode(kind, (byteCount) => bytes.slice(0, byteCount)));

    test('is parsed from its display form', async () => {
        await assertProperty(fc.property(codeArbitrary, (code) => parseCode(kind, formatCode(code)) === code));
    });

    test('is parsed from its link', async () => {
        await assertProperty(
            fc.property(
                codeArbitrary,
                (code) => parseCode(kind, buildCodeUrl(kind, 'https://ambocard.example', code)) === code
            )
        );
    });
});
