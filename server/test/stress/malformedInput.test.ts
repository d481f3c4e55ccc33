import { randomUUID } from 'node:crypto';
import { buildRouteUrl, getRoute, idSchema, ROUTES } from '@ambocard/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { MALFORMED_BODIES, URL_FRAGMENTS } from './malformedInput/fragments.ts';
import {
    getValueAtPath,
    listBodyMutations,
    listInputPaths,
    listUrlMutations,
    replaceValueAtPath,
} from './malformedInput/mutations.ts';
import { createValidCall } from './malformedInput/validCalls.ts';

const api = setUpTestApi();

// The limit on failed lookups would otherwise answer in place of the route.
beforeEach(() => api.queryAsOwner('delete from failed_code_lookup'));

function listRouteNames(predicate) {
    return Object.keys(ROUTES).filter((routeName) => predicate(getRoute(routeName)));
}

function sendRawRequest(routeName, member, { url, body, contentType = 'application/json' }) {
    const headers = { authorization: `Bearer ${member.token}`, 'content-type': contentType };

    return api.server.inject({
        method: getRoute(routeName).method,
        url,
        body,
        headers: { ...headers, 'idempotency-key': randomUUID() },
    });
}

/** Leaves out the count of failed code lookups, which is the one thing that a refused request must store. */
async function listStoredRows() {
    const dump = await dumpDatabase(api);

    return new Set(dump.split('\n').filter((row) => !row.startsWith('public.failed_code_lookup ')));
}

async function listChangedRows(previousRows) {
    return [...previousRows.symmetricDifference(await listStoredRows())];
}

/** `requests` maps a description to a request. */
async function expectRefusalsWithoutChange(routeName, member, requests) {
    const rows = await listStoredRows();

    for (const [description, request] of Object.entries(requests)) {
        const response = await sendRawRequest(routeName, member, request);

        expect.soft(response.statusCode, description).toBeOneOf([400, 404, 413]);
    }

    expect(await listChangedRows(rows)).toEqual([]);
}

function applyMutations(mutations, input) {
    return Object.fromEntries(mutations.map(({ description, createRequest }) => [description, createRequest(input)]));
}

describe.each(listRouteNames((route) => route.body))('the body of %s', (routeName) => {
    function matchesSchema(mutation, input) {
        return getRoute(routeName).body.safeParse(JSON.parse(mutation.createRequest(input).body)).success;
    }

    test('is refused without a change when any value violates the schema', async () => {
        const { member, input } = await createValidCall(api, routeName);
        const mutations = listBodyMutations(routeName).filter((mutation) => !matchesSchema(mutation, input));

        await expectRefusalsWithoutChange(routeName, member, applyMutations(mutations, input));
    });

    test('is applied, or refused without a change, when an extreme value passes the schema', async () => {
        const { input: sampleInput } = await createValidCall(api, routeName);
        const mutations = listBodyMutations(routeName).filter((mutation) => matchesSchema(mutation, sampleInput));

        for (const { description, createRequest } of mutations) {
            const { member, input } = await createValidCall(api, routeName);
            const rows = await listStoredRows();

            const { statusCode } = await sendRawRequest(routeName, member, createRequest(input));

            expect.soft(statusCode, description).toBeLessThan(500);
            expect.soft(statusCode < 400 ? [] : await listChangedRows(rows), description).toEqual([]);
        }
    });
});

test.each(listRouteNames((route) => route.params ?? route.query))(
    '%s refuses a malformed URL parameter without a change',
    async (routeName) => {
        const { member, input } = await createValidCall(api, routeName);

        await expectRefusalsWithoutChange(routeName, member, applyMutations(listUrlMutations(routeName), input));
    }
);

test.each(listRouteNames((route) => route.method !== 'GET'))(
    '%s refuses an unparsable or oversized body without a change',
    async (routeName) => {
        const { member, input } = getRoute(routeName).params
            ? await createValidCall(api, routeName)
            : { member: await api.createMember() };
        const url = buildRouteUrl(routeName, input);
        const requests = Object.entries(MALFORMED_BODIES).map(([name, request]) => [name, { ...request, url }]);

        await expectRefusalsWithoutChange(routeName, member, Object.fromEntries(requests));
    }
);

test.each([...listRouteNames((route) => route.path.includes(':id')), 'createRelation', 'getRelationBatch'])(
    "%s treats another member's ID as unknown, without a change",
    async (routeName) => {
        const { member, input } = await createValidCall(api, routeName);
        const { input: foreignInput } = await createValidCall(api, routeName);
        const rows = await listStoredRows();
        const isStoredId = (value) => idSchema.safeParse(value).success && [...rows].some((row) => row.includes(value));
        const paths = [...listInputPaths(routeName, 'params'), ...listInputPaths(routeName, 'body')];
        const idPaths = paths.filter((path) => isStoredId(getValueAtPath(foreignInput, path)));

        for (const path of idPaths) {
            const foreignId = getValueAtPath(foreignInput, path);
            const foreignResponse = await member.send(routeName, replaceValueAtPath(input, path, foreignId));
            const unknownResponse = await member.send(routeName, replaceValueAtPath(input, path, randomUUID()));

            expect.soft(foreignResponse.statusCode, path.join('.')).toBeLessThan(500);
            expect.soft(foreignResponse.json(), path.join('.')).toEqual(unknownResponse.json());
        }

        expect(idPaths).not.toEqual([]);
        expect(await listChangedRows(rows)).toEqual([]);
    }
);

test.each([
    '/',
    '/t/',
    '/t?code=',
    '/t?code=a&code=',
    '/i/',
    '/rating-request?label=',
    '/privacy?language=',
    '/terms?language=',
    '/delete-account?language=',
    '/assets/',
    '/.well-known/',
    '/v1/eid/callback?state=',
])('malformed text after %s and in Accept-Language causes no 5xx and no change', async (urlPrefix) => {
    const rows = await listStoredRows();

    for (const [description, fragment] of Object.entries(URL_FRAGMENTS)) {
        const response = await api.server.inject({
            url: urlPrefix + fragment,
            headers: { 'accept-language': fragment },
        });

        expect.soft(response.statusCode, description).toBeLessThan(500);
    }

    expect(await listChangedRows(rows)).toEqual([]);
});
