import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { DEFAULT_POSITION } from '../../fakes/fakeLocation.ts';
import { startDevBackend, startTemporaryBackend } from '../../server/devBackend.ts';
import { findFreePort, readFreePort } from '../../server/ports.ts';
import { TEST_LOGINS } from '../../server/testLogins.ts';

let backend;

beforeAll(async () => {
    backend = await startTemporaryBackend({ isSeeded: true });
});

afterAll(() => backend.stop());

async function sendRequest(token, method, path, body) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(`${backend.url}${path}`, { method, headers, body: JSON.stringify(body) });

    return response.status === 204 ? undefined : response.json();
}

async function signIn({ identity }) {
    return (await sendRequest(null, 'POST', '/dev/sessions', identity)).token;
}

async function listRelations(login) {
    const token = await signIn(login);
    const { versions } = await sendRequest(token, 'GET', '/v1/relations/versions');

    return (await sendRequest(token, 'POST', '/v1/relations/batch', { relationIds: Object.keys(versions) })).relations;
}

test('seeds pending, active and past relations for Maja', async () => {
    const relations = await listRelations(TEST_LOGINS.maja);

    expect(new Set(relations.map((relation) => relation.status))).toEqual(new Set(['pending', 'active', 'expired']));
});

test('leaves the account of Jonas empty', async () => {
    expect(await listRelations(TEST_LOGINS.jonas)).toEqual([]);
});

test('does not seed again at the next start', async () => {
    const relations = await listRelations(TEST_LOGINS.maja);

    const restarted = await startDevBackend({ ...backend, port: await findFreePort(), isSeeded: true });
    await restarted.stop();

    expect(await listRelations(TEST_LOGINS.maja)).toHaveLength(relations.length);
});

test("shows seeded members near the preview's default position", async () => {
    const token = await signIn(TEST_LOGINS.maja);
    await sendRequest(token, 'PUT', '/v1/nearby/visibility');
    await sendRequest(token, 'POST', '/v1/nearby/pings', DEFAULT_POSITION);

    const { members } = await sendRequest(token, 'GET', '/v1/nearby');

    expect(members.map((member) => member.firstName).sort()).toEqual(['Noor', 'Oskar', 'Sofia']);
});

test("allows the preview's request headers and response headers across origins", async () => {
    const { headers } = await fetch(`${backend.url}/v1/criteria`, {
        method: 'OPTIONS',
        headers: {
            origin: 'http://localhost:8081',
            'access-control-request-method': 'PUT',
            'access-control-request-headers': 'idempotency-key,if-none-match',
        },
    });

    expect(headers.get('access-control-allow-headers')).toBe('idempotency-key,if-none-match');
    expect(headers.get('access-control-expose-headers')).toContain('ETag, Retry-After');
});

test('names the setting when its port is in use', async () => {
    vi.stubEnv('PORT', new URL(backend.url).port);
    onTestFinished(() => vi.unstubAllEnvs());

    await expect(readFreePort('PORT', 3000)).rejects.toThrow(/is in use.*set PORT/);
});
