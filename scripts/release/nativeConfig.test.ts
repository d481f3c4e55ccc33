import { beforeAll, describe, expect, test } from 'vitest';
import { RELEASE_HOSTNAME, runExpo } from './expoCli.ts';

const INTROSPECTION_TIMEOUT_MS = 120_000;
const IOS_PERMISSIONS = [
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_PERMISSION = 'NSLocalNetworkUsageDescription';

interface XmlElement {
    $: Record<string, string | undefined>;
}

interface IntrospectedConfig {
    scheme: string;
    ios: { bundleIdentifier: string; infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
    android: { package: string; allowBackup: boolean; intentFilters: unknown[] };
    locales: Record<'en' | 'sv', { ios: Record<string, string> }>;
    _internal: {
        modResults: {
            android: { manifest: { manifest: { 'uses-permission': XmlElement[] } }; gradleProperties: unknown[] };
        };
    };
}

let config: IntrospectedConfig;

beforeAll(() => {
    config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'])) as IntrospectedConfig;
}, INTROSPECTION_TIMEOUT_MS);

test('both platforms use the identifier app.ambocard', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.ambocard', 'app.ambocard']);
});

test('the URL scheme is ambocard', () => {
    expect(config.scheme).toBe('ambocard');
});

describe('iOS', () => {
    test('declares only the permissions that the app uses', () => {
        const permissions = Object.keys(config.ios.infoPlist).filter((key) => key.includes('UsageDescription'));

        expect(new Set(permissions)).toEqual(new Set([...IOS_PERMISSIONS, DEV_CLIENT_PERMISSION]));
    });

    test.each(IOS_PERMISSIONS)('replaces the default text of %s', (key) => {
        expect(config.ios.infoPlist[key]).toMatch(/^Ambocard /);
    });

    test('has a Swedish text for each permission', () => {
        expect(Object.keys(config.locales.sv.ios)).toEqual(IOS_PERMISSIONS);
    });

    test('opens universal links', () => {
        const domains = config.ios.entitlements['com.apple.developer.associated-domains'];

        expect(domains).toEqual([`applinks:${RELEASE_HOSTNAME}`]);
    });

    test('receives background notifications', () => {
        expect(config.ios.infoPlist.UIBackgroundModes).toContain('remote-notification');
    });

    test('allows no plain HTTP', () => {
        expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    });
});

describe('Android', () => {
    test('declares only the permissions that the app uses', () => {
        const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
            .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
            .map(({ $: attributes }) => attributes['android:name']);

        expect(permissions.toSorted()).toEqual([
            'android.permission.ACCESS_COARSE_LOCATION',
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.CAMERA',
            'android.permission.INTERNET',
            'android.permission.READ_CONTACTS',
            'android.permission.VIBRATE',
            'android.permission.WRITE_CONTACTS',
        ]);
    });

    test('opens verified app links', () => {
        const data = ['/i/', '/t/', '/rating-request'].map((pathPrefix) => ({ host: RELEASE_HOSTNAME, pathPrefix }));

        expect(config.android.intentFilters).toMatchObject([{ autoVerify: true, data }]);
    });

    test('keeps app data out of backups', () => {
        expect(config.android.allowBackup).toBe(false);
    });

    test('raises the size limit of AsyncStorage', () => {
        expect(config._internal.modResults.android.gradleProperties).toContainEqual({
            type: 'property',
            key: 'AsyncStorage_db_size_in_MB',
            value: '200',
        });
    });
});
