import { isSupportedCountry, parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';
import type { NormalizationResult } from './normalizationResult.ts';

const LENGTH_ERROR_CODES = {
    TOO_SHORT: 'phone_too_short',
    TOO_LONG: 'phone_too_long',
    INVALID_COUNTRY: 'phone_country_unknown',
    INVALID_LENGTH: 'phone_invalid',
    NOT_A_NUMBER: 'phone_invalid',
} as const;

export function normalizePhone(text: string, country: string): NormalizationResult {
    const defaultCountry = isSupportedCountry(country) ? country : undefined;
    const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
    const lengthError = validatePhoneNumberLength(text, defaultCountry);

    if (lengthError || !phoneNumber) {
        return { errorCode: LENGTH_ERROR_CODES[lengthError ?? 'NOT_A_NUMBER'] };
    }

    return phoneNumber.ext ? { errorCode: 'phone_has_extension' } : { value: phoneNumber.number };
}
