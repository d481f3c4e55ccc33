import { addFullDays, formatCode, LIMITS } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const UNKNOWN_CODE = '000000000000';

function getDateInDays(dayCount) {
    return addFullDays(new Date(), dayCount).toISOString();
}

async function createOwnedInvite(kind, expiresAt) {
    const owner = await api.createMember();

    return { owner, invite: await owner.createInvite(kind, expiresAt) };
}

async function redeemAsNewMember(inviteCode, options) {
    const member = await api.createMember();

    return member.sendRequest({ inviteCode }, await member.createCard(), options);
}

describe('redeeming an invite', () => {
    test.each([
        ['qr', { minutes: 9 }],
        ['link', { days: 6, hours: 23, minutes: 59 }],
    ])('a %s invite works for %o, and has expired a minute later', async (kind, duration) => {
        const { owner, invite } = await createOwnedInvite(kind);
        const secondInvite = await owner.createInvite(kind);

        await api.shiftTime(duration);
        expect(await redeemAsNewMember(invite.code)).toMatchObject({ status: 'pending' });

        await api.shiftTime({ minutes: 1 });
        await expectProblem(redeemAsNewMember(secondInvite.code), 'code_expired');
    });

    test('a single-use code succeeds once among concurrent requests', async () => {
        const { invite } = await createOwnedInvite('qr');

        const results = await Promise.allSettled([1, 2, 3, 4].map(() => redeemAsNewMember(invite.code)));

        const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
        expect(errorCodes).toEqual(['code_expired', 'code_expired', 'code_expired']);
    });

    test('a reusable code serves several members', async () => {
        const { invite } = await createOwnedInvite('reusable', getDateInDays(3));
        await redeemAsNewMember(invite.code);

        expect(await redeemAsNewMember(invite.code)).toMatchObject({ status: 'pending' });
    });

    test('a refused request does not consume the code', async () => {
        const { invite } = await createOwnedInvite('qr');
        await expectProblem(redeemAsNewMember(invite.code, { expectedFieldIds: [] }), 'card_changed');

        expect(await redeemAsNewMember(invite.code)).toMatchObject({ status: 'pending' });
    });

    test.each([
        ['its link', (invite) => invite.url],
        ['lower-case groups', (invite) => ` ${formatCode(invite.code).toLowerCase()} `],
    ])('the code can be given as %s', async (_description, formatInput) => {
        const { invite } = await createOwnedInvite('link');

        expect(await redeemAsNewMember(formatInput(invite))).toMatchObject({ status: 'pending' });
    });

    test('a revoked code is refused', async () => {
        const { owner, invite } = await createOwnedInvite('link');

        await owner.call('revokeInvite', { params: { code: invite.code } });

        await expectProblem(redeemAsNewMember(invite.code), 'code_expired', { title: 'Code expired' });
    });

    test("the owner's own code is refused", async () => {
        const { owner, invite } = await createOwnedInvite('qr');

        await expectProblem(owner.sendRequest({ inviteCode: invite.code }, await owner.createCard()), 'own_invite');
    });
});

describe('previewing an invite', () => {
    test("shows the owner's first name, age band and required categories", async () => {
        const { owner, invite } = await createOwnedInvite('link');
        await owner.setCriteria({ requiredCategories: ['phone'] });

        const preview = await (await api.createMember()).call('previewInvite', { params: { code: invite.url } });

        expect(preview).toMatchObject({ firstName: 'Maja', ageBand: '25–34', requiredCategories: ['phone'] });
    });

    test('does not consume it', async () => {
        const { owner, invite } = await createOwnedInvite('link');

        await (await api.createMember()).call('previewInvite', { params: { code: invite.code } });

        expect(await owner.call('listInvites')).toEqual({ invites: [invite] });
    });

    test('is rate limited after too many unknown codes', async () => {
        const { invite } = await createOwnedInvite('link');
        const member = await api.createMember();

        for (let lookupCount = 0; lookupCount < LIMITS.failedCodeLookupsPerHour; lookupCount++) {
            await expectProblem(member.call('previewInvite', { params: { code: UNKNOWN_CODE } }), 'code_expired');
        }

        await expectProblem(member.call('previewInvite', { params: { code: invite.code } }), 'rate_limited');
    });
});

describe('managing invites', () => {
    test.each([undefined, -1, 31])('a reusable invite that expires in %s days is refused', async (dayCount) => {
        await expectProblem(createOwnedInvite('reusable', dayCount && getDateInDays(dayCount)), 'invalid_input', {
            issues: [{ code: 'invite_expiry_invalid' }],
        });
    });

    test("a member cannot revoke another member's invite", async () => {
        const { invite } = await createOwnedInvite('link');

        await expectProblem(
            (await api.createMember()).call('revokeInvite', { params: { code: invite.code } }),
            'code_expired'
        );
    });

    test('an invite past the limit is refused', async () => {
        const member = await api.createMember();

        for (let inviteCount = 0; inviteCount < LIMITS.liveInvitesPerMember; inviteCount++) {
            await member.createInvite();
        }

        await expectProblem(member.createInvite(), 'limit_exceeded', { limit: { name: 'liveInvitesPerMember' } });
    });
});
