import { expect, test } from 'vitest';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

test("has the member's identity, fields, cards, criteria and rating summary", async () => {
    const member = await api.createMember();
    await member.createCard({ categories: ['phone', 'children'] });

    expect(await member.call('exportAccount')).toMatchObject(await member.call('getProfile'));
});

test("has the member's own side of a relation", async () => {
    const { requester, requesterCard, relationId } = await api.createActiveRelation();
    await requester.call('updateRelationSettings', { params: { id: relationId }, body: { note: 'Met at the fair' } });

    const { relations } = await requester.call('exportAccount');

    expect(relations).toMatchObject([{ id: relationId, ownCardId: requesterCard.id, note: 'Met at the fair' }]);
});

test("has the member's devices, invites and trust shares, without their secrets", async () => {
    const member = await api.createMember({ deviceName: 'Pixel 9' });
    const invite = await member.createInvite('link');
    const share = await member.call('createTrustShare', { body: { durationHours: 24, recipientLabel: 'Landlord' } });

    const accountExport = await member.call('exportAccount');

    expect(accountExport).toMatchObject({
        sessions: [{ deviceName: 'Pixel 9' }],
        invites: [{ kind: 'link' }],
        trustShares: [{ recipientLabel: 'Landlord' }],
    });
    expect(JSON.stringify(accountExport)).not.toMatch(new RegExp([member.token, invite.code, share.code].join('|')));
});

async function createReportedRelation() {
    const { requester, recipient, relationId } = await api.createActiveRelation();
    await requester.blockCounterpart(relationId);
    await requester.call('reportCounterpart', { params: { id: relationId }, body: { reason: 'Spam' } });

    return { reporter: requester, reportedMember: recipient, relationId };
}

test('has the blocks and reports that the member made', async () => {
    const { reporter, relationId } = await createReportedRelation();

    expect(await reporter.call('exportAccount')).toMatchObject({
        blocks: [{ relationId }],
        reports: [{ reason: 'Spam' }],
    });
});

test('omits the blocks and reports against the member', async () => {
    const { reportedMember } = await createReportedRelation();

    expect(await reportedMember.call('exportAccount')).toMatchObject({ blocks: [], reports: [] });
});

test("omits a counterpart's ID, names and values", async () => {
    const { requester, recipient, requesterCard } = await api.createActiveRelation({
        requesterCard: { categories: ['address'] },
    });

    const { body } = await recipient.send('exportAccount');

    expect(body).toContain('"status":"active"');
    expect(body).not.toMatch(new RegExp([requester.id, 'Jonas', 'Nyberg', requesterCard.fields[0].value].join('|')));
});
