import { assertDatabaseReachable } from '../database/connectionCheck.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
    const databaseUrl = parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL;
    await assertDatabaseReachable(databaseUrl);

    const migrationNames = await migrateDatabase(databaseUrl);

    migrationNames.forEach((name) => console.log(`Applied ${name}`));
    console.log('The database is up to date.');
});
