import { buildClosure, buildField, buildProfile, buildRelation } from '../support/factories.ts';
import { deferResponse, editField, endRelation, findField } from '../support/phoneActions.ts';
import { startPhone } from '../support/startPhone.ts';
import { waitUntil } from '../support/waitUntil.ts';

const NEW_FIELDS = [buildField({ value: '+46700000099' })];

function buildRelations(relationCount) {
    return Array.from({ length: relationCount }, () => buildRelation());
}

function getBatchSizes(phone) {
    return phone.stub.getRequests('getRelationBatch').map(({ body }) => body.relationIds.length);
}

function waitUntilOutboxIsEmpty(phone) {
    return waitUntil(() => expect(phone.view.outbox.items).toEqual([]));
}

/** Returns a set that collects every value which `select` takes from now on. */
function recordViewValues(phone, select) {
    const values = new Set([select()]);
    phone.runtime.stores.view.subscribe(() => values.add(select()));

    return values;
}

test('downloads relations 200 at a time', async () => {
    const phone = await startPhone({ relations: buildRelations(450) });

    expect(getBatchSizes(phone)).toEqual([200, 200, 50]);
});

test('gets a 304 and writes nothing when nothing has changed', async () => {
    const phone = await startPhone({ relations: buildRelations(3) });
    const setItems = jest.spyOn(phone.services.keyValueStorage, 'setItems');
    const fetchVersionMap = jest.spyOn(phone.runtime.sessionManager.getMemberSync().api, 'fetchVersionMap');

    await phone.runtime.refresh();

    await expect(fetchVersionMap.mock.results[0].value).resolves.toBeNull();
    expect(setItems).not.toHaveBeenCalled();
});

test('downloads no relation again after a restart', async () => {
    const phone = await startPhone({ relations: buildRelations(3) });

    await phone.restart();
    await phone.runtime.refresh();

    expect(getBatchSizes(phone)).toEqual([3]);
});

test('downloads, stores and replaces only the one of 2,000 relations that changed', async () => {
    const phone = await startPhone({ relations: buildRelations(2_000) });
    const changedRelation = phone.stub.account.relations[1_000];
    const previousViews = new Set(phone.view.relations);
    const setItems = jest.spyOn(phone.services.keyValueStorage, 'setItems');

    changedRelation.fields = NEW_FIELDS;
    await phone.runtime.refresh();

    expect(getBatchSizes(phone).slice(10)).toEqual([1]);
    expect(setItems.mock.calls).toEqual([[[[expect.stringContaining(changedRelation.id), expect.any(String)]]]]);
    expect(phone.view.relations.filter((view) => !previousViews.has(view))).toMatchObject([{ fields: NEW_FIELDS }]);
});

test('coalesces refreshes that are requested together', async () => {
    const phone = await startPhone();
    const previousCount = phone.stub.getRequests('getProfile').length;

    await Promise.all([phone.runtime.refresh(), phone.runtime.refresh(), phone.runtime.refresh()]);

    expect(phone.stub.getRequests('getProfile')).toHaveLength(previousCount + 1);
});

test('removes a relation that the server no longer lists, from storage too', async () => {
    const phone = await startPhone({ relations: buildRelations(1) });
    phone.stub.account.relations = [];

    await phone.runtime.refresh();
    await phone.restart();

    expect(phone.view.relations).toEqual([]);
});

test('removes no relation when a download of the refresh fails', async () => {
    const [cachedRelation, newRelation] = buildRelations(2);
    const phone = await startPhone({ relations: [cachedRelation] });
    phone.stub.account.relations = [newRelation];
    phone.stub.setFaults({ getRelationBatch: { errorCode: 'internal_error' } });

    await phone.runtime.refresh();

    expect(phone.view.relations).toMatchObject([{ id: cachedRelation.id }]);
});

test('refreshes the relations although the invites fail to load', async () => {
    const phone = await startPhone({ relations: buildRelations(1) });
    phone.stub.account.relations[0].fields = NEW_FIELDS;
    phone.stub.setFaults({ listInvites: { errorCode: 'internal_error' } });

    await phone.runtime.refresh();

    expect(phone.view.relations).toMatchObject([{ fields: NEW_FIELDS }]);
});

test('does not let a late download restore a relation that the member has ended', async () => {
    const relation = buildRelation();
    const phone = await startPhone({ relations: [relation] });
    relation.fields = NEW_FIELDS;
    const download = deferResponse(phone, 'getRelationBatch', { relations: [relation] });
    const refresh = phone.runtime.refresh();
    await download.arrival;
    await endRelation(phone, relation.id);
    await waitUntilOutboxIsEmpty(phone);
    const statuses = recordViewValues(phone, () => phone.view.relations[0].status);

    download.release();
    await refresh;

    expect([...statuses]).toEqual(['ended']);
});

test("does not let a write's late response restore a relation that the counterpart has ended", async () => {
    const relation = buildRelation();
    const phone = await startPhone({ relations: [relation] });
    const write = deferResponse(phone, 'updateRelationSettings', relation);
    await phone.runtime.enqueueWrite('updateRelationSettings', { params: relation, body: { note: 'Neighbour' } });
    await write.arrival;
    phone.stub.account.relations = [{ ...relation, ...buildClosure() }];
    await phone.runtime.sessionManager.getMemberSync().refreshCache();
    const statuses = recordViewValues(phone, () => phone.view.relations[0].status);

    write.release();
    await waitUntilOutboxIsEmpty(phone);

    expect([...statuses]).toEqual(['ended']);
});

test('does not let a late profile undo a confirmed edit', async () => {
    const phone = await startPhone();
    const download = deferResponse(phone, 'getProfile', buildProfile());
    const refresh = phone.runtime.refresh();
    await download.arrival;
    phone.stub.setFaults({ getProfile: { isRefused: true } });
    await editField(phone, 'new@example.com');
    await waitUntilOutboxIsEmpty(phone);

    download.release();
    await refresh;

    expect(findField(phone).value).toBe('new@example.com');
});

test('stores a created invite for offline display, without awaiting a refresh', async () => {
    const phone = await startPhone();
    phone.stub.setFaults({ listInvites: { isRefused: true } });

    const invite = await phone.runtime.callApi('createInvite', { body: { kind: 'link' } });
    await phone.restart();

    expect(phone.view.invites).toMatchObject([invite]);
});
