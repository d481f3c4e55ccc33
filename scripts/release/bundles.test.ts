import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './expoCli.ts';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_BYTECODE_BYTES = 6_000_000;

type PlatformName = 'ios' | 'android';

const outputDirectory = mkdtempSync(join(tmpdir(), 'ambocard-export-'));

function readJson<Content>(path: string): Content {
    return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function getBundlePath(platform: PlatformName): string {
    const metadataPath = join(outputDirectory, 'metadata.json');
    const { fileMetadata } = readJson<{ fileMetadata: Record<PlatformName, { bundle: string }> }>(metadataPath);

    return join(outputDirectory, fileMetadata[platform].bundle);
}

/** Returns paths from the repository root, each with a leading slash. */
function getSourcePaths(platform: PlatformName): string[] {
    return readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`).sources;
}

beforeAll(() => {
    console.log(runExpo(['export', '--source-maps', '--output-dir', outputDirectory]));
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each<PlatformName>(['ios', 'android'])('the %s bundle', (platform) => {
    test('is Hermes bytecode', () => {
        expect(readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    });

    test('is at most 6 MB', () => {
        expect(readFileSync(getBundlePath(platform)).byteLength).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
    });

    test('contains the production entry point', () => {
        expect(getSourcePaths(platform)).toContain('/app/index.ts');
    });

    test('contains nothing from dev/, the server or a test directory', () => {
        const excludedPath = /^\/(dev|server|e2e|bench|app\/test|core\/test)\//;

        expect(getSourcePaths(platform).filter((path) => excludedPath.test(path))).toEqual([]);
    });
});
