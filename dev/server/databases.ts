import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@ambocard/server/database/migrate.ts';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ambocard_dev';

export interface TemporaryDatabase {
    databaseUrl: string;
    drop(): Promise<void>;
}

/** Returns DATABASE_URL, or the address of another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
    const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    url.pathname = databaseName ?? url.pathname;

    return url.href;
}

/** Runs `operation` on a new connection as the database's owner, to whom row-level security does not apply. */
export async function runAsOwner<Result>(
    databaseUrl: string,
    operation: (client: pg.Client) => Promise<Result>
): Promise<Result> {
    const client = new pg.Client(databaseUrl);
    await client.connect();

    try {
        return await operation(client);
    } finally {
        await client.end();
    }
}

async function runMaintenanceStatement(statement: string): Promise<void> {
    await runAsOwner(getDatabaseUrl('postgres'), (client) => client.query(statement));
}

/** Creates and migrates a database beside the one that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
    const databaseName = `ambocard_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = getDatabaseUrl(databaseName);

    await runMaintenanceStatement(`create database ${databaseName} template template0 encoding 'UTF8'`);
    await migrateDatabase(databaseUrl);

    return { databaseUrl, drop: () => runMaintenanceStatement(`drop database ${databaseName} with (force)`) };
}
