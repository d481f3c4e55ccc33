import { assertPostgresReachable } from '@ambocard/dev/server/databases.ts';
import { startTemporaryBackend } from '@ambocard/dev/server/devBackend.ts';
import { findFreePort } from '@ambocard/dev/server/ports.ts';
import { runCommand } from '@ambocard/server/commands/runCommand.ts';
import { findChromium } from './chromium.ts';
import { buildPreviewServer } from './previewServer.ts';

/** Starts a seeded backend and the preview, on a temporary database and free ports. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
    await runCommand(async () => {
        process.env.CHROMIUM_PATH = findChromium();
        await assertPostgresReachable();
    });

    await using servers = new AsyncDisposableStack();

    const backend = await startTemporaryBackend({ isSeeded: true });
    servers.defer(backend.stop);
    process.env.E2E_API_URL = backend.url;

    console.log('Exporting the browser preview. The first run takes a few minutes.');
    const previewServer = servers.use(await buildPreviewServer(backend.url));
    const port = await findFreePort();
    await previewServer.listen({ port });
    process.env.E2E_PREVIEW_URL = `http://localhost:${port}`;

    // If a step above throws, `await using` stops what has started. From here on, the teardown does.
    const runningServers = servers.move();

    return () => runningServers.disposeAsync();
}
