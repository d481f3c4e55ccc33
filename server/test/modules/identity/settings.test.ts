import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { identityEnvironmentSchema, loadIdentitySettings } from '../../../src/modules/identity/settings.ts';
import { createKeyFile, writeTemporaryFile } from '../../support/eid/temporaryFiles.ts';
import { MINIMAL_SETTINGS } from '../../support/eid/testProvider.ts';

const ENVIRONMENT = { SUBJECT_HASH_KEY: randomBytes(32).toString('base64'), EID_PROVIDERS_FILE: 'missing.json' };

async function loadFileContent(content) {
    return loadIdentitySettings({ ...ENVIRONMENT, EID_PROVIDERS_FILE: await writeTemporaryFile(content) });
}

function loadProviders(...overrides) {
    return loadFileContent(JSON.stringify(overrides.map((override) => ({ ...MINIMAL_SETTINGS, ...override }))));
}

describe('the environment', () => {
    test.each([
        ['SUBJECT_HASH_KEY', undefined],
        ['SUBJECT_HASH_KEY', 'abcdefghijklmnop'],
        ['SUBJECT_HASH_KEY', 'changeme'.repeat(5)],
    ])('is refused with %s=%s', (name, value) => {
        expect(() => identityEnvironmentSchema.parse({ ...ENVIRONMENT, [name]: value })).toThrow(name);
    });
});

describe('the providers file', () => {
    test('never allows insecure HTTP', async () => {
        expect(await loadProviders({})).toMatchObject({ allowsInsecureHttp: false });
    });

    test('is named when it is missing', async () => {
        await expect(loadIdentitySettings(ENVIRONMENT)).rejects.toThrow(/EID_PROVIDERS_FILE.*missing\.json/);
    });

    test('is not quoted when it is malformed', async () => {
        await expect(loadFileContent('[{"clientSecret": secret}]')).rejects.toThrow(
            /^EID_PROVIDERS_FILE=\S+ is not valid JSON$/
        );
    });

    test.each([
        ['an issuer without https', { issuer: 'http://eid.example' }, /https URL\s+→ at \[0\]\.issuer/],
        ['a misspelled setting', { usePar: true }, /usePar/],
        ['no assurance level', { assuranceLevels: [] }, /assuranceLevels/],
        ['scopes without openid', { scopes: ['profile'] }, /scopes/],
        ['an app switch to every web page', { appSwitchPrefixes: ['https:'] }, /appSwitchPrefixes/],
        ['an app switch to a partial host', { appSwitchPrefixes: ['https://eid.example'] }, /appSwitchPrefixes/],
        ['a missing key file', { requestSigningKey: { file: 'missing.pem', kid: '1', alg: 'RS256' } }, /missing\.pem/],
    ])('is refused with %s', async (_description, override, expectedMessage) => {
        await expect(loadProviders(override)).rejects.toThrow(expectedMessage);
    });

    test('is refused with a key of another algorithm', async () => {
        const requestSigningKey = { ...(await createKeyFile('ES256')), alg: 'RS256' };

        await expect(loadProviders({ requestSigningKey })).rejects.toThrow('alg=RS256');
    });

    test('is refused with two providers for one country', async () => {
        await expect(loadProviders({}, {})).rejects.toThrow('Each country must have only one provider');
    });
});
