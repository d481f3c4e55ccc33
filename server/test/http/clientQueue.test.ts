import { expect, test, vi } from 'vitest';
import { POOL_SIZE } from '../../src/database/pool.ts';
import { runInClientQueue } from '../../src/http/clientQueue.ts';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

test('an operation runs after an earlier one has rejected', async () => {
    const results = await Promise.allSettled([
        runInClientQueue('client', () => Promise.reject(new Error('The operation failed'))),
        runInClientQueue('client', () => Promise.resolve()),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('an operation does not wait for one with another clientKey', async () => {
    void runInClientQueue('blocked client', () => Promise.withResolvers().promise);

    expect(await runInClientQueue('other client', () => Promise.resolve('result'))).toBe('result');
});

test('simultaneous public code lookups from one address use one database connection', async ({ onTestFinished }) => {
    const { code } = await (await api.createMember()).createInvite();
    const { database } = api.server;
    const { runTransaction } = database;
    // Each connection has one query builder.
    const queryBuilders = new Set();
    const transactionSpy = vi.spyOn(database, 'runTransaction').mockImplementation((operation) =>
        runTransaction((transaction) => {
            queryBuilders.add(transaction.db);

            return operation(transaction);
        })
    );
    onTestFinished(() => transactionSpy.mockRestore());

    await Promise.all(Array.from({ length: POOL_SIZE }, () => api.server.inject(`/i/${code}`)));

    expect(queryBuilders.size).toBe(1);
});
