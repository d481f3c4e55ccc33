import { describe, expect, test } from 'vitest';
import { setUpTestApi } from '../../support/testApi.ts';
import { getBirthDateForAge } from '../../support/testMember.ts';

const api = setUpTestApi();

function saveSettings(member, id, body) {
    return member.call('updateRelationSettings', { params: { id }, body });
}

function setAge(member, age) {
    return api.queryAsOwner('update member set birth_date = $2 where id = $1', [member.id, getBirthDateForAge(age)]);
}

async function changesRecipientVersion(pair, applyChange) {
    const before = await pair.recipient.call('getRelationVersions');
    await applyChange(pair);
    const after = await pair.recipient.call('getRelationVersions');

    return before.versions[pair.relationId] !== after.versions[pair.relationId];
}

describe("a relation's version", () => {
    test.each([
        [
            'an edit to a shared field',
            ({ requester, requesterCard }) => requester.editField(requesterCard.fields[0], { label: 'Work' }),
        ],
        ["the viewer's note", ({ recipient, relationId }) => saveSettings(recipient, relationId, { note: 'Cyclist' })],
        ['an expiry', () => api.shiftTime({ days: 7 })],
        ['a birthday that changes the age band', ({ requester }) => setAge(requester, 35)],
    ])('changes with %s', async (_description, applyChange) => {
        const pair = await api.createActiveRelation({ requesterCard: { durationDays: 7 } });

        expect(await changesRecipientVersion(pair, applyChange)).toBe(true);
    });

    test('changes when a shared field is deleted and created again with the same ID', async () => {
        const pair = await api.createActiveRelation({ requesterCard: { categories: ['phone', 'custom'] } });
        const [, field] = pair.requesterCard.fields;

        async function recreateField({ requester, requesterCard }) {
            await requester.call('deleteField', { params: field });
            await requester.editField(field, { value: 'Locker 7', baseVersion: undefined });
            await requester.editCard(requesterCard);
        }

        expect(await changesRecipientVersion(pair, recreateField)).toBe(true);
    });

    test.each([
        [
            'an edit to an unshared field',
            async ({ requester }) => requester.editField(await requester.createField('address'), { label: 'Home' }),
        ],
        [
            "the counterpart's note",
            ({ requester, relationId }) => saveSettings(requester, relationId, { note: 'Cyclist' }),
        ],
        [
            "the name of the counterpart's card",
            ({ requester, requesterCard }) => requester.editCard(requesterCard, { name: 'Office' }),
        ],
        ['a birthday within the age band', ({ requester }) => setAge(requester, 31)],
    ])('does not change with %s', async (_description, applyChange) => {
        expect(await changesRecipientVersion(await api.createActiveRelation(), applyChange)).toBe(false);
    });

    test('changes with a birthday when the age is shared', async () => {
        const requester = await api.createMember();
        const { fields } = await requester.call('getProfile');
        const pair = await api.createActiveRelation({ requester, requesterCard: { fieldIds: [fields[0].id] } });

        expect(await changesRecipientVersion(pair, () => setAge(requester, 31))).toBe(true);
    });

    test('is the same in the version map and in the relation', async () => {
        const { recipient, relation } = await api.createActiveRelation();

        expect(await recipient.call('getRelationVersions')).toEqual({ versions: { [relation.id]: relation.version } });
    });
});

describe('the version map', () => {
    test('is not sent again while it is unchanged', async () => {
        const { recipient } = await api.createActiveRelation();
        const { headers } = await recipient.send('getRelationVersions');

        const response = await recipient.send('getRelationVersions', {}, { 'if-none-match': headers.etag });

        expect(response).toMatchObject({ statusCode: 304, body: '' });
    });

    test('is sent again after a change', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();
        const { headers } = await recipient.send('getRelationVersions');
        await requester.endRelation(relationId);

        const response = await recipient.send('getRelationVersions', {}, { 'if-none-match': headers.etag });

        expect(response.statusCode).toBe(200);
    });
});

test("a batch omits other members' relations", async () => {
    const { recipient, relation } = await api.createActiveRelation();
    const otherPair = await api.createActiveRelation();

    const batch = await recipient.call('getRelationBatch', {
        body: { relationIds: [relation.id, otherPair.relationId] },
    });

    expect(batch).toEqual({ relations: [relation] });
});

test('updating one relation setting keeps the other', async () => {
    const { recipient, relationId } = await api.createActiveRelation();
    await saveSettings(recipient, relationId, { note: 'Cyclist' });

    const relation = await saveSettings(recipient, relationId, { contactSyncEnabled: false });

    expect(relation).toMatchObject({ note: 'Cyclist', contactSyncEnabled: false });
});
