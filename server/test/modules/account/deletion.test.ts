import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { dumpDatabase } from '../../support/databaseDump.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const RATING = { reliability: 2, honesty: 2, communication: 2, respect: 2 };

async function createRatableRelation(options) {
    const pair = await api.createActiveRelation(options);
    await api.shiftTime({ hours: 25 });

    return { ...pair, params: { id: pair.relationId } };
}

describe('after a deletion', () => {
    test("no table holds the member's names or values", async () => {
        const member = await api.createMember({
            givenName: 'Zelmira',
            familyName: 'Quistgaard',
            birthDate: '1983-07-19',
        });
        const field = await member.createField('email', 'zelmira@example.com', 'Zelmira at home');
        const card = { name: "Zelmira's card", fieldIds: [field.id] };
        const pastRelation = await createRatableRelation({ requester: member, requesterCard: card });
        const { params } = await createRatableRelation({ recipient: member, recipientCard: card });
        await api.createPendingRelation({ requester: member, requesterCard: card });
        await pastRelation.recipient.blockCounterpart(pastRelation.relationId);
        await member.call('updateRelationSettings', { params, body: { note: "Zelmira's note" } });
        await member.call('putRating', { params, body: RATING });
        await member.call('createTrustShare', { body: { durationHours: 24, recipientLabel: "Zelmira's landlord" } });
        await member.call('putPushToken', { body: { token: 'ExpoPushToken[zelmira]' } });
        await member.call('startNearbyVisibility');
        await member.call('sendNearbyPing', { body: { lat: 67.855812, lng: 120.225282 } });
        await api.createMember({ ...member.person, deviceName: "Zelmira's phone" });
        const personalData = /.*(zelmira|quistgaard|1983-07-19|67\.855812|120\.225282).*/gi;
        expect((await dumpDatabase(api)).match(personalData)).not.toBeNull();

        await member.call('deleteAccount');

        expect((await dumpDatabase(api)).match(personalData)).toBeNull();
    });

    test("the member's other devices are signed out", async () => {
        const member = await api.createMember();
        const otherDevice = await api.createMember(member.person);

        await member.call('deleteAccount', {}, { 'idempotency-key': 'deletion' });

        await expectProblem(otherDevice.call('getProfile'), 'unauthenticated');
    });

    test("the member's invite is expired", async () => {
        const [member, stranger] = await Promise.all([api.createMember(), api.createMember()]);
        const { code } = await member.createInvite();

        await member.call('deleteAccount');

        await expectProblem(stranger.call('previewInvite', { params: { code } }), 'code_expired');
    });

    test('a rating given loses its rater and its time of day, and still counts', async () => {
        const { requester, recipient, params } = await createRatableRelation();
        await requester.call('putRating', { params, body: RATING });

        await requester.call('deleteAccount');

        const [rating] = await api.queryAsOwner(
            'select * from rating where ratee_subject_id = (select subject_id from member where id = $1)',
            [recipient.id]
        );
        expect(rating.rater_id).toBeNull();
        expect(rating.updated_at.toISOString()).toMatch(/T00:00:00\.000Z$/);
        expect((await recipient.call('getProfile')).ratingSummary.ratingCount).toBe(1);
    });
});

describe('the relations of a deleted member', () => {
    test.each([
        ['requester', 'recipient'],
        ['recipient', 'requester'],
    ])('show the %s as deleted to the %s, under the same contact key', async (deletedRole, viewerRole) => {
        const pair = await api.createActiveRelation();
        const { contactKey } = (await pair[viewerRole].getRelation(pair.relationId)).counterpart;

        await pair[deletedRole].call('deleteAccount');

        expect(await pair[viewerRole].getRelation(pair.relationId)).toMatchObject({
            status: 'ended',
            fields: [],
            counterpart: { isDeleted: true, firstName: null, legalName: null, ageBand: null, contactKey },
        });
    });

    test('keep a terminal status', async () => {
        const { requester, recipient, relationId } = await api.createPendingRelation();
        await recipient.declineRequest(relationId);

        await requester.call('deleteAccount');

        expect(await recipient.getRelation(relationId)).toMatchObject({ status: 'declined' });
    });

    test("can be expired beside another deleted member's expired relation", async () => {
        const { requester: firstRequester, recipient } = await api.createPendingRelation();
        const { requester: secondRequester, relationId } = await api.createPendingRelation({ recipient });
        await api.shiftTime({ days: 8 });

        await firstRequester.call('deleteAccount');
        await secondRequester.call('deleteAccount');

        expect(await recipient.getRelation(relationId)).toMatchObject({ status: 'expired' });
    });

    test('are removed when both members delete their accounts at once', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();

        await Promise.all([requester.call('deleteAccount'), recipient.call('deleteAccount')]);

        expect(await api.queryAsOwner('select from relation where id = $1', [relationId])).toEqual([]);
    });

    test('end even when the counterpart accepts during the deletion', async () => {
        const { requester, recipient, recipientCard, relation } = await api.createPendingRelation();

        await Promise.allSettled([recipient.acceptRequest(relation, recipientCard), requester.call('deleteAccount')]);

        expect(await recipient.getRelation(relation.id)).toMatchObject({
            status: 'ended',
            counterpart: { isDeleted: true },
        });
    });
});

describe('signing up again', () => {
    test('starts with no relations', async () => {
        const { requester } = await api.createActiveRelation();
        await requester.call('deleteAccount');

        const newAccount = await api.createMember(requester.person);

        expect(await newAccount.call('getRelationVersions')).toEqual({ versions: {} });
    });

    test('restores the ratings received', async () => {
        const { requester, recipient, params } = await createRatableRelation();
        await recipient.call('putRating', { params, body: RATING });
        await requester.call('deleteAccount');

        const newAccount = await api.createMember(requester.person);

        expect((await newAccount.call('getProfile')).ratingSummary).toMatchObject({ ratingCount: 1, average: 2 });
    });

    test('does not clear a block', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();
        await recipient.blockCounterpart(relationId);
        await requester.call('deleteAccount');

        const newAccount = await api.createMember(requester.person);

        await expectProblem(api.createPendingRelation({ requester: newAccount, recipient }), 'code_expired');
    });
});
