import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer.ts';
import { runCommand } from './commands/runCommand.ts';
import { createDatabase } from './database/database.ts';
import { assertDatabaseMigrated } from './database/schemaCheck.ts';
import { parseEnvironment, serverEnvironmentSchema } from './environment.ts';
import { createCallLimiter } from './http/callLimit.ts';
import { startJobWorker } from './jobs/jobWorker.ts';
import { loadIdentitySettings } from './modules/identity/settings.ts';
import { createExpoPushGateway } from './modules/notifications/push/pushGateway.ts';
import { createPageSettings } from './pages/settings.ts';

/** Longer than the timeouts of a statement and of a push request, so that running work can finish. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
    const environment = parseEnvironment(serverEnvironmentSchema, process.env);
    const identity = await loadIdentitySettings(environment);
    const databaseUrl = environment.DATABASE_URL;
    await assertDatabaseMigrated(databaseUrl);

    const database = createDatabase(databaseUrl);
    const server = await buildServer({
        database,
        databaseUrl,
        callLimiter: createCallLimiter(),
        publicUrl: environment.PUBLIC_URL,
        http: { log: { level: environment.LOG_LEVEL }, trustProxy: environment.TRUSTED_PROXIES },
        identity,
        pages: createPageSettings(environment),
    });
    const pushGateway = createExpoPushGateway(environment.EXPO_ACCESS_TOKEN);
    const worker = await startJobWorker(databaseUrl, { database, pushGateway, log: server.log });

    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
        server.log[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
        await Promise.all([server.close(), worker.stop()]);
        await database.close();
    });

    await server.listen({ host: environment.HOST, port: environment.PORT }).catch((error: unknown) => {
        throw new Error(`Cannot listen on HOST=${environment.HOST} PORT=${environment.PORT}`, { cause: error });
    });
}

await runCommand(startServer);
