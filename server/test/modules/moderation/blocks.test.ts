import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { selectCard } from '../../support/testMember.ts';

const api = setUpTestApi();

async function createBlockedRequester() {
    const pair = await api.createActiveRelation();
    await pair.recipient.blockCounterpart(pair.relationId);
    const { blocks } = await pair.recipient.call('listBlocks');

    return { ...pair, blocks, invite: await pair.recipient.createInvite() };
}

test('a block looks like an ordinary end to the blocked member', async () => {
    const { requester, relationId } = await createBlockedRequester();

    expect(await requester.getRelation(relationId)).toMatchObject({
        status: 'ended',
        fields: [],
        counterpart: { isBlocked: false },
    });
});

test('the blocked list names the member', async () => {
    const { blocks } = await createBlockedRequester();

    expect(blocks).toMatchObject([{ counterpart: { legalName: 'Jonas Nyberg' } }]);
});

test("blocking the recipient of one's own request does not reveal their legal name", async () => {
    const { requester, relationId } = await api.createPendingRelation();

    await requester.blockCounterpart(relationId);

    expect(await requester.call('listBlocks')).toMatchObject({ blocks: [{ counterpart: { legalName: null } }] });
});

test("a blocked member's request gets the response of an unknown code", async () => {
    const { requester, requesterCard, invite } = await createBlockedRequester();

    const [blockedResponse, unknownResponse] = await Promise.all(
        [invite.code, '000000000000'].map((inviteCode) =>
            requester.send('createRelation', {
                body: { id: randomUUID(), ...selectCard(requesterCard), target: { inviteCode } },
            })
        )
    );

    expect(blockedResponse.body).toBe(unknownResponse.body);
});

test("a blocked member cannot preview the blocker's invite", async () => {
    const { requester, invite } = await createBlockedRequester();

    await expectProblem(requester.call('previewInvite', { params: { code: invite.code } }), 'code_expired');
});

test("blocking through a past relation ends the pair's current one", async () => {
    const { requester, recipient, relationId: pastRelationId } = await api.createActiveRelation();
    await recipient.endRelation(pastRelationId);
    const { relationId } = await api.createActiveRelation({ requester, recipient });

    await recipient.blockCounterpart(pastRelationId);

    expect((await requester.getRelation(relationId)).status).toBe('ended');
});

test('removing a block allows requests again', async () => {
    const { requester, recipient, requesterCard, blocks, invite } = await createBlockedRequester();

    await recipient.call('deleteBlock', { params: { id: blocks[0].id } });

    expect(await requester.sendRequest({ inviteCode: invite.code }, requesterCard)).toMatchObject({
        status: 'pending',
    });
});

test('the blocked member cannot remove the block', async () => {
    const { requester, blocks } = await createBlockedRequester();

    await expectProblem(requester.call('deleteBlock', { params: { id: blocks[0].id } }), 'not_found');
});
