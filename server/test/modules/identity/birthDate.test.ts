import { expect, test } from 'vitest';
import { parseBirthDate } from '../../../src/modules/identity/birthDate.ts';

test.each([
    ['2000-02-29', 'YYYY-MM-DD', '2000-02-29'],
    ['01.11.1978', 'DD.MM.YYYY', '1978-11-01'],
    ['197811010000', 'YYYYMMDDNNNN', '1978-11-01'],
    ['197812910000', 'YYYYMMDDNNNN', '1978-12-31'],
])('reads "%s" in the format %s as %s', (text, format, expected) => {
    expect(parseBirthDate(text, format)).toBe(expected);
});

test.each([
    ['only a year', '1978', 'YYYY-MM-DD'],
    ['a withheld year', '0000-11-01', 'YYYY-MM-DD'],
    ['a day that the month lacks', '2001-02-29', 'YYYY-MM-DD'],
    ['a day offset outside an identity number', '1978-11-61', 'YYYY-MM-DD'],
    ['another format', '1978-11-01', 'DD.MM.YYYY'],
    ['a coordination number with an unknown day', '197811600000', 'YYYYMMDDNNNN'],
    ['an identity number without a century', '7811010000', 'YYYYMMDDNNNN'],
])('refuses %s', (_description, text, format) => {
    expect(parseBirthDate(text, format)).toBeUndefined();
});
