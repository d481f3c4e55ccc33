import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import type { AppConfig } from './appConfig.ts';
import { PERMISSION_TEXTS } from './permissionTexts.ts';

const APPLICATION_ID = 'app.ambocard';
const LINK_PATH_PREFIXES = ['/i/', '/t/', '/rating-request'];
const BRAND_COLOR = '#5136C2';

/** Android's default of 6 MB cannot hold the limit of 10,000 cached relations. */
const ASYNC_STORAGE_SIZE_MB = 200;

const APP_NAMES = { development: 'Ambocard Dev', staging: 'Ambocard Staging', production: 'Ambocard' };

function withAsyncStorageSize(expoConfig: ExpoConfig): ExpoConfig {
    return withGradleProperties(expoConfig, (config) => ({
        ...config,
        modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            config.modResults,
            'AsyncStorage_db_size_in_MB',
            String(ASYNC_STORAGE_SIZE_MB)
        ),
    }));
}

/** Each `false` removes a permission that the plugin adds by default and the app does not use. */
function createPlugins(imageDirectory: string, allowsHttp: boolean): ExpoConfig['plugins'] {
    return [
        ['expo-build-properties', { android: { usesCleartextTraffic: allowsHttp } }],
        ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
        'expo-contacts',
        ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
        [
            'expo-location',
            {
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                locationFullAccuracyPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-notifications',
            {
                icon: `${imageDirectory}/notification-icon.png`,
                color: BRAND_COLOR,
                enableBackgroundRemoteNotifications: true,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: `${imageDirectory}/splash-icon.png`,
                imageWidth: 160,
                backgroundColor: '#FFFFFF',
                dark: { image: `${imageDirectory}/splash-icon-dark.png`, backgroundColor: '#11131A' },
            },
        ],
        'expo-web-browser',
    ];
}

/** Returns the native configuration that the release and dev projects share. It runs in Node, at build time. */
export function createExpoConfig(appConfig: AppConfig, imageDirectory: string): ExpoConfig {
    const linkHostname = new URL(appConfig.linkUrl).hostname;
    const allowsHttp = appConfig.environment === 'development';

    return withAsyncStorageSize({
        name: APP_NAMES[appConfig.environment],
        slug: 'ambocard',
        version: '1.0.0',
        scheme: 'ambocard',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: `${imageDirectory}/icon.png`,
        locales: { en: { ios: PERMISSION_TEXTS.en }, sv: { ios: PERMISSION_TEXTS.sv } },
        ios: {
            bundleIdentifier: APPLICATION_ID,
            associatedDomains: [`applinks:${linkHostname}`],
            config: { usesNonExemptEncryption: false },
            infoPlist: {
                ...PERMISSION_TEXTS.en,
                CFBundleAllowMixedLocalizations: true,
                NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsHttp },
            },
        },
        android: {
            package: APPLICATION_ID,
            allowBackup: false,
            adaptiveIcon: { foregroundImage: `${imageDirectory}/adaptive-icon.png`, backgroundColor: BRAND_COLOR },
            googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
            blockedPermissions: [
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.SYSTEM_ALERT_WINDOW',
                'android.permission.WRITE_EXTERNAL_STORAGE',
            ],
            intentFilters: [
                {
                    action: 'VIEW',
                    autoVerify: true,
                    category: ['BROWSABLE', 'DEFAULT'],
                    data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: linkHostname, pathPrefix })),
                },
            ],
        },
        plugins: createPlugins(imageDirectory, allowsHttp),
        extra: { appConfig, eas: { projectId: process.env.EAS_PROJECT_ID } },
    });
}
