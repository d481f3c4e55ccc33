import { startJobWorker } from '@ambocard/server/jobs/jobWorker.ts';
import { buildDevApi } from './buildDevApi.ts';
import { createTemporaryDatabase } from './databases.ts';
import { startDevOpenIdProvider } from './openIdProvider/startDevOpenIdProvider.ts';
import { findFreePort } from './ports.ts';
import { createPushRecorder } from './pushRecorder.ts';
import { keepSeededMembersNearby } from './seed/nearbyPresence.ts';
import { runSeedOnce } from './seed/runSeedOnce.ts';
import { seedDatabase } from './seed/seed.ts';

interface DevBackendOptions {
    /** A migrated database. */
    databaseUrl: string;
    port: number;
    /** This computer's address on the local network. Without it, the backend listens on loopback only. */
    lanAddress?: string;
    isSeeded: boolean;
}

export interface DevBackend {
    url: string;
    databaseUrl: string;
    stop: () => Promise<void>;
}

/** Starts the dev API, the job worker and the dev OpenID provider. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
    const { databaseUrl, port, lanAddress, isSeeded } = options;
    const host = lanAddress ? '0.0.0.0' : 'localhost';
    const publicUrl = `http://${lanAddress ?? 'localhost'}:${port}`;

    const openIdProvider = await startDevOpenIdProvider({ host, publicUrl });
    const server = await buildDevApi(databaseUrl, { publicUrl, identity: openIdProvider.identity });
    const pushRecorder = createPushRecorder();
    server.get('/dev/pushes', () => ({ messages: pushRecorder.messages }));

    if (isSeeded) {
        await runSeedOnce(databaseUrl, () => seedDatabase(server, databaseUrl));
    }

    const stopNearbyPings = isSeeded ? await keepSeededMembersNearby(server) : undefined;
    const { database, log } = server;
    const worker = await startJobWorker(databaseUrl, { database, pushGateway: pushRecorder, log });
    await server.listen({ host, port });

    async function stopBackend(): Promise<void> {
        stopNearbyPings?.();
        await worker.stop();
        await server.close();
        await openIdProvider.close();
    }

    return { url: publicUrl, databaseUrl, stop: stopBackend };
}

/** Starts the whole backend on a new database and a free port. `stop` also drops the database. */
export async function startTemporaryBackend({ isSeeded = false } = {}): Promise<DevBackend> {
    const database = await createTemporaryDatabase();
    const backend = await startDevBackend({ databaseUrl: database.databaseUrl, port: await findFreePort(), isSeeded });

    return { ...backend, stop: () => backend.stop().finally(() => database.drop()) };
}
