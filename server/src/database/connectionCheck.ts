import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

function describeConnectionError(error: unknown, address: string): string {
    return error instanceof pg.DatabaseError
        ? `PostgreSQL at ${address} refused the connection: ${error.message}. Correct DATABASE_URL.`
        : `Cannot connect to PostgreSQL at ${address}. Start PostgreSQL 15 or later, or set DATABASE_URL to ` +
              'postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in .env.';
}

/** Rejects with a message that says what to correct, and that omits the password. */
export async function assertDatabaseReachable(connectionString: string): Promise<void> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });

    await client
        .connect()
        .catch((error: unknown) => {
            throw new Error(describeConnectionError(error, `${client.host}:${client.port}`));
        })
        .finally(() => client.end());
}
