// The entry point for `child_process.fork`, for tests whose module system cannot load the server.
import { runCommand } from '@ambocard/server/commands/runCommand.ts';
import closeWithGrace from 'close-with-grace';
import { startTemporaryBackend } from './devBackend.ts';

/** Dropping a database waits for a checkpoint, which is slow on a busy machine. */
const SHUTDOWN_TIMEOUT_MS = 60_000;

await runCommand(async () => {
    const startup = startTemporaryBackend();
    const { close } = closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async () => (await startup).stop());

    // The channel also closes when the parent is killed, so no database is left behind.
    process.once('disconnect', close);
    process.send?.((await startup).url);
});
