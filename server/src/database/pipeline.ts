import type pg from 'pg';

const statementNames = new Map<string, string>();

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

export function sendPreparedStatement(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
    statementNames.set(text, name);

    return sendStatement(client, { name, text, values });
}
