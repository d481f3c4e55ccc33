import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
        maxWorkers: Math.min(availableParallelism(), 4),
        projects: [
            { test: { name: 'core', include: ['core/test/**/*.test.ts'], testTimeout: 60_000 } },
            {
                test: {
                    name: 'server',
                    include: ['server/test/**/*.test.ts', 'dev/test/{server,stubApi}/**/*.test.ts'],
                    globalSetup: 'server/test/support/globalSetup.ts',
                    testTimeout: 60_000,
                    hookTimeout: 60_000,
                },
            },
        ],
    },
});
