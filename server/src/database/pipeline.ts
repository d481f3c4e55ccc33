import type pg from 'pg';

/**
 * Sends `statement` without waiting for earlier results. Statements that are sent in the same turn of the event loop
 * run in that order, and share one socket write and one round trip.
 */
export function sendStatement(client: pg.PoolClient, statement: pg.QueryConfig): Promise<pg.QueryResult> {
    const { stream } = client.connection;

    stream.cork();
    process.nextTick(() => stream.uncork());

    return client.query(statement);
}
