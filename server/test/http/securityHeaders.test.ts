import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

const EXPECTED_HEADERS = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
};

test('sets the security headers on an API response', async () => {
    const member = await api.createMember();

    expect((await member.send('getProfile')).headers).toMatchObject(EXPECTED_HEADERS);
});

test.each(['/v1/me', '/unknown'])('sets the security headers on the error response of %s', async (url) => {
    expect((await api.server.inject(url)).headers).toMatchObject(EXPECTED_HEADERS);
});
