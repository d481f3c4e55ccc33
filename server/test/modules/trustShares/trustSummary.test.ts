import { formatCode } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { createApiClient, expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { createRateableRelations, createRatedMember, putRating } from '../ratings/ratingActions.ts';
import { buildProductionServer } from './productionServer.ts';
import {
    createTrustShare,
    createUnavailableTrustCodes,
    getObservableResponse,
    UNKNOWN_TRUST_CODE,
} from './trustShareActions.ts';

const api = setUpTestApi();

function getTrustSummary(code) {
    return createApiClient(api.server).call('getTrustSummary', { params: { code } });
}

test('returns the first name, country, age band and ratings without a session, and nothing else', async () => {
    const member = await createRatedMember(api, [[4, 5, 3, 4]]);
    const { code, createdAt, expiresAt } = await createTrustShare(member, { recipientLabel: 'the blue bike' });

    expect(await getTrustSummary(code)).toEqual({
        firstName: 'Maja',
        country: 'SE',
        ageBand: '25–34',
        ratingSummary: { ratingCount: 1, average: 4, reliability: 4, honesty: 5, communication: 3, respect: 4 },
        recipientLabel: 'the blue bike',
        createdAt,
        expiresAt,
    });
});

test('includes a rating that was given after the share was created', async () => {
    const member = await api.createMember();
    const [{ requester, relationId }] = await createRateableRelations(api, member, 1);
    const { code } = await createTrustShare(member);

    await putRating(requester, relationId);

    expect(await getTrustSummary(code)).toMatchObject({ ratingSummary: { ratingCount: 1 } });
});

test.each([
    ['in lower case with a hyphen', ({ code }) => formatCode(code).toLowerCase()],
    ['as a whole link', ({ url }) => url],
])('accepts the code %s', async (_description, getTypedCode) => {
    const trustShare = await createTrustShare(await api.createMember());

    expect(await getTrustSummary(getTypedCode(trustShare))).toMatchObject({ firstName: 'Maja' });
});

test('says that the summary of an unknown code is no longer available', async () => {
    await expectProblem(getTrustSummary(UNKNOWN_TRUST_CODE), 'trust_summary_unavailable', {
        status: 404,
        title: 'This summary is no longer available.',
    });
});

test.each(['revoked', 'expired', 'malformed'])('answers %s and unknown codes identically', async (kind) => {
    const codes = await createUnavailableTrustCodes(api);

    expect(await getObservableResponse(api.server, `/v1/trust-summaries/${codes[kind]}`)).toEqual(
        await getObservableResponse(api.server, `/v1/trust-summaries/${UNKNOWN_TRUST_CODE}`)
    );
});

test('hides the summary of a deleted member', async () => {
    const member = await api.createMember();
    const { code } = await createTrustShare(member);

    await member.call('deleteAccount');

    await expectProblem(getTrustSummary(code), 'trust_summary_unavailable');
});

test('hides the summary of a suspended member whose share is not revoked', async () => {
    const member = await api.createMember();
    const { code } = await createTrustShare(member);

    await api.queryAsOwner(
        'update subject set suspended_at = now() where id = (select subject_id from member where id = $1)',
        [member.id]
    );

    await expectProblem(getTrustSummary(code), 'trust_summary_unavailable');
});

describe('a request from another origin', () => {
    async function sendCrossOriginRequest(url, method = 'GET') {
        const server = await buildProductionServer(api);

        return server.inject({ url, method, headers: { origin: 'https://market.example' } });
    }

    test('can read a summary, and must not cache it', async () => {
        const { code } = await createTrustShare(await api.createMember());

        const { headers } = await sendCrossOriginRequest(`/v1/trust-summaries/${code}`);

        expect(headers).toMatchObject({ 'access-control-allow-origin': '*', 'cache-control': 'no-store' });
    });

    test.each([
        ['can read a refusal', 'GET', 404],
        ['passes the preflight', 'OPTIONS', 204],
    ])('%s', async (_description, method, statusCode) => {
        const response = await sendCrossOriginRequest(`/v1/trust-summaries/${UNKNOWN_TRUST_CODE}`, method);

        expect(response).toMatchObject({ statusCode, headers: { 'access-control-allow-origin': '*' } });
    });

    test('cannot read any other route', async () => {
        const { headers } = await sendCrossOriginRequest('/v1/trust-shares');

        expect(headers).not.toHaveProperty('access-control-allow-origin');
    });
});
