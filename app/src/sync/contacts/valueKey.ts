import { normalizeFieldValue } from '@ambocard/core';
import type { NewContactEntry } from '../../services/contacts/addressBook.ts';

const E164_PATTERN = /^\+\d+$/;

/**
 * Returns a key that is equal for two spellings of one value, because users and account sync reformat values.
 * A phone number without a country code uses `country`.
 */
export function getValueKey(entry: NewContactEntry, country: string): string {
    return `${entry.kind}:${normalizeValue(entry, country)}`;
}

function normalizeValue({ kind, value }: NewContactEntry, country: string): string {
    switch (kind) {
        case 'phone':
            // Parsing dominates the time of a scan, and a written number is already normalized.
            return E164_PATTERN.test(value) ? value : normalizePhoneNumber(value, country);
        case 'email':
            return value.trim().toLowerCase();
        case 'address':
            return value.replace(/[\s,]+/g, ' ').trim();
        case 'url':
            return value.replace(/\/$/, '');
    }
}

function normalizePhoneNumber(value: string, country: string): string {
    const result = normalizeFieldValue('phone', value, country);

    return 'value' in result ? result.value : value;
}
