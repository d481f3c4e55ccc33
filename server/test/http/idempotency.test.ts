import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectProblem } from '../support/apiClient.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { selectCard } from '../support/testMember.ts';

const api = setUpTestApi();
const HEADERS = { 'idempotency-key': 'key-1' };

function createFieldInput(value = 'Locker 12') {
    return { params: { id: randomUUID() }, body: { category: 'custom', label: '', value } };
}

test('a replay returns the resource as it is now', async () => {
    const member = await api.createMember();
    const input = createFieldInput();
    const editedField = await member.editField(await member.call('putField', input, HEADERS), { value: 'Locker 13' });

    expect(await member.call('putField', input, HEADERS)).toEqual(editedField);
});

test('concurrent requests with one key create one resource', async () => {
    const member = await api.createMember();

    const responses = await Promise.all(
        [1, 2, 3].map(() => member.call('createInvite', { body: { kind: 'link' } }, HEADERS))
    );

    const { invites } = await member.call('listInvites');
    expect(invites).toHaveLength(1);
    expect(responses).toEqual([invites[0], invites[0], invites[0]]);
});

test('a replayed request succeeds although its invite is consumed', async () => {
    const requester = await api.createMember();
    const invite = await (await api.createMember()).createInvite();
    const body = { id: randomUUID(), ...selectCard(await requester.createCard()), target: { inviteCode: invite.code } };
    const relation = await requester.call('createRelation', { body }, HEADERS);

    expect(await requester.call('createRelation', { body }, HEADERS)).toEqual(relation);
});

test('a replayed deletion succeeds', async () => {
    const member = await api.createMember();
    const { id } = await member.createField('phone');
    await member.call('deleteField', { params: { id } }, HEADERS);

    const response = await member.send('deleteField', { params: { id } }, HEADERS);

    expect(response.statusCode).toBe(204);
});

test('a refused write does not use up its key', async () => {
    const member = await api.createMember();
    const input = createFieldInput();
    await expectProblem(
        member.call('putField', { ...input, body: { ...input.body, value: '' } }, HEADERS),
        'invalid_input'
    );

    expect(await member.call('putField', input, HEADERS)).toMatchObject({ value: 'Locker 12' });
});

test('a key that is reused for another resource does not skip that write', async () => {
    const member = await api.createMember();
    await member.call('putField', createFieldInput(), HEADERS);

    expect(await member.call('putField', createFieldInput('Locker 13'), HEADERS)).toMatchObject({ value: 'Locker 13' });
});

test("a member's key does not replay another member's write", async () => {
    const input = { body: { kind: 'link' } };
    const firstInvite = await (await api.createMember()).call('createInvite', input, HEADERS);

    const secondInvite = await (await api.createMember()).call('createInvite', input, HEADERS);

    expect(secondInvite.code).not.toBe(firstInvite.code);
});
