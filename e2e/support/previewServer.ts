import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../dev');
const EXPORT_DIRECTORY = path.join(import.meta.dirname, '../output/preview');

/** Exports the browser preview with `apiUrl` built in, and returns a server for its files. */
export async function buildPreviewServer(apiUrl: string): Promise<FastifyInstance> {
    await promisify(execFile)(
        process.execPath,
        [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
        {
            cwd: EXPO_PROJECT_DIRECTORY,
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
        }
    );

    const server = Fastify();
    await server.register(fastifyStatic, { root: EXPORT_DIRECTORY });

    return server;
}
