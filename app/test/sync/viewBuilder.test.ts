import {
    buildClosure,
    buildIncomingRequest,
    buildInvite,
    buildRelation,
    buildTrustShare,
    getTimeAfterDays,
    SAMPLE_FIELDS,
} from '../support/factories.ts';
import { CARD_SELECTION, editField, endRelation, SAMPLE_RATING, sendRequest } from '../support/phoneActions.ts';
import { startPhone } from '../support/startPhone.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Lets `dayCount` days pass with the phone's timers running. */
function advanceDays(phone, dayCount) {
    jest.useFakeTimers();
    phone.runtime.sessionManager.getMemberSync().startTimers();
    jest.advanceTimersByTime(dayCount * DAY_MS);
    jest.useRealTimers();
}

test("shows a queued request as an outgoing row with the recipient's first name", async () => {
    const phone = await startPhone({ isOnline: false });

    const id = await sendRequest(phone);

    expect(phone.view.relations).toMatchObject([
        {
            id,
            status: 'pending',
            direction: 'outgoing',
            isPendingSync: true,
            counterpart: { firstName: 'Erik', legalName: null },
        },
    ]);
});

test('keeps a request pending and without fields while its acceptance is queued', async () => {
    const request = buildIncomingRequest();
    const phone = await startPhone({ relations: [request], isOnline: false });

    await phone.runtime.enqueueWrite('acceptRelation', {
        params: request,
        body: { ...CARD_SELECTION, termsVersion: 1 },
    });

    expect(phone.view.relations).toMatchObject([{ status: 'pending', fields: [], pendingWrites: ['acceptRelation'] }]);
});

test('ends a relation at once, and flags that the counterpart still has access', async () => {
    const relation = buildRelation();
    const phone = await startPhone({ relations: [relation], isOnline: false });

    await endRelation(phone, relation.id);

    expect(phone.view.relations).toMatchObject([{ status: 'ended', fields: [], endedBy: 'self', isEndPending: true }]);
});

test("ends the pair's active relation when the counterpart is blocked through a past one", async () => {
    const activeRelation = buildRelation();
    const pastRelation = buildRelation({ ...buildClosure(), counterpart: activeRelation.counterpart });
    const phone = await startPhone({ relations: [activeRelation, pastRelation], isOnline: false });

    await phone.runtime.enqueueWrite('blockCounterpart', { params: pastRelation });

    expect(phone.view.relationsById.get(activeRelation.id)).toMatchObject({
        status: 'ended',
        counterpart: { isBlocked: true },
    });
});

test('ends the relations that a queued deletion names', async () => {
    const relation = buildRelation();
    const phone = await startPhone({ relations: [relation], isOnline: false });

    await phone.runtime.enqueueWrite('deleteField', {
        params: SAMPLE_FIELDS.phone,
        query: { endRelationIds: [relation.id] },
    });

    expect(phone.view.relations).toMatchObject([{ status: 'ended', isEndPending: true }]);
});

test('removes a deleted field from every card', async () => {
    const phone = await startPhone({ isOnline: false });

    await phone.runtime.enqueueWrite('deleteField', { params: SAMPLE_FIELDS.phone, query: {} });

    expect(phone.view.profile.cards.flatMap((card) => card.fieldIds)).not.toContain(SAMPLE_FIELDS.phone.id);
});

test('shows a queued rating as pending sync', async () => {
    const relation = buildRelation();
    const phone = await startPhone({ relations: [relation], isOnline: false });

    await phone.runtime.enqueueWrite('putRating', { params: relation, body: SAMPLE_RATING });

    expect(phone.view.relations).toMatchObject([{ ownRating: SAMPLE_RATING, isPendingSync: true }]);
});

test('flags an invite whose revocation is queued', async () => {
    const invite = buildInvite();
    const phone = await startPhone({ invites: [invite], isOnline: false });

    await phone.runtime.enqueueWrite('revokeInvite', { params: invite });

    expect(phone.view.invites).toMatchObject([{ code: invite.code, isRevocationPending: true }]);
});

test('keeps the identity of the relation list when a field is edited', async () => {
    const phone = await startPhone({ relations: [buildRelation()] });
    const { relations } = phone.view;

    await editField(phone, 'new@example.com');
    await phone.syncOnline();

    expect(phone.view.relations).toBe(relations);
});

test('expires each relation at its own time while offline', async () => {
    const relations = [1, 40, 60].map((dayCount) => buildRelation({ expiresAt: getTimeAfterDays(dayCount) }));
    const phone = await startPhone({ relations, isOnline: false });

    advanceDays(phone, 41);

    expect(phone.view.relations).toMatchObject([
        { status: 'expired', fields: [], endedAt: relations[0].expiresAt },
        { status: 'expired', fields: [], endedAt: relations[1].expiresAt },
        { status: 'active' },
    ]);
});

test('lets a request lapse while offline', async () => {
    const phone = await startPhone({ relations: [buildIncomingRequest()], isOnline: false });

    advanceDays(phone, 7);

    expect(phone.view.relations).toMatchObject([{ status: 'expired', responder: null }]);
});

test('drops invites and trust shares that expire while offline', async () => {
    const phone = await startPhone({ invites: [buildInvite()], trustShares: [buildTrustShare()], isOnline: false });

    advanceDays(phone, 8);

    expect(phone.view).toMatchObject({ invites: [], trustShares: [] });
});
