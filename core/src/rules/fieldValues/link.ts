import type { NormalizationResult } from './normalizationResult.ts';

export function normalizeLink(text: string): NormalizationResult {
    const [, scheme = 'https', host = '', path = ''] = /^(?:([a-z]+):\/*)?([^/?#]*)(.*)$/i.exec(text) ?? [];

    if (scheme.toLowerCase() !== 'https') {
        return { errorCode: 'link_not_https' };
    }

    return /^[^@]+\.[^@]+$/.test(host)
        ? { value: `https://${host.toLowerCase()}${path}` }
        : { errorCode: 'link_incomplete' };
}
