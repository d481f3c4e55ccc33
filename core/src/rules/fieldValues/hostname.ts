import { z } from 'zod';

const NON_ASCII_LETTERS = /(?![\p{ASCII}\p{Default_Ignorable_Code_Point}])[\p{L}\p{M}\p{Nd}]/gu;

/** It starts with a letter, which excludes an IP address. */
const TOP_LEVEL_DOMAIN = /\.[a-z][^.]+$/;

/** Replaces each visible non-ASCII letter with "a", so that an ASCII pattern can check an internationalized name. */
export function maskNonAsciiLetters(text: string): string {
    return text.replace(NON_ASCII_LETTERS, 'a');
}

/**
 * Returns a domain name in lower case, or null when `text` is not one. An internationalized name stays in Unicode,
 * because `URL` does not convert it to Punycode under Hermes, and the app and the server must agree.
 */
export function normalizeHostname(text: string): string | null {
    const hostname = text.normalize('NFKC').toLowerCase().normalize('NFC').replace(/。/g, '.').replace(/\.$/, '');
    // Browsers accept an underscore, and some sites put a user name with one in a subdomain.
    const maskedHostname = maskNonAsciiLetters(hostname).replace(/_/g, '-');

    return z.regexes.hostname.test(maskedHostname) && TOP_LEVEL_DOMAIN.test(maskedHostname) ? hostname : null;
}
