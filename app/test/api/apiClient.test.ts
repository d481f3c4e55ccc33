import { API_ERRORS, PROBLEM_CONTENT_TYPE } from '@ambocard/core';
import { createApiClient, REQUEST_TIMEOUT_MS, STREAM_IDLE_TIMEOUT_MS } from '../../src/api/apiClient.ts';
import { NetworkError } from '../../src/api/errors.ts';
import { buildProfile } from '../support/factories.ts';

function createClient(respond) {
    const fetch = jest.fn(async (_url, init) => respond(init));
    const onUnauthenticated = jest.fn();
    const services = { config: { apiUrl: 'https://api.example' }, fetch };

    return { ...createApiClient(services, { token: 'secret', onUnauthenticated }), fetch, onUnauthenticated };
}

function createProblemResponse(code, headers = {}) {
    const { status, title } = API_ERRORS[code];

    return Response.json(
        { status, title, code },
        { status, headers: { 'content-type': PROBLEM_CONTENT_TYPE, ...headers } }
    );
}

/** Returns a response whose body stays open until `signal` aborts. */
function createStalledResponse(signal, contentType) {
    const body = new ReadableStream({
        start: (stream) => signal.addEventListener('abort', () => stream.error(signal.reason)),
    });

    return new Response(body, { headers: { 'content-type': contentType } });
}

afterEach(() => jest.useRealTimers());

test('returns the result of a route', async () => {
    const profile = buildProfile();

    await expect(createClient(() => Response.json(profile)).callApi('getProfile', {})).resolves.toEqual(profile);
});

test('sends the token and the idempotency key as headers', async () => {
    const client = createClient(() => new Response(null, { status: 204 }));

    await client.callApi('revokeInvite', { params: { code: 'ABC' } }, 'key-1');

    expect(client.fetch).toHaveBeenCalledWith(
        'https://api.example/v1/invites/ABC',
        expect.objectContaining({
            method: 'DELETE',
            headers: { authorization: 'Bearer secret', 'idempotency-key': 'key-1' },
        })
    );
});

test('rejects with the code and the Retry-After of a problem', async () => {
    const client = createClient(() => createProblemResponse('rate_limited', { 'retry-after': '30' }));

    await expect(client.callApi('getProfile', {})).rejects.toMatchObject({
        code: 'rate_limited',
        problem: { retryAfterSeconds: 30 },
    });
});

test("reports the API's own 401", async () => {
    const client = createClient(() => createProblemResponse('unauthenticated'));

    await expect(client.callApi('getProfile', {})).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(client.onUnauthenticated).toHaveBeenCalled();
});

test.each([
    ['an HTML page with status 200', () => new Response('<h1>Hotel Wi-Fi</h1>')],
    ['an HTML page with status 401', () => new Response('<h1>Log in</h1>', { status: 401 })],
    ['JSON from a proxy with status 403', () => Response.json({ message: 'Forbidden' }, { status: 403 })],
    ['JSON of another shape', () => Response.json({ isCaptive: true })],
])('treats %s as a network error', async (_description, respond) => {
    const client = createClient(respond);

    await expect(client.callApi('getProfile', {})).rejects.toBeInstanceOf(NetworkError);

    expect(client.onUnauthenticated).not.toHaveBeenCalled();
});

test('does not take status 200 as confirmation of a route without a result', async () => {
    const client = createClient(() => new Response('<h1>Hotel Wi-Fi</h1>'));

    await expect(client.callApi('revokeInvite', { params: { code: 'ABC' } })).rejects.toBeInstanceOf(NetworkError);
});

test('times out when the body of a response stalls', async () => {
    jest.useFakeTimers();
    const client = createClient(({ signal }) => createStalledResponse(signal, 'application/json'));

    const result = client.callApi('getProfile', {}).catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toBeInstanceOf(NetworkError);
});

test('reports the refresh events of a stream, and no others', async () => {
    const body = ': heartbeat\n\nevent: other\ndata: {}\n\nevent: refresh\ndata: {}\n\n';
    const client = createClient(() => new Response(body, { headers: { 'content-type': 'text/event-stream' } }));
    const listener = { onOpen: jest.fn(), onRefresh: jest.fn() };

    await client.streamEvents(listener, new AbortController());

    expect(listener.onRefresh).toHaveBeenCalledTimes(1);
});

test('closes an event stream whose heartbeats have stopped', async () => {
    jest.useFakeTimers();
    const client = createClient(({ signal }) => createStalledResponse(signal, 'text/event-stream'));
    const listener = { onOpen: jest.fn(), onRefresh: jest.fn() };

    const result = client.streamEvents(listener, new AbortController()).catch((error) => error);
    await jest.advanceTimersByTimeAsync(STREAM_IDLE_TIMEOUT_MS);

    expect(await result).toBeInstanceOf(NetworkError);
});
