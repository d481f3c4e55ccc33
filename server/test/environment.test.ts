import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from '../src/environment.ts';
import { createProductionEnvironment } from './support/productionProcess.ts';

async function parseWith(overrides) {
    const variables = await createProductionEnvironment('postgres://ambocard@localhost/ambocard', overrides);

    return parseEnvironment(serverEnvironmentSchema, variables);
}

test('.env.example lists exactly the settings of the server', () => {
    const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

    expect(Object.keys(example).sort()).toEqual(Object.keys(serverEnvironmentSchema.shape).sort());
});

test.each(['DATABASE_URL', 'PUBLIC_URL', 'TRUSTED_PROXIES', 'SUBJECT_HASH_KEY'])('requires %s', async (name) => {
    await expect(parseWith({ [name]: undefined })).rejects.toThrow(`${name}: Must be set`);
});

test.each([
    ['DATABASE_URL', 'mysql://localhost/ambocard'],
    ['PUBLIC_URL', 'http://ambocard.example'],
    ['PUBLIC_URL', 'ambocard.example'],
    ['PUBLIC_URL', 'https://ambocard.example/api'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['SUBJECT_HASH_KEY', 'secret'],
    ['SUBJECT_HASH_KEY', 'a'.repeat(64)],
])('refuses %s=%s by name', async (name, value) => {
    await expect(parseWith({ [name]: value })).rejects.toThrow(`${name}: `);
});

test('does not quote a refused value', async () => {
    const error = await parseWith({ SUBJECT_HASH_KEY: 'weak-value' }).catch((reason) => reason);

    expect(error.message).not.toContain('weak-value');
});

test('treats an empty value as unset', async () => {
    expect(await parseWith({ PORT: '' })).toMatchObject({ PORT: 3000 });
});

test('removes the trailing slash of PUBLIC_URL', async () => {
    const { PUBLIC_URL } = await parseWith({ PUBLIC_URL: 'https://ambocard.example/' });

    expect(PUBLIC_URL).toBe('https://ambocard.example');
});

test('reads TRUSTED_PROXIES as a list', async () => {
    const { TRUSTED_PROXIES } = await parseWith({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
