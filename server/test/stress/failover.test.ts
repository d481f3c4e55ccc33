import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { openEventStream } from '../support/eventStream.ts';
import { createProductionEnvironment, startProductionServer } from '../support/productionProcess.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { startDatabaseProxy } from './failover/databaseProxy.ts';
import { createWriter, injectFaultsUnderLoad } from './failover/writeLoad.ts';

const WRITER_COUNT = 8;
const TEST_OPTIONS = { timeout: 180_000 };
const { POSTGRES_RESTART_COMMAND } = process.env;

const api = setUpTestApi();

async function startServer(databaseUrl) {
    const server = await startProductionServer(await createProductionEnvironment(databaseUrl));
    const [firstLogLine] = server.getOutput().match(/^\{.*\}$/m);
    onTestFinished(() => server.stop());

    return { url: server.url, kill: () => process.kill(JSON.parse(firstLogLine).pid, 'SIGKILL') };
}

/** Starts two server processes. `runFailover` kills the first and then restarts PostgreSQL, both under load. */
async function startDeployment() {
    const proxy = await startDatabaseProxy(api.databaseUrl);
    onTestFinished(() => proxy.close());

    const [killedServer, survivingServer] = await Promise.all([
        startServer(proxy.databaseUrl),
        startServer(proxy.databaseUrl),
    ]);
    const writers = await Array.fromAsync({ length: WRITER_COUNT }, (_, index) => createWriter(api, index));

    function restartPostgres() {
        return POSTGRES_RESTART_COMMAND ? promisify(exec)(POSTGRES_RESTART_COMMAND) : proxy.simulateRestart();
    }

    return {
        writers,
        survivingServer,
        runFailover: () =>
            injectFaultsUnderLoad([killedServer.url, survivingServer.url], writers, [
                killedServer.kill,
                restartPostgres,
            ]),
    };
}

test('stores every acknowledged write exactly once', TEST_OPTIONS, async () => {
    const { writers, runFailover } = await startDeployment();

    await runFailover();

    for (const { member, counterpart, relationId, acknowledgedTexts, refusals } of writers) {
        const { reports } = await member.call('exportAccount');
        const { fields } = await counterpart.getRelation(relationId);

        expect(refusals).toEqual([]);
        expect(reports.map((report) => report.reason).sort()).toEqual(acknowledgedTexts.toSorted());
        expect(fields).toMatchObject([{ value: acknowledgedTexts.at(-1), version: acknowledgedTexts.length + 1 }]);
    }
});

test('an event stream that stayed open gets a refresh for the outage, then new events', TEST_OPTIONS, async () => {
    const { requester, recipient, relationId } = await api.createActiveRelation();
    const { survivingServer, runFailover } = await startDeployment();
    const stream = await openEventStream(survivingServer.url, recipient);

    await runFailover();
    await stream.waitForEventCount(1);
    await requester.endRelation(relationId);

    await stream.waitForEventCount(2);
});
