import { promises as fs } from 'node:fs';
import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, PostgresDialect } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(connectionString: string): Promise<string[]> {
    await migrateJobQueue({ connectionString });

    const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }) });
    const provider = new FileMigrationProvider({
        fs,
        path,
        migrationFolder: path.join(import.meta.dirname, 'migrations'),
    });
    const { error, results = [] } = await new Migrator({ db, provider }).migrateToLatest();
    await db.destroy();

    if (error) {
        throw new Error('A database migration failed', { cause: error });
    }

    return results.map((result) => result.migrationName);
}
