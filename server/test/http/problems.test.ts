import { randomUUID } from 'node:crypto';
import { LIMITS, ROUTES } from '@ambocard/core';
import { expect, test } from 'vitest';
import { createApiClient, expectProblem } from '../support/apiClient.ts';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();
const MEMBER_ROUTE_NAMES = Object.keys(ROUTES).filter((name) => !ROUTES[name].isPublic);

async function sendRawJson(method, url, body) {
    const { token } = await api.createMember();

    return api.server.inject({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    });
}

test.each(MEMBER_ROUTE_NAMES)('%s needs a session token', async (routeName) => {
    const input = { params: { id: randomUUID(), code: 'ABCD' } };

    await expectProblem(createApiClient(api.server).call(routeName, input), 'unauthenticated', { status: 401 });
});

test.each(['getProfile', 'getRelationVersions'])('%s refuses an unknown token', async (routeName) => {
    await expectProblem(createApiClient(api.server, 'unknown').call(routeName), 'unauthenticated');
});

test('an unknown path gets a problem response', async () => {
    const response = await api.server.inject('/v1/unknown');

    expect(response.headers['content-type']).toContain('application/problem+json');
    expect(response.json()).toMatchObject({ status: 404, code: 'not_found' });
});

test('malformed JSON is refused without being quoted', async () => {
    const response = await sendRawJson('PUT', '/v1/criteria', '{"value": secret');

    expect(response.json().code).toBe('invalid_input');
    expect(response.body).not.toContain('secret');
});

test('a malformed URL is refused', async () => {
    const response = await sendRawJson('GET', '/v1/invites/%E0%A4%A');

    expect(response.json().code).toBe('invalid_input');
});

test('an oversized body is refused', async () => {
    const response = await sendRawJson('PUT', '/v1/criteria', JSON.stringify('x'.repeat(LIMITS.requestBodyBytes)));

    expect(response.json()).toMatchObject({ status: 413, code: 'body_too_large' });
});

test('a route without a body accepts the JSON content type', async () => {
    const response = await sendRawJson('PUT', '/v1/nearby/visibility');

    expect(response.statusCode).toBe(200);
});

test('the OpenAPI document lists every route of the route table', async () => {
    const { paths } = (await api.server.inject('/openapi.json')).json();

    const operationIds = Object.values(paths)
        .flatMap(Object.values)
        .map((operation) => operation.operationId);

    expect(operationIds).toEqual(expect.arrayContaining(Object.keys(ROUTES)));
});
