import { defineConfig } from '@playwright/test';

export default defineConfig({
    globalSetup: './support/globalSetup.ts',
    outputDir: 'output/results',
    reporter: 'list',
    // The tests share one backend and its test logins.
    workers: 1,
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: {
        // The global setup sets both variables before a worker loads this file.
        baseURL: process.env.E2E_API_URL,
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH,
            args: [
                '--disable-gpu',
                '--disable-background-networking',
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
            ],
        },
        actionTimeout: 30_000,
        locale: 'en-SE',
        timezoneId: 'Europe/Stockholm',
        viewport: { width: 390, height: 844 },
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'test', testDir: 'test' },
        { name: 'screenshots', testDir: 'screenshots', testMatch: 'capture.ts' },
    ],
});
