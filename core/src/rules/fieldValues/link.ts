import { MAX_LENGTHS } from '../../contract/limits.ts';
import { countCodePoints } from '../text.ts';
import { normalizeHostname } from './hostname.ts';
import type { NormalizationResult } from './normalizationResult.ts';
import { unwrapValue } from './pastedText.ts';

const MAX_PORT = 65_535;

/** Scheme, authority and the rest. A scheme has no dot here, so that "social.example:8443" is a host and a port. */
const LINK_PARTS = /^(?:([a-z][a-z\d+-]*):)?\/*([^/?#]*)(.*)$/i;
const HOST_AND_PORT = /^([^:]*)(?::(\d{1,5}))?$/;
const FORBIDDEN_CHARACTER = /[ <>"\\]/;

/** The words that an app's share button puts before a link, as in "Follow me! https://…". */
const INTRODUCTION = /^[^./]+\.? (?=https?:\/\/)/i;

/** A second link that is not part of the first one's path or query, as it is in "?url=https://". */
const APPENDED_LINK = /[\w,;]https?:\/\//i;
const DOTTED_NAME = /\.\p{L}{2}/u;

/** Without a scheme or a path, only these forms distinguish a site, "lind.se", from a handle, "maja.lind". */
const COMMON_SITE_NAME = /^www\.|\.([a-z]{2}|com|net|org|edu|info|app|blog|dev|social|xyz|example)\.?(:\d+)?$/i;

function hasSeveralLinks(link: string): boolean {
    return APPENDED_LINK.test(link) || link.split(' ').filter((word) => DOTTED_NAME.test(word)).length > 1;
}

function isHandle(authority: string, path: string): boolean {
    return authority.includes('@') || (path === '' && !COMMON_SITE_NAME.test(authority));
}

function buildHttpsLink(authority: string, path: string): NormalizationResult {
    const [, host = '', port] = HOST_AND_PORT.exec(authority) ?? [];
    const hostname = normalizeHostname(host);

    if (hostname === null || Number(port) > MAX_PORT || FORBIDDEN_CHARACTER.test(path)) {
        return { errorCode: 'link_invalid' };
    }

    const value = port === undefined ? `https://${hostname}${path}` : `https://${hostname}:${port}${path}`;

    return countCodePoints(value) > MAX_LENGTHS.value ? { errorCode: 'value_too_long' } : { value };
}

/** Everything after the host stays as typed, because a path can depend on case and can end with punctuation. */
export function normalizeLink(text: string): NormalizationResult {
    const link = unwrapValue(text).replace(INTRODUCTION, '');
    const [, scheme, authority = '', path = ''] = LINK_PARTS.exec(link) ?? [];

    if (scheme !== undefined && scheme.toLowerCase() !== 'https') {
        return { errorCode: 'link_not_https' };
    }

    if (hasSeveralLinks(link)) {
        return { errorCode: 'link_multiple' };
    }

    if (!/[.。．]/.test(authority) || (scheme === undefined && isHandle(authority, path))) {
        return { errorCode: 'link_incomplete' };
    }

    return authority.includes('@') ? { errorCode: 'link_has_credentials' } : buildHttpsLink(authority, path);
}
