import { LANGUAGES } from '@ambocard/core';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createTrustShare, UNKNOWN_TRUST_CODE } from '../modules/trustShares/trustShareActions.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { loadPage } from './loadPage.ts';

const PAGE_PATHS = [
    '/',
    '/t',
    '/t/:trustCode',
    '/t/unknown',
    '/i/:inviteCode',
    '/i/unknown',
    '/rating-request?label=bike',
    '/privacy',
    '/terms',
    '/delete-account',
];

const api = setUpTestApi(() => ({ http: { log: { level: 'silent' }, trustProxy: false } }));

describe.each(PAGE_PATHS)('%s', (path) => {
    let url;

    beforeAll(async () => {
        const member = await api.createMember();
        const trustShare = await createTrustShare(member);
        const invite = await member.createInvite();

        url = path.replace(':trustCode', trustShare.code).replace(':inviteCode', invite.code);
    });

    test('is kept out of caches, search indexes and referrers', async () => {
        const { headers } = await loadPage(api.server, url);

        expect(headers).toMatchObject({
            'cache-control': 'no-store',
            'x-robots-tag': 'noindex',
            'referrer-policy': 'no-referrer',
        });
    });

    test('has no script and names no other host', async () => {
        const { body } = await loadPage(api.server, url);

        expect(body).not.toMatch(/<script|https?:\/\//);
    });

    test.each(LANGUAGES)('has a value for every placeholder in language=%s', async (language) => {
        const { body } = await loadPage(api.server, url, { 'accept-language': language });

        expect(body).not.toMatch(/\{\{|undefined|null/);
    });
});

test.each([
    ['sv-SE,sv;q=0.9,en;q=0.8', 'sv'],
    ['sv-FI', 'sv'],
    ['de,sv;q=0.5', 'sv'],
    ['sv;q=0.4,en;q=0.8', 'en'],
    ['de', 'en'],
    ['', 'en'],
])('Accept-Language %j selects %s', async (acceptLanguage, expected) => {
    const { document } = await loadPage(api.server, '/', { 'accept-language': acceptLanguage });

    expect(document.querySelector('html').getAttribute('lang')).toBe(expected);
});

test.each(['base.css', 'components.css', 'icon.svg', 'roboto-latin-wght-normal.woff2'])(
    'serves the asset %s',
    async (fileName) => {
        expect((await api.server.inject(`/assets/${fileName}`)).statusCode).toBe(200);
    }
);

test('an unexpected error gives a page without the error message', async () => {
    vi.spyOn(api.server.database, 'runTransaction').mockRejectedValueOnce(new Error('connection reset'));

    const { statusCode, text } = await loadPage(api.server, `/t/${UNKNOWN_TRUST_CODE}`);

    expect(statusCode).toBe(500);
    expect(text).toContain('Something went wrong');
    expect(text).not.toContain('connection reset');
});
