import { z } from 'zod';
import type { NormalizationResult } from './normalizationResult.ts';

export function normalizeEmail(text: string): NormalizationResult {
    const address = text.replace(/^mailto:/i, '').replace(/@.*$/, (domain) => domain.toLowerCase());

    if (address.split('@').length > 2) {
        return { errorCode: 'email_multiple' };
    }

    return z.regexes.unicodeEmail.test(address) ? { value: address } : { errorCode: 'email_invalid' };
}
