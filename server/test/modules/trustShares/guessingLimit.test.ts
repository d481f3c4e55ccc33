import { LIMITS } from '@ambocard/core';
import { buildDevApi } from '@ambocard/dev/server/buildDevApi.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestApi } from '../../support/testApi.ts';
import { createTrustShare, UNKNOWN_TRUST_CODE } from './trustShareActions.ts';

const api = setUpTestApi();

describe('after a client has split the allowed failed lookups between two server instances', () => {
    let secondServer;
    let code;

    beforeEach(async () => {
        await api.queryAsOwner('delete from failed_code_lookup');
        secondServer = await buildDevApi(api.databaseUrl);
        ({ code } = await createTrustShare(await api.createMember()));

        for (let index = 0; index < LIMITS.failedCodeLookupsPerHour / 2; index++) {
            await api.server.inject(`/v1/trust-summaries/${UNKNOWN_TRUST_CODE}`);
            await secondServer.inject(`/t/${UNKNOWN_TRUST_CODE}`);
        }

        return () => secondServer.close();
    });

    test('both instances refuse even a live code', async () => {
        const responses = await Promise.all(
            [api.server, secondServer].map((server) => server.inject(`/v1/trust-summaries/${code}`))
        );

        expect(responses.map((response) => response.json().code)).toEqual(['rate_limited', 'rate_limited']);
    });

    test.each(['/t', '/i'])('%s/:code answers with a page that says when to try again', async (path) => {
        const { statusCode, headers, body } = await api.server.inject(`${path}/${code}`);

        expect(statusCode).toBe(429);
        expect(headers).toMatchObject({ 'content-type': 'text/html; charset=utf-8', 'retry-after': expect.anything() });
        expect(body).toMatch(/Try again in \d+ min/);
    });

    test('a client at another address still gets the summary', async () => {
        const response = await api.server.inject({ url: `/t/${code}`, remoteAddress: '192.0.2.7' });

        expect(response.statusCode).toBe(200);
    });

    test('a signed-in member at the same address still gets the summary', async () => {
        const member = await api.createMember();

        expect((await member.send('getTrustSummary', { params: { code } })).statusCode).toBe(200);
    });

    test('the client gets the summary an hour later', async () => {
        await api.shiftTime({ hours: 1 });

        expect((await secondServer.inject(`/t/${code}`)).statusCode).toBe(200);
    });
});

test('a successful lookup does not count toward the limit', async () => {
    const { code } = await createTrustShare(await api.createMember());
    const request = { url: `/t/${code}`, remoteAddress: '192.0.2.8' };

    for (let index = 0; index < LIMITS.failedCodeLookupsPerHour; index++) {
        await api.server.inject(request);
    }

    expect((await api.server.inject(request)).statusCode).toBe(200);
});

test('concurrent failed lookups do not exceed the limit', async () => {
    const request = { url: `/v1/trust-summaries/${UNKNOWN_TRUST_CODE}`, remoteAddress: '192.0.2.9' };

    const responses = await Promise.all(
        Array.from({ length: LIMITS.failedCodeLookupsPerHour + 20 }, () => api.server.inject(request))
    );

    expect(responses.filter(({ statusCode }) => statusCode === 404).length).toBe(LIMITS.failedCodeLookupsPerHour);
});

test("a signed-in member's failed lookup counts against the member", async () => {
    const member = await api.createMember();

    await member.send('getTrustSummary', { params: { code: UNKNOWN_TRUST_CODE } });

    expect(await api.queryAsOwner('select from failed_code_lookup where client_key = $1', [member.id])).toHaveLength(1);
});

test("a signed-in member's concurrent failed lookups do not exceed the limit", async () => {
    const member = await api.createMember();
    const input = { params: { code: UNKNOWN_TRUST_CODE } };

    const responses = await Promise.all(
        Array.from({ length: LIMITS.failedCodeLookupsPerHour + 20 }, () => member.send('getTrustSummary', input))
    );

    expect(responses.filter(({ statusCode }) => statusCode === 404).length).toBe(LIMITS.failedCodeLookupsPerHour);
});
