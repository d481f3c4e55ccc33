import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Written into the checked configuration and never contacted. A release refuses the reserved example names. */
export const RELEASE_HOSTNAME = 'release-check.ambocard.app';

/** Runs the Expo CLI on app/ as a production build, and returns its standard output. */
export function runExpo(commandArguments: string[]): string {
    return execFileSync('npx', ['expo', ...commandArguments], {
        cwd: fileURLToPath(new URL('../../app', import.meta.url)),
        encoding: 'utf8',
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
            ...process.env,
            APP_ENV: 'production',
            EXPO_OFFLINE: '1',
            EXPO_PUBLIC_API_URL: `https://${RELEASE_HOSTNAME}`,
            EXPO_PUBLIC_LINK_URL: `https://${RELEASE_HOSTNAME}`,
        },
    });
}
