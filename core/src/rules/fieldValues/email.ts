import { z } from 'zod';
import { MAX_LENGTHS } from '../../contract/limits.ts';
import { countCodePoints, normalizeSingleLineText } from '../text.ts';
import { maskNonAsciiLetters, normalizeHostname } from './hostname.ts';
import type { NormalizationResult } from './normalizationResult.ts';
import {
    convertFullWidthCharacters,
    decodePercentEncoding,
    removeSentencePunctuation,
    unwrapValue,
} from './pastedText.ts';

const NAME_AND_ADDRESS = /^[^<>@]*< ?([^<> ]*) ?>$/;
const MAILTO_LINK = /^mailto:([^?]*)/i;

/** HTML's pattern allows a misplaced dot, and the slash in a profile link such as "social.example/@maja.lind". */
const MALFORMED_LOCAL_PART = /^\.|\.\.|\.@|\//;

function isEmailAddress(address: string): boolean {
    return z.regexes.html5Email.test(maskNonAsciiLetters(address)) && !MALFORMED_LOCAL_PART.test(address);
}

function extractAddress(text: string): string {
    const address = unwrapValue(
        removeSentencePunctuation(convertFullWidthCharacters(text)).replace(NAME_AND_ADDRESS, '$1')
    );
    const linkTarget = MAILTO_LINK.exec(address)?.[1];

    if (linkTarget !== undefined) {
        return normalizeSingleLineText(decodePercentEncoding(linkTarget) ?? '');
    }

    // The iOS keyboard types a typographic apostrophe in a name such as o'brien.
    return address.replace(/’/g, "'");
}

/** The local part keeps its case, because a mail server may distinguish it. */
export function normalizeEmail(text: string): NormalizationResult {
    const address = extractAddress(text);

    if (address.split(/[ ,;/]/).filter((word) => word.includes('@')).length > 1) {
        return { errorCode: 'email_multiple' };
    }

    const [, localPart = '', domain = ''] = /^([^@]*)@(.*)$/.exec(address) ?? [];
    const hostname = normalizeHostname(domain);
    const value = `${localPart}@${hostname ?? domain}`;

    if (countCodePoints(value) > MAX_LENGTHS.email) {
        return { errorCode: 'email_too_long' };
    }

    return hostname !== null && isEmailAddress(value) ? { value } : { errorCode: 'email_invalid' };
}
