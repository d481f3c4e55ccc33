import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runAsOwner } from '@ambocard/dev/server/databases.ts';
import { findFreePort } from '@ambocard/dev/server/ports.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createProductionEnvironment, runEntryPoint, startProductionServer } from '../support/productionProcess.ts';

function runStatements(statements) {
    return runAsOwner(getDatabaseUrl('postgres'), async (client) => {
        for (const statement of statements) {
            await client.query(statement);
        }
    });
}

/** Creates an empty database with an owner that is not a superuser, as docs/deployment.md does. */
async function createProductionDatabase() {
    const name = `ambocard_test_${randomBytes(6).toString('hex')}`;
    const password = randomBytes(16).toString('hex');

    await runStatements([
        `create role ${name} login createrole password '${password}'`,
        `create database ${name} owner ${name} template template0 encoding 'UTF8'`,
    ]);
    onTestFinished(() =>
        runStatements([`drop database ${name} with (force)`, `drop role if exists ${name}_restricted, ${name}`])
    );

    return Object.assign(new URL(getDatabaseUrl(name)), { username: name, password }).href;
}

function runMigrate(databaseUrl) {
    return runEntryPoint('commands/migrate.ts', { DATABASE_URL: databaseUrl });
}

test('prepares a database for the server, as an owner that is not a superuser', async () => {
    const databaseUrl = await createProductionDatabase();

    await runMigrate(databaseUrl);

    const server = await startProductionServer(await createProductionEnvironment(databaseUrl));
    onTestFinished(server.stop);
    expect((await fetch(`${server.url}/health/ready`)).status).toBe(200);
});

test('applies nothing when it runs again', async () => {
    const databaseUrl = await createProductionDatabase();
    await runMigrate(databaseUrl);

    expect(await runMigrate(databaseUrl)).toEqual({ exitCode: 0, output: 'The database is up to date.\n' });
});

test('prints one line, without the password, when PostgreSQL is unreachable', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;

    const { exitCode, output } = await runMigrate(`postgres://ambocard:hidden@${address}/ambocard`);

    expect(exitCode).toBe(1);
    expect(output.trim().split('\n')).toEqual([expect.stringContaining(`Cannot connect to PostgreSQL at ${address}`)]);
    expect(output).not.toContain('hidden');
});

test("prints PostgreSQL's reason when it refuses the connection", async () => {
    const { output } = await runMigrate(getDatabaseUrl('ambocard_missing'));

    expect(output).toMatch(/refused the connection: .*ambocard_missing.*Correct DATABASE_URL/);
});
