import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addFullDays, calculateAge, getAgeBand, isAcrossAdultAge } from '../../src/index.ts';
import { assertProperty } from '../assertProperty.ts';

describe('calculateAge', () => {
    test.each([
        ['just before the birthday', '1992-05-13', '2026-05-12T23:59:59Z', 33],
        ['on the birthday', '1992-05-13', '2026-05-13T00:00:00Z', 34],
        ['on a local birthday that has not begun in UTC', '1992-05-13', '2026-05-13T01:00:00+02:00', 33],
        ['on 28 February after a birth on a leap day', '2008-02-29', '2026-02-28T12:00:00Z', 17],
        ['on 1 March after a birth on a leap day', '2008-02-29', '2026-03-01T00:00:00Z', 18],
    ])('counts whole years %s', (_description, birthDate, now, expected) => {
        expect(calculateAge(birthDate, new Date(now))).toBe(expected);
    });

    test('advances by four in any 1,461 days after the birth', async () => {
        const dateArbitrary = fc.date({
            min: new Date('1920-01-01'),
            max: new Date('2090-01-01'),
            noInvalidDate: true,
        });
        const birthDateArbitrary = dateArbitrary.map((date) => date.toISOString().slice(0, 10));

        await assertProperty(
            fc.property(birthDateArbitrary, dateArbitrary, (birthDate, now) => {
                fc.pre(new Date(birthDate) <= now);

                expect(calculateAge(birthDate, addFullDays(now, 1_461))).toBe(calculateAge(birthDate, now) + 4);
            })
        );
    });
});

test.each([
    [13, 17, '13–17'],
    [18, 24, '18–24'],
    [25, 34, '25–34'],
    [35, 44, '35–44'],
    [45, 54, '45–54'],
    [55, 64, '55–64'],
    [65, 120, '65+'],
])('getAgeBand puts %i and %i in %s', (lowestAge, highestAge, expected) => {
    expect([getAgeBand(lowestAge), getAgeBand(highestAge)]).toEqual([expected, expected]);
});

test.each([
    ['13–17', '18–24', true],
    ['65+', '13–17', true],
    ['13–17', '13–17', false],
    ['18–24', '65+', false],
])('isAcrossAdultAge of %s and %s is %s', (firstBand, secondBand, expected) => {
    expect(isAcrossAdultAge(firstBand, secondBand)).toBe(expected);
});
