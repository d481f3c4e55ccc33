import { globSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { assertDatabaseReachable } from './connectionCheck.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');
const UNDEFINED_TABLE = '42P01';

async function listAppliedMigrations(connectionString: string): Promise<string[]> {
    const pool = new pg.Pool({ connectionString });

    try {
        const { rows } = await pool.query<{ name: string }>('select name from kysely_migration');

        return rows.map((row) => row.name);
    } catch (error) {
        if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
            return [];
        }

        throw error;
    } finally {
        await pool.end();
    }
}

/** Rejects, with a message that says what to do, unless the database is reachable and has every migration. */
export async function assertDatabaseMigrated(connectionString: string): Promise<void> {
    await assertDatabaseReachable(connectionString);

    const appliedNames = await listAppliedMigrations(connectionString);
    const expectedNames = globSync('*.ts', { cwd: MIGRATION_DIRECTORY }).map((fileName) => path.parse(fileName).name);
    const pendingNames = expectedNames.filter((name) => !appliedNames.includes(name));

    if (pendingNames.length > 0) {
        throw new Error(`The database lacks the migrations ${pendingNames.join(', ')}. Run "npm run migrate" first.`);
    }
}
