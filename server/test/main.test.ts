import { getDatabaseUrl, runAsOwner } from '@ambocard/dev/server/databases.ts';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { runDuringDatabaseOutage } from './support/databaseOutage.ts';
import { openEventStream, POLL_OPTIONS } from './support/eventStream.ts';
import { createProductionEnvironment, runEntryPoint, startProductionServer } from './support/productionProcess.ts';
import { setUpTestApi } from './support/testApi.ts';

// The dev API creates the members, in the database that the production process uses.
const api = setUpTestApi();

async function runMain(overrides) {
    return runEntryPoint('main.ts', await createProductionEnvironment(api.databaseUrl, overrides));
}

async function startServer(overrides) {
    return startProductionServer(await createProductionEnvironment(api.databaseUrl, overrides));
}

/** Returns the address against which the server counts a failed lookup that claims to be forwarded. */
async function getRateLimitedAddress(server) {
    await fetch(`${server.url}/v1/trust-summaries/00000000`, { headers: { 'x-forwarded-for': '203.0.113.7' } });
    const [lookup] = await api.queryAsOwner('delete from failed_code_lookup returning client_key');

    return lookup.client_key;
}

describe('startup', () => {
    test('fails on an invalid setting, and names it', async () => {
        const result = await runMain({ PUBLIC_URL: 'http://ambocard.example' });

        expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('PUBLIC_URL: Must be an https URL') });
    });

    test('fails on pending migrations, and names the command', async () => {
        const result = await runMain({ DATABASE_URL: getDatabaseUrl('postgres') });

        expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Run "npm run migrate" first') });
    });
});

describe('a running server', () => {
    let server;

    const getStatus = async (path, options) => (await fetch(`${server.url}${path}`, options)).status;

    beforeAll(async () => {
        server = await startServer();
    });

    afterAll(() => server.stop());

    test.each([
        ['POST', '/dev/sessions'],
        ['POST', '/dev/time-shift'],
        ['PUT', '/dev/faults'],
        ['GET', '/dev/pushes'],
    ])('has no route %s %s', async (method, path) => {
        expect(await getStatus(path, { method })).toBe(404);
    });

    test('ignores X-Forwarded-For from a client that is not a trusted proxy', async () => {
        expect(await getRateLimitedAddress(server)).toBe('127.0.0.1');
    });

    test('sends an event for a write in another process', async () => {
        const member = await api.createMember();
        const stream = await openEventStream(server.url, member);

        await member.createField('phone');

        await stream.waitForEventCount(1);
    });

    test('is live but not ready during a database outage', async () => {
        const statuses = await runDuringDatabaseOutage(api.databaseUrl, () =>
            Promise.all([getStatus('/health/live'), getStatus('/health/ready')])
        );

        expect(statuses).toEqual([200, 503]);
    });

    test('becomes ready again after a database outage', async () => {
        await runDuringDatabaseOutage(api.databaseUrl, () => getStatus('/health/ready'));

        await expect.poll(() => getStatus('/health/ready'), POLL_OPTIONS).toBe(200);
    });
});

test('believes X-Forwarded-For from a trusted proxy', async () => {
    const server = await startServer({ TRUSTED_PROXIES: '127.0.0.1' });
    onTestFinished(server.stop);

    expect(await getRateLimitedAddress(server)).toBe('203.0.113.7');
});

describe('SIGTERM', () => {
    test('ends the event streams and exits with status 0', async () => {
        const server = await startServer();
        const stream = await openEventStream(server.url, await api.createMember());

        expect(await server.stop()).toMatchObject({ exitCode: 0 });
        await stream.waitForEnd();
    });

    test('lets a running request finish', async () => {
        const server = await startServer();
        const headers = { authorization: `Bearer ${(await api.createMember()).token}` };
        const listBlockedQueries = () =>
            api.queryAsOwner(
                "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'"
            );

        // The table lock holds the request until the shutdown has begun.
        const { response, result } = await runAsOwner(api.databaseUrl, async (client) => {
            await client.query('begin; lock table card');
            const response = fetch(`${server.url}/v1/me`, { headers });
            await expect.poll(listBlockedQueries, POLL_OPTIONS).not.toEqual([]);
            const result = server.stop();
            await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Shutting down');

            return { response, result };
        });

        expect((await response).status).toBe(200);
        expect(await result).toMatchObject({ exitCode: 0 });
    });
});
