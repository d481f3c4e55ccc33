import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

test('queries that are awaited together run in the order in which they were started', async () => {
    const [, row] = await api.server.database.runTransaction(({ db }) =>
        Promise.all([
            sql`select set_config('test.step', 'first', true)`.execute(db),
            db.selectNoFrom(sql`current_setting('test.step', true)`.as('step')).executeTakeFirst(),
        ])
    );

    expect(row.step).toBe('first');
});

test('a failed query rolls back a write that was sent with it', async () => {
    const transaction = api.server.database.runTransaction(({ db }) =>
        Promise.all([
            db
                .insertInto('subject')
                .values({ hash: Buffer.from('hash') })
                .execute(),
            sql`select 1 / 0`.execute(db),
        ])
    );

    await expect(transaction).rejects.toThrow('division by zero');

    const subjects = await api.server.database.runTransaction(({ db }) =>
        db.selectFrom('subject').select('id').execute()
    );
    expect(subjects).toEqual([]);
});
