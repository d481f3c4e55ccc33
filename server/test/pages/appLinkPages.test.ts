import { buildRatingRequestUrl, formatCode } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { getObservableResponse } from '../modules/trustShares/trustShareActions.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { listLinkUrls, loadPage } from './loadPage.ts';

const api = setUpTestApi();

describe('the invite page', () => {
    const UNKNOWN_INVITE_PATH = '/i/000000000000';

    async function loadInvitePage() {
        const owner = await api.createMember();
        const { code } = await owner.createInvite('link');

        return { owner, code, page: await loadPage(api.server, `/i/${code}`) };
    }

    async function redeemInvite({ code }) {
        const requester = await api.createMember();

        return requester.sendRequest({ inviteCode: code }, await requester.createCard());
    }

    test('shows the code and how to get the app', async () => {
        const { code, page } = await loadInvitePage();

        expect(page.text).toContain(`Invite code ${formatCode(code)}`);
        expect(page.text).toContain('Install the app');
    });

    test('links to the invite in the app', async () => {
        const { code, page } = await loadInvitePage();

        expect(listLinkUrls(page)).toContain(`ambocard://i/${code}`);
    });

    test('asks for nothing', async () => {
        const { page } = await loadInvitePage();

        expect(page.document.querySelector('form, input')).toBeNull();
    });

    test('does not name the owner', async () => {
        const { page } = await loadInvitePage();

        expect(page.body).not.toContain('Maja');
    });

    test('does not consume a single-use code', async () => {
        expect(await redeemInvite(await loadInvitePage())).toMatchObject({ status: 'pending' });
    });

    test('says "Code expired" for an unknown code', async () => {
        const { statusCode, text } = await loadPage(api.server, UNKNOWN_INVITE_PATH);

        expect(statusCode).toBe(404);
        expect(text).toContain('Code expired');
    });

    test.each([
        ['used', redeemInvite],
        ['revoked', ({ owner, code }) => owner.call('revokeInvite', { params: { code } })],
        ['expired', () => api.shiftTime({ days: 7 })],
    ])('is identical for %s and unknown codes', async (_description, invalidateInvite) => {
        const invite = await loadInvitePage();

        await invalidateInvite(invite);

        expect(await getObservableResponse(api.server, `/i/${invite.code}`)).toEqual(
            await getObservableResponse(api.server, UNKNOWN_INVITE_PATH)
        );
    });
});

describe('the rating request page', () => {
    test('shows markup in the label as text', async () => {
        const { text } = await loadPage(api.server, buildRatingRequestUrl('', '<b>Åsa</b>'));

        expect(text).toContain('it is for <b>Åsa</b>');
    });

    test('passes the label on to the app', async () => {
        const page = await loadPage(api.server, '/rating-request?label=bike+%26+lock');

        expect(listLinkUrls(page)).toContain('ambocard://rating-request?label=bike%20%26%20lock');
    });

    test.each([
        ['missing', ''],
        ['repeated', '?label=a&label=b'],
        ['too long', `?label=${'a'.repeat(61)}`],
    ])('links to the app without a label that is %s', async (_description, query) => {
        const page = await loadPage(api.server, `/rating-request${query}`);

        expect(listLinkUrls(page)).toContain('ambocard://rating-request');
    });
});
