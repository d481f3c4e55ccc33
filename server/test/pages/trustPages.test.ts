import { describe, expect, test } from 'vitest';
import { createRatedMember } from '../modules/ratings/ratingActions.ts';
import {
    createTrustShare,
    createUnavailableTrustCodes,
    getObservableResponse,
    revokeTrustShare,
    UNKNOWN_TRUST_CODE,
} from '../modules/trustShares/trustShareActions.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { loadPage } from './loadPage.ts';

const api = setUpTestApi();

async function loadSummaryPage(member, recipientLabel, headers) {
    const { code } = await createTrustShare(member, { recipientLabel });

    return loadPage(api.server, `/t/${code}`, headers);
}

describe('the summary page', () => {
    test('shows the member, the averages and the label', async () => {
        const { text } = await loadSummaryPage(await createRatedMember(api, [[4, 5, 3, 4]]), 'the blue bike');

        expect(text).toContain('Maja Sweden · 25–34 4.0 1 rating');
        expect(text).toContain('Reliability 4.0 Honesty 5.0 Communication 3.0 Respect 4.0 Made for: the blue bike');
    });

    test('formats the country and the average in Swedish', async () => {
        const member = await createRatedMember(api, [[4, 5, 3, 5]]);

        const { text } = await loadSummaryPage(member, null, { 'accept-language': 'sv' });

        expect(text).toContain('Sverige · 25–34 år 4,3 1 betyg');
    });

    test('opens from a link with a trailing slash', async () => {
        const { code } = await createTrustShare(await api.createMember());

        expect((await api.server.inject(`/t/${code}/`)).statusCode).toBe(200);
    });

    test('says that a new member has no ratings', async () => {
        const { text } = await loadSummaryPage(await api.createMember());

        expect(text).toContain('No ratings yet');
    });

    test('shows "Verified member" when the eID gives no first name', async () => {
        const member = await api.createMember();
        await api.queryAsOwner('update member set first_name = null where id = $1', [member.id]);

        expect((await loadSummaryPage(member)).text).toContain('Verified member Sweden');
    });

    test('keeps the member and the label out of the preview metadata', async () => {
        const { document } = await loadSummaryPage(await api.createMember(), 'the blue bike');

        expect(document.querySelector('head').innerHTML).not.toMatch(/Maja|Sweden|bike/);
    });

    test('shows markup in a name as text', async () => {
        const givenName = '<script>alert(1)</script>';

        const { text, body } = await loadSummaryPage(await api.createMember({ givenName }));

        expect(text).toContain(givenName);
        expect(body).not.toContain('<script');
    });

    test.each(['"><img src=x onerror=alert(1)>', 'R&amp;B', '<%= 1 + 1 %>', '{{label}} $t(summary.title) $&'])(
        'shows the label %s as text',
        async (label) => {
            const { text } = await loadSummaryPage(await api.createMember(), label);

            expect(text).toContain(`Made for: ${label}`);
        }
    );

    test('says that a revoked summary is no longer available', async () => {
        const member = await api.createMember();
        const trustShare = await createTrustShare(member);
        await revokeTrustShare(member, trustShare);

        const { statusCode, text } = await loadPage(api.server, `/t/${trustShare.code}`);

        expect(statusCode).toBe(404);
        expect(text).toContain('This summary is no longer available.');
    });

    test.each(['revoked', 'expired', 'malformed'])('is identical for %s and unknown codes', async (kind) => {
        const codes = await createUnavailableTrustCodes(api);

        expect(await getObservableResponse(api.server, `/t/${codes[kind]}`)).toEqual(
            await getObservableResponse(api.server, `/t/${UNKNOWN_TRUST_CODE}`)
        );
    });
});

describe('the code entry form', () => {
    test.each(['/t', '/t/'])('is served at %s', async (path) => {
        expect((await loadPage(api.server, path)).text).toContain('Code or link');
    });

    test.each(['7kq4-m2ol', ' 7KQ4 M201 ', 'See https://ambocard.example/t/7KQ4M201.'])(
        'redirects %j to the summary page',
        async (code) => {
            const response = await api.server.inject({ url: '/t', query: { code } });

            expect(response).toMatchObject({ statusCode: 303, headers: { location: '/t/7KQ4M201' } });
        }
    );

    test.each(['code=', 'code=7KQ4', 'code=a&code=b'])('explains the format after ?%s', async (query) => {
        const { statusCode, text } = await loadPage(api.server, `/t?${query}`);

        expect(statusCode).toBe(400);
        expect(text).toContain('A trust code has 8 letters and digits.');
    });

    test('keeps malformed text in the input', async () => {
        const typedCode = '"><b>7KQ4';

        const { document } = await loadPage(api.server, `/t?code=${encodeURIComponent(typedCode)}`);

        expect(document.querySelector('input').getAttribute('value')).toBe(typedCode);
    });
});
