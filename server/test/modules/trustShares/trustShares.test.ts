import { randomUUID } from 'node:crypto';
import { LIMITS } from '@ambocard/core';
import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { createTrustShare, revokeTrustShare } from './trustShareActions.ts';

const api = setUpTestApi(() => ({ publicUrl: 'https://ambocard.example' }));

test('creates a link that ends in 8 Crockford base32 characters', async () => {
    const { code, url } = await createTrustShare(await api.createMember());

    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
    expect(url).toBe(`https://ambocard.example/t/${code}`);
});

test.each([24, 168])('expires after %i hours', async (durationHours) => {
    const { createdAt, expiresAt } = await createTrustShare(await api.createMember(), { durationHours });

    expect(expiresAt).toBe(addHours(createdAt, durationHours).toISOString());
});

test.each([
    ['  the blue\nbike ', 'the blue bike'],
    ['   ', null],
    [undefined, null],
])('stores the label %j as %j', async (recipientLabel, expected) => {
    const trustShare = await createTrustShare(await api.createMember(), { recipientLabel });

    expect(trustShare.recipientLabel).toBe(expected);
});

test('returns the same share when a request is replayed', async () => {
    const member = await api.createMember();
    const request = ['createTrustShare', { body: { durationHours: 24 } }, { 'idempotency-key': randomUUID() }];

    const trustShare = await member.call(...request);

    expect(await member.call(...request)).toEqual(trustShare);
});

test("lists only the member's live shares, newest first", async () => {
    const member = await api.createMember();
    await createTrustShare(member, { recipientLabel: 'expired' });
    const olderShare = await createTrustShare(member, { durationHours: 168 });
    await api.shiftTime({ hours: 24 });
    await revokeTrustShare(member, await createTrustShare(member));
    await createTrustShare(await api.createMember());
    const newerShare = await createTrustShare(member);

    const { trustShares } = await member.call('listTrustShares');

    expect(trustShares.map(({ id }) => id)).toEqual([newerShare.id, olderShare.id]);
});

test('accepts a second revocation', async () => {
    const member = await api.createMember();
    const trustShare = await createTrustShare(member);
    await revokeTrustShare(member, trustShare);

    await expect(revokeTrustShare(member, trustShare)).resolves.toBeUndefined();
});

test("refuses to revoke another member's share", async () => {
    const trustShare = await createTrustShare(await api.createMember());

    await expectProblem(revokeTrustShare(await api.createMember(), trustShare), 'not_found');
});

test('refuses only the share past the limit when all are created concurrently', async () => {
    const member = await api.createMember();

    const results = await Promise.allSettled(
        Array.from({ length: LIMITS.liveTrustSharesPerMember + 1 }, () => createTrustShare(member))
    );

    expect(results.flatMap((result) => result.reason ?? [])).toMatchObject([
        { code: 'limit_exceeded', limit: { name: 'liveTrustSharesPerMember' } },
    ]);
});
