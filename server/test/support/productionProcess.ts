import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { DEV_IDENTITY_SETTINGS } from '@ambocard/dev/server/devIdentity.ts';
import { findFreePort } from '@ambocard/dev/server/ports.ts';
import { vi } from 'vitest';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../src');
const STARTUP_TIMEOUT_MS = 50_000;

/** Returns valid settings. The hash key is the dev API's, so that both servers can share a database. */
export async function createProductionEnvironment(databaseUrl, overrides = {}) {
    const port = await findFreePort();

    return {
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: 'https://ambocard.example',
        PORT: String(port),
        TRUSTED_PROXIES: 'none',
        SUBJECT_HASH_KEY: DEV_IDENTITY_SETTINGS.subjectHashKey,
        EID_PROVIDERS_FILE: path.join(import.meta.dirname, 'eid-providers.json'),
        OPERATOR_NAME: 'Example Operator AB',
        OPERATOR_EMAIL: 'privacy@operator.example',
        // expo-server-sdk reads this. A push then gets a 404 from the server itself, and never reaches Expo.
        EXPO_BASE_URL: `http://127.0.0.1:${port}`,
        ...overrides,
    };
}

function spawnEntryPoint(fileName, environment, commandArguments = []) {
    const child = spawn(process.execPath, [path.join(SOURCE_DIRECTORY, fileName), ...commandArguments], {
        env: environment,
    });
    let output = '';

    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));

    return {
        child,
        getOutput: () => output,
        result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
    };
}

/** Runs a file of server/src until it exits, and returns `{ exitCode, output }`. */
export function runEntryPoint(fileName, environment, commandArguments) {
    return spawnEntryPoint(fileName, environment, commandArguments).result;
}

/** Starts main.ts and waits until it listens. `stop` sends SIGTERM and returns `{ exitCode, output }`. */
export async function startProductionServer(environment) {
    const { child, getOutput, result } = spawnEntryPoint('main.ts', environment);

    await vi.waitUntil(() => getOutput().includes('Server listening') || child.exitCode !== null, STARTUP_TIMEOUT_MS);

    if (child.exitCode !== null) {
        throw new Error(`The server exited during startup:\n${getOutput()}`);
    }

    return {
        url: `http://127.0.0.1:${environment.PORT}`,
        getOutput,
        stop() {
            child.kill('SIGTERM');

            return result;
        },
    };
}
