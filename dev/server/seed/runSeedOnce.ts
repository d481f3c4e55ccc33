import { runAsOwner } from '../databases.ts';

/** Exists from the start of a seed to its end, so the next start can recognize one that was interrupted. */
const MARKER_TABLE = 'seed_in_progress';

/** Runs `seed` unless the database has a complete seed, or a member who signed in without one. */
export function runSeedOnce(databaseUrl: string, seed: () => Promise<void>): Promise<void> {
    return runAsOwner(databaseUrl, async (client) => {
        const markers = await client.query('select from pg_tables where tablename = $1', [MARKER_TABLE]);

        // The API listens only after the seed, so every deleted row is the interrupted seed's own.
        if (markers.rowCount !== 0) {
            await client.query(`truncate subject cascade; drop table ${MARKER_TABLE}`);
        }

        const subjects = await client.query('select from subject limit 1');

        if (subjects.rowCount === 0) {
            await client.query(`create table ${MARKER_TABLE} ()`);
            await seed();
            await client.query(`drop table ${MARKER_TABLE}`);
        }
    });
}
