import { MAX_LENGTHS } from '../../contract/limits.ts';
import type { FieldCategory } from '../categories.ts';
import { countCodePoints, isStorableText, normalizeMultilineText, normalizeSingleLineText } from '../text.ts';
import { normalizeEmail } from './email.ts';
import { normalizeLink } from './link.ts';
import type { NormalizationResult } from './normalizationResult.ts';
import { normalizePhone } from './phone.ts';

export function isMultilineCategory(category: FieldCategory): boolean {
    return category === 'address' || category === 'custom';
}

/** Returns the stored form of a typed or pasted value. A phone number without a country code uses `country`. */
export function normalizeFieldValue(category: FieldCategory, input: string, country: string): NormalizationResult {
    if (!isStorableText(input)) {
        return { errorCode: 'text_invalid' };
    }

    const text = isMultilineCategory(category) ? normalizeMultilineText(input) : normalizeSingleLineText(input);
    const length = countCodePoints(text);

    if (length === 0) {
        return { errorCode: 'value_empty' };
    }

    if (length > MAX_LENGTHS.value) {
        return { errorCode: 'value_too_long' };
    }

    switch (category) {
        case 'phone':
            return normalizePhone(text, country);
        case 'email':
            return normalizeEmail(text);
        case 'social':
            return normalizeLink(text);
        case 'children':
            return length > MAX_LENGTHS.childName ? { errorCode: 'child_name_too_long' } : { value: text };
        default:
            return { value: text };
    }
}
