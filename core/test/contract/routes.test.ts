import { describe, expect, test } from 'vitest';
import { buildRouteUrl, ROUTES } from '../../src/index.ts';

describe('the route table', () => {
    test('has one route for each method and path', () => {
        const endpoints = Object.values(ROUTES).map(({ method, path }) => `${method} ${path}`);

        expect(endpoints).toEqual([...new Set(endpoints)]);
    });

    test('has a schema for every path parameter', () => {
        for (const { path, params } of Object.values(ROUTES)) {
            expect(Object.keys(params?.shape ?? {}), path).toEqual(path.match(/(?<=:)\w+/g) ?? []);
        }
    });

    test('needs a session everywhere except for verification and trust summaries', () => {
        const publicRouteNames = Object.keys(ROUTES).filter((name) => ROUTES[name].isPublic);

        expect(publicRouteNames).toEqual([
            'listEidCountries',
            'startVerification',
            'completeVerification',
            'createSession',
            'getTrustSummary',
        ]);
    });

    test.each([
        ['createSession', 'codeVerifier', { exchangeCode: 'code', codeVerifier: 'a'.repeat(42) }],
        ['createInvite', 'expiresAt', { kind: 'reusable', expiresAt: '2026-03-01T10:00:00' }],
        ['sendNearbyPing', 'lat', { lat: 90.1, lng: 180 }],
        ['sendNearbyPing', 'lng', { lat: -90, lng: -180.1 }],
        ['putPushToken', 'token', { token: 'not-an-expo-token' }],
    ])('refuses a %s body with an invalid %s', (routeName, property, body) => {
        expect(ROUTES[routeName].body.safeParse(body).error.issues).toMatchObject([{ path: [property] }]);
    });
});

describe('buildRouteUrl', () => {
    test('escapes a path parameter', () => {
        expect(buildRouteUrl('previewInvite', { params: { code: 'a/b?c' } })).toBe('/v1/invites/a%2Fb%3Fc');
    });

    test('joins a list in the query with commas', () => {
        const url = buildRouteUrl('deleteField', { params: { id: '1' }, query: { endRelationIds: ['2', '3'] } });

        expect(url).toBe('/v1/fields/1?endRelationIds=2%2C3');
    });

    test('omits an undefined query parameter', () => {
        const url = buildRouteUrl('deleteField', { params: { id: '1' }, query: { endRelationIds: undefined } });

        expect(url).toBe('/v1/fields/1');
    });
});
