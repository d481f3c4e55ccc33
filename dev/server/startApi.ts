import { runCommand } from '@ambocard/server/commands/runCommand.ts';
import closeWithGrace from 'close-with-grace';
import { startConfiguredBackend } from './configuredBackend.ts';

await runCommand(async () => {
    const backend = await startConfiguredBackend();

    closeWithGrace({ skip: ['uncaughtException', 'unhandledRejection'] }, backend.stop);
});
