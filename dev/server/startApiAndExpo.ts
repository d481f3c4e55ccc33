import path from 'node:path';
import { runCommand } from '@ambocard/server/commands/runCommand.ts';
import { concurrently } from 'concurrently';
import { startConfiguredBackend } from './configuredBackend.ts';
import { readFreePort } from './ports.ts';

const DEFAULT_EXPO_PORT = 8081;
const EXPO_PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');

/** Resolves when Expo has stopped, after Ctrl-C or a signal to this process. */
async function runExpo(port: number, apiUrl: string, isOnLan: boolean): Promise<void> {
    const command = `expo start --port ${port} --host ${isOnLan ? 'lan' : 'localhost'}`;
    const env = {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
    };

    // `raw` hands the terminal to Expo, which needs it for its QR code and keyboard shortcuts.
    await concurrently([{ command, env, cwd: EXPO_PROJECT_DIRECTORY }], { raw: true }).result.catch(() => {
        process.exitCode = 1;
    });
}

await runCommand(async () => {
    const expoPort = await readFreePort('RCT_METRO_PORT', DEFAULT_EXPO_PORT);
    const backend = await startConfiguredBackend();
    console.log(`Open http://localhost:${expoPort} in a browser to use the app. Ctrl-C stops everything.\n`);

    await runExpo(expoPort, backend.url, backend.isOnLan);
    await backend.stop();
});
