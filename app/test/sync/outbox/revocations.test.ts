import { buildIncomingRequest, buildInvite, buildRelation, buildTrustShare } from '../../support/factories.ts';
import { CARD_SELECTION, editField, endRelation, SAMPLE_RATING, sendRequest } from '../../support/phoneActions.ts';
import { startPhone } from '../../support/startPhone.ts';
import { waitUntil } from '../../support/waitUntil.ts';

const relation = buildRelation();
const invite = buildInvite();
const trustShare = buildTrustShare();
const params = { id: relation.id };

function startOfflinePhone(relations = [relation]) {
    return startPhone({ relations, invites: [invite], trustShares: [trustShare], isOnline: false });
}

test.each([
    ['endRelation', params],
    ['blockCounterpart', params],
    ['revokeInvite', { code: invite.code }],
    ['revokeTrustShare', { id: trustShare.id }],
])('sends %s ahead of an earlier edit', async (routeName, routeParams) => {
    const phone = await startOfflinePhone();
    await editField(phone, 'new@example.com');
    await phone.runtime.enqueueWrite(routeName, { params: routeParams });

    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual([routeName, 'putField']);
});

test("does not make Stop sharing wait for an unrelated item's backoff", async () => {
    const phone = await startOfflinePhone();
    phone.stub.setFaults({ putField: { errorCode: 'internal_error' } });
    await editField(phone, 'new@example.com');
    await phone.syncOnline();

    await endRelation(phone, relation.id);

    await waitUntil(() => expect(phone.stub.account.relations[0].status).toBe('ended'));
});

test('sends other revocations, but no edit, while a revocation is failing', async () => {
    const phone = await startOfflinePhone();
    phone.stub.setFaults({ endRelation: { errorCode: 'internal_error' } });
    await endRelation(phone, relation.id);
    await editField(phone, 'new@example.com');
    await phone.runtime.enqueueWrite('revokeInvite', { params: { code: invite.code } });

    await phone.syncOnline();

    expect(new Set(phone.getSentWrites())).toEqual(new Set(['endRelation', 'revokeInvite']));
});

test('discards an unsent card change on Stop sharing', async () => {
    const phone = await startOfflinePhone();
    await phone.runtime.enqueueWrite('changeRelationCard', { params, body: CARD_SELECTION });

    await endRelation(phone, relation.id);
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual(['endRelation']);
});

test.each(['acceptRelation', 'sendCounterOffer'])('discards an unsent %s on Block', async (routeName) => {
    const phone = await startOfflinePhone([buildIncomingRequest(params)]);
    await phone.runtime.enqueueWrite(routeName, { params, body: { ...CARD_SELECTION, termsVersion: 1 } });

    await phone.runtime.enqueueWrite('blockCounterpart', { params });
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual(['blockCounterpart']);
});

test('discards an unsent renewal on Block of the expired relation', async () => {
    const phone = await startOfflinePhone([{ ...relation, status: 'expired', fields: [] }]);
    await sendRequest(phone, { relationId: relation.id });

    await phone.runtime.enqueueWrite('blockCounterpart', { params });
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual(['blockCounterpart']);
});

test('keeps an unsent report, rating and note on Block', async () => {
    const phone = await startOfflinePhone();
    await phone.runtime.enqueueWrite('reportCounterpart', { params, body: { reason: 'Spam' } });
    await phone.runtime.enqueueWrite('putRating', { params, body: SAMPLE_RATING });
    await phone.runtime.enqueueWrite('updateRelationSettings', { params, body: { note: 'Sold me a bike' } });

    await phone.runtime.enqueueWrite('blockCounterpart', { params });
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual([
        'blockCounterpart',
        'reportCounterpart',
        'putRating',
        'updateRelationSettings',
    ]);
});

test('withdraws an unsent request without sending it or leaving a notice', async () => {
    const phone = await startOfflinePhone([]);

    await endRelation(phone, await sendRequest(phone));
    await phone.syncOnline();

    expect(phone.stub.getRequests('createRelation')).toEqual([]);
    expect(phone.view).toMatchObject({ relations: [], outbox: { items: [], notices: [] } });
});

test('withdraws a request whose response was lost', async () => {
    const phone = await startOfflinePhone([]);
    const relationId = await sendRequest(phone);
    phone.stub.setFaults({ createRelation: { isResponseDropped: true }, getRelationVersions: { isRefused: true } });
    await phone.syncOnline();

    await endRelation(phone, relationId);
    await phone.syncOnline();

    expect(phone.stub.account.relations).toMatchObject([{ id: relationId, status: 'ended' }]);
});

test('does not send a withdrawn request that a crash left in storage', async () => {
    const phone = await startOfflinePhone([]);
    const relationId = await sendRequest(phone);
    jest.spyOn(phone.services.keyValueStorage, 'removeItems').mockRejectedValue(new Error('The app crashed'));
    await expect(endRelation(phone, relationId)).rejects.toThrow('The app crashed');

    await phone.restart();
    await phone.syncOnline();

    expect(phone.getSentWrites()).toEqual(['endRelation']);
});
