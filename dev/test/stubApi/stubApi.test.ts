import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { startStubApi, type StubApi } from '../../stubApi/stubApi.ts';

const CRITERIA = { requiredCategories: ['phone'], minRating: null, minAge: 18 };

let stub: StubApi;

beforeEach(async () => {
    stub = await startStubApi();
});

afterEach(() => stub.close());

function sendPut(path: string, body: object, headers: object = { authorization: 'Bearer token' }) {
    return fetch(stub.url + path, {
        method: 'PUT',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
    });
}

test('records a request with its parsed input', async () => {
    await sendPut('/v1/criteria', CRITERIA);

    expect(stub.getRequests('putCriteria')).toMatchObject([{ token: 'token', body: CRITERIA }]);
});

test("refuses a body that the route's schema rejects", async () => {
    const response = await sendPut('/v1/criteria', { ...CRITERIA, minAge: 5 });

    expect(await response.json()).toMatchObject({ status: 400, code: 'invalid_input' });
});

test('refuses a request without a token', async () => {
    const response = await sendPut('/v1/criteria', CRITERIA, {});

    expect(response.status).toBe(401);
});

test('returns the response that a test has set', async () => {
    stub.setResponse('putCriteria', ({ body }) => ({ ...body, minAge: 30 }));

    const response = await sendPut('/v1/criteria', CRITERIA);

    expect(await response.json()).toMatchObject({ minAge: 30 });
});

describe('PUT /dev/faults', () => {
    test('makes a route fail without its write', async () => {
        await sendPut('/dev/faults', { faults: { putCriteria: { errorCode: 'service_unavailable' } } });

        const response = await sendPut('/v1/criteria', CRITERIA);

        expect(response.status).toBe(503);
        expect(stub.account.profile.criteria.minAge).toBeNull();
    });

    test.each([
        ['before the write', { isRefused: true }, null],
        ['after the write', { isResponseDropped: true }, 18],
    ])('closes the connection %s', async (_description, fault, expectedMinAge) => {
        await sendPut('/dev/faults', { faults: { '*': fault } });

        await expect(sendPut('/v1/criteria', CRITERIA)).rejects.toThrow();

        expect(stub.account.profile.criteria.minAge).toBe(expectedMinAge);
    });

    test('holds a write back for its delay', async () => {
        await sendPut('/dev/faults', { faults: { putCriteria: { delayMs: 600_000 } } });

        sendPut('/v1/criteria', CRITERIA).catch(() => undefined);
        await vi.waitUntil(() => stub.getRequests('putCriteria').length > 0, { timeout: 30_000 });

        expect(stub.account.profile.criteria.minAge).toBeNull();
    });

    test('stays reachable under a fault for every route, so that it can be cleared', async () => {
        await sendPut('/dev/faults', { faults: { '*': { isRefused: true } } });
        await sendPut('/dev/faults', { faults: {} });

        const response = await sendPut('/v1/criteria', CRITERIA);

        expect(response.status).toBe(200);
    });

    test('refuses an unknown route name', async () => {
        const response = await sendPut('/dev/faults', { faults: { putNothing: { isRefused: true } } });

        expect(response.status).toBe(400);
    });
});
