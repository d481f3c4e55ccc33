import { describe, expect, test } from 'vitest';
import { createPageSettings, pageEnvironmentSchema } from '../../src/pages/settings.ts';
import { setUpTestApi } from '../support/testApi.ts';
import { listLinkUrls, loadPage } from './loadPage.ts';

const REQUIRED_ENVIRONMENT = { OPERATOR_NAME: 'Kort & Koll AB', OPERATOR_EMAIL: 'privacy@kort.example' };
const FINGERPRINTS = ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':'));
const APPLE_ASSOCIATION_PATH = '/.well-known/apple-app-site-association';
const ANDROID_ASSOCIATION_PATH = '/.well-known/assetlinks.json';

function setUpConfiguredApi(optionalEnvironment) {
    const environment = pageEnvironmentSchema.parse({ ...REQUIRED_ENVIRONMENT, ...optionalEnvironment });

    return setUpTestApi(() => ({ pages: createPageSettings(environment) }));
}

describe('with only the required settings', () => {
    const api = setUpConfiguredApi({});

    test.each(['/privacy', '/terms', '/delete-account'])("%s gives the operator's name and contact", async (path) => {
        const { text } = await loadPage(api.server, path);

        expect(text).toContain('Contact Kort & Koll AB privacy@kort.example');
    });

    test.each(['/privacy', '/delete-account'])('%s says what outlives an account, and for how long', async (path) => {
        const { text } = await loadPage(api.server, path);

        expect(text).toMatch(/24 months[^.]* ratings that you received, blocks and reports against you/);
    });

    test('the home page refers to the operator for a download link', async () => {
        const { text } = await loadPage(api.server, '/');

        expect(text).toContain('For a download link, write to privacy@kort.example');
    });

    test.each([
        [APPLE_ASSOCIATION_PATH, { applinks: { details: [] } }],
        [ANDROID_ASSOCIATION_PATH, []],
    ])('%s names no app', async (path, expected) => {
        expect((await api.server.inject(path)).json()).toEqual(expected);
    });
});

describe('with the app settings', () => {
    const api = setUpConfiguredApi({
        APP_STORE_URL: 'https://apps.example/ambocard',
        PLAY_STORE_URL: 'https://play.example/ambocard',
        IOS_APP_ID: 'ABCDE12345.app.ambocard',
        ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
    });

    test('the home page links to both stores', async () => {
        const linkUrls = listLinkUrls(await loadPage(api.server, '/'));

        expect(linkUrls).toEqual(
            expect.arrayContaining(['https://apps.example/ambocard', 'https://play.example/ambocard'])
        );
    });

    test('the iOS association file gives the app the three kinds of link', async () => {
        const response = await api.server.inject(APPLE_ASSOCIATION_PATH);

        expect(response.json().applinks.details).toEqual([
            {
                appIDs: ['ABCDE12345.app.ambocard'],
                components: [{ '/': '/i/*' }, { '/': '/t/*' }, { '/': '/rating-request' }],
            },
        ]);
    });

    test('the Android association file names the package and its certificates', async () => {
        const response = await api.server.inject(ANDROID_ASSOCIATION_PATH);

        expect(response.json()).toEqual([
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: 'app.ambocard',
                    sha256_cert_fingerprints: FINGERPRINTS,
                },
            },
        ]);
    });
});

test.each([
    ['OPERATOR_NAME', ' '],
    ['OPERATOR_EMAIL', 'kort.example'],
    ['APP_STORE_URL', 'javascript:alert(1)'],
    ['IOS_APP_ID', 'app.ambocard'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%j', (name, value) => {
    const { error } = pageEnvironmentSchema.safeParse({ ...REQUIRED_ENVIRONMENT, [name]: value });

    expect(error.issues.map((issue) => issue.path[0])).toEqual([name]);
});
