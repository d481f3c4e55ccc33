import * as fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import { FIELD_CATEGORIES, LIMITS, normalizeFieldValue } from '../../../src/index.ts';
import { assertProperty } from '../../assertProperty.ts';
import { FIELD_VALUE_CASES } from '../fieldValueCases.ts';

const acceptedCases = FIELD_VALUE_CASES.filter((testCase) => testCase.expected !== undefined);
const refusedCases = FIELD_VALUE_CASES.filter((testCase) => testCase.expectedErrorCode !== undefined);

const insertionArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0019 +@.:/%()<>"\'’İ\n\u0301\u200b\u200d'), maxLength: 3 }),
    fc.string({ unit: 'binary', maxLength: 2 })
);

/** Edits a valid input at random and keeps the accepted values, because random text is almost always refused. */
function createAcceptedValueArbitrary(category) {
    const inputs = acceptedCases.filter((testCase) => testCase.category === category).map(({ input }) => input);

    return fc
        .tuple(fc.constantFrom(...inputs), fc.nat(40), fc.nat(2), insertionArbitrary)
        .map(
            ([input, index, deleteCount, insertion]) =>
                input.slice(0, index) + insertion + input.slice(index + deleteCount)
        )
        .map((input) => normalizeFieldValue(category, input, 'SE'))
        .filter((result) => 'value' in result)
        .map((result) => result.value);
}

test.each(acceptedCases)('$category accepts $description', ({ category, input, expected }) => {
    expect(normalizeFieldValue(category, input, 'SE')).toEqual({ value: expected });
});

test.each(refusedCases)('$category refuses $description', ({ category, input, expectedErrorCode }) => {
    expect(normalizeFieldValue(category, input, 'SE')).toEqual({ errorCode: expectedErrorCode });
});

test.each(FIELD_CATEGORIES)('%s refuses combining marks that fill a request body', (category) => {
    const input = `a${'\u0301\u0316'.repeat(LIMITS.requestBodyBytes / 4)}`;

    expect(normalizeFieldValue(category, input, 'SE')).toEqual({ errorCode: 'value_too_long' });
});

describe('a phone number without a country code', () => {
    test("is read in the member's country, for every country", () => {
        for (const country of getCountries()) {
            const example = getExampleNumber(country, mobileExamples);

            expect(normalizeFieldValue('phone', example.formatNational(), country)).toEqual({ value: example.number });
        }
    });

    test("is refused when the member's country has no numbering plan", () => {
        expect(normalizeFieldValue('phone', '070-174 06 05', 'AQ')).toEqual({ errorCode: 'phone_country_unknown' });
    });
});

describe('an accepted value', () => {
    test.each(['phone', 'email', 'social', 'address', 'children', 'custom'])(
        'of %s normalizes to itself',
        async (category) => {
            await assertProperty(
                fc.property(createAcceptedValueArbitrary(category), (value) => {
                    expect(normalizeFieldValue(category, value, 'SE')).toEqual({ value });
                })
            );
        }
    );

    test.each([
        ['phone', /^\+[1-9]\d{1,14}$/],
        ['email', /^[^\s@<>,;]+@[^\s@A-Z]+\.[^\s@.A-Z]+$/],
        ['social', /^https:\/\/[^\s@/?#A-Z]+([/?#]\S*)?$/],
    ])('of %s matches %s', async (category, pattern) => {
        await assertProperty(fc.property(createAcceptedValueArbitrary(category), (value) => pattern.test(value)));
    });
});
