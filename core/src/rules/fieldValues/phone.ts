// Only the `max` metadata has the number ranges that reveal a missing or an extra digit.
import {
    isSupportedCountry,
    isValidPhoneNumber,
    parseIncompletePhoneNumber,
    parsePhoneNumberFromString,
    validatePhoneNumberLength,
    type CountryCode,
} from 'libphonenumber-js/max';
import type { InputErrorCode } from '../../contract/inputErrors.ts';
import type { NormalizationResult } from './normalizationResult.ts';
import {
    convertFullWidthCharacters,
    decodePercentEncoding,
    removeSentencePunctuation,
    unwrapValue,
} from './pastedText.ts';

/** A plus sign and 15 digits. */
const MAX_E164_LENGTH = 16;
const LENGTH_DIFFERENCES = [1, 2, 3, 4, 5, 6];

const SCHEME_OR_LABEL = /^(?:tel|telephone|telefon|tfn|phone|mob|mobile?|cell|sms|callto)[:. ]+(?:\/\/)?/i;
const SWEDISH_EXTENSION_LABEL = /anknytning|ankn/i;
const SEPARATORS = /[^\p{Nd}+(]+/gu;

const LENGTH_ERROR_CODES = {
    TOO_SHORT: 'phone_too_short',
    TOO_LONG: 'phone_too_long',
    INVALID_COUNTRY: 'phone_country_unknown',
    INVALID_LENGTH: 'phone_invalid',
    NOT_A_NUMBER: 'phone_invalid',
} as const;

/** Rewrites the notations that libphonenumber-js does not parse. */
function extractNumber(text: string): string {
    const decodedText = convertFullWidthCharacters(decodePercentEncoding(text) ?? text);

    return unwrapValue(removeSentencePunctuation(decodedText))
        .replace(SCHEME_OR_LABEL, '')
        .replace(SWEDISH_EXTENSION_LABEL, 'ext')
        .replace(/^\(\+/, '+(');
}

function hasTwoNumbers(number: string, country?: CountryCode): boolean {
    return [...number.matchAll(SEPARATORS)].some(
        (separator) =>
            isValidPhoneNumber(number.slice(0, separator.index), country) &&
            isValidPhoneNumber(number.slice(separator.index + separator[0].length), country)
    );
}

/** A slash after a whole number, "08-46 50 04/05", starts another. After an area code, "030/123456", it does not. */
function hasAlternativeEnding(number: string, country?: CountryCode): boolean {
    return number.includes('/') && isValidPhoneNumber(number.slice(0, number.lastIndexOf('/')), country);
}

/** Compares an invalid number with the nearest valid length in its own range, which is stricter than its country's. */
function findRangeLengthError(digits: string, country?: CountryCode): InputErrorCode | null {
    for (const digitCount of LENGTH_DIFFERENCES) {
        if (isValidPhoneNumber(digits + '1'.repeat(digitCount), country)) {
            return 'phone_too_short';
        }

        if (isValidPhoneNumber(digits.slice(0, -digitCount), country)) {
            return 'phone_too_long';
        }
    }

    return null;
}

function findLengthError(number: string, country?: CountryCode): InputErrorCode | null {
    const lengthError = validatePhoneNumberLength(number, country);

    return lengthError
        ? LENGTH_ERROR_CODES[lengthError]
        : findRangeLengthError(parseIncompletePhoneNumber(number), country);
}

/** Returns the E.164 form. A number without a country code uses `memberCountry`. */
export function normalizePhone(text: string, memberCountry: string): NormalizationResult {
    const country = isSupportedCountry(memberCountry) ? memberCountry : undefined;
    const number = extractNumber(text);
    const parsedNumber = parsePhoneNumberFromString(number, { defaultCountry: country, extract: false });
    const isValid = parsedNumber !== undefined && parsedNumber.isValid() && !parsedNumber.ext;

    if (hasAlternativeEnding(number, country) || (!isValid && hasTwoNumbers(number, country))) {
        return { errorCode: 'phone_multiple' };
    }

    if (parsedNumber?.ext) {
        return { errorCode: 'phone_has_extension' };
    }

    const lengthError = isValid ? null : findLengthError(number, country);

    if (lengthError !== null || parsedNumber === undefined) {
        return { errorCode: lengthError ?? 'phone_invalid' };
    }

    // A range can be newer than the metadata, so an unknown one is accepted when no digit had to be inferred.
    if (!isValid && parsedNumber.number !== parseIncompletePhoneNumber(number)) {
        return { errorCode: 'phone_invalid' };
    }

    return parsedNumber.number.length > MAX_E164_LENGTH
        ? { errorCode: 'phone_too_long' }
        : { value: parsedNumber.number };
}
