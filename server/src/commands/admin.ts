import { createDatabase } from '../database/database.ts';
import { assertDatabaseMigrated } from '../database/schemaCheck.ts';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment.ts';
import { parseAdminAction } from './adminActions.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
    const action = parseAdminAction(process.argv.slice(2));
    const databaseUrl = parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL;
    await assertDatabaseMigrated(databaseUrl);

    const database = createDatabase(databaseUrl);
    console.log(await database.runTransaction(action));
    await database.close();
});
