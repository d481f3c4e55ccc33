import { getDatabaseUrl, runAsOwner } from '@ambocard/dev/server/databases.ts';

/** Runs `operation` while one test database has dropped its connections and refuses new ones, as during a restart. */
export function runDuringDatabaseOutage(databaseUrl, operation) {
    const databaseName = new URL(databaseUrl).pathname.slice(1);

    return runAsOwner(getDatabaseUrl('postgres'), async (client) => {
        await client.query(`alter database ${databaseName} allow_connections false`);
        await client.query(
            'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = session_user',
            [databaseName]
        );

        try {
            return await operation();
        } finally {
            await client.query(`alter database ${databaseName} allow_connections true`);
        }
    });
}
