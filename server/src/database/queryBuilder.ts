import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { sendPreparedStatement } from './pipeline.ts';
import type { Tables } from './tables/tables.ts';

const queryBuilders = new WeakMap<pg.PoolClient, Kysely<Tables>>();

function createQueryBuilder(client: pg.PoolClient): Kysely<Tables> {
    const connection = {
        query: (text: string, values: unknown[]) => sendPreparedStatement(client, text, values),
        release: () => undefined,
        // The cast drops the cursor overload of `query`, which a pipelined connection does not support.
    } as unknown as PostgresPoolClient;

    return new Kysely({
        dialect: new PostgresDialect({
            pool: { connect: () => Promise.resolve(connection), end: () => Promise.resolve(), options: {} },
        }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}

/**
 * Returns a query builder that runs every query on `client`, as a prepared statement. Each distinct SQL text stays
 * prepared, so pass a list as one array parameter (`anyOf`), never as one parameter per item.
 */
export function getQueryBuilder(client: pg.PoolClient): Kysely<Tables> {
    const queryBuilder = queryBuilders.get(client) ?? createQueryBuilder(client);
    queryBuilders.set(client, queryBuilder);

    return queryBuilder;
}
