import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { assertDatabaseReachable } from '@ambocard/server/database/connectionCheck.ts';
import { migrateDatabase } from '@ambocard/server/database/migrate.ts';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ambocard_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const ENV_FILE = new URL('../../.env', import.meta.url);

export interface TemporaryDatabase {
    databaseUrl: string;
    drop(): Promise<void>;
}

/** Reads only DATABASE_URL from .env, whose other settings are for the production server. */
function readDatabaseUrlSetting(): string {
    const fileSettings = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};

    return process.env.DATABASE_URL || fileSettings.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns DATABASE_URL, or the address of another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
    const url = URL.parse(readDatabaseUrlSetting());

    if (!url?.protocol.startsWith('postgres') || url.pathname.length <= 1) {
        throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE');
    }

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

export function assertPostgresReachable(): Promise<void> {
    return assertDatabaseReachable(getDatabaseUrl(MAINTENANCE_DATABASE_NAME));
}

function runMaintenanceStatement(statement: string, values?: string[]): Promise<pg.QueryResult> {
    return runAsOwner(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), (client) => client.query(statement, values));
}

/** Creates the database unless it exists, and applies its pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
    await assertPostgresReachable();

    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const { rowCount } = await runMaintenanceStatement('select from pg_database where datname = $1', [databaseName]);

    if (rowCount === 0) {
        const identifier = pg.escapeIdentifier(databaseName);
        await runMaintenanceStatement(`create database ${identifier} template template0 encoding 'UTF8'`);
    }

    await migrateDatabase(databaseUrl);
}

/** Creates and migrates a database beside the one that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
    const databaseName = `ambocard_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = getDatabaseUrl(databaseName);

    await prepareDatabase(databaseUrl);

    async function dropDatabase(): Promise<void> {
        await runMaintenanceStatement(`drop database ${databaseName} with (force)`);
    }

    return { databaseUrl, drop: dropDatabase };
}
