// Keeps Node's fetch, which makes real HTTP requests, instead of Expo's, which needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Prefixes of the packages that ship JSX, Flow or only ES modules. */
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    'eventsource-parser',
    'fast-check',
    'pure-rand',
];

/** Directories under test/ whose suites import nothing from React Native, and so run only once. */
const LOGIC_DIRECTORIES = ['api', 'config', 'store', 'sync'];

const transformIgnorePatterns = [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
];

const logicProject = {
    displayName: 'logic',
    testMatch: LOGIC_DIRECTORIES.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns,
};

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
        testPathIgnorePatterns: LOGIC_DIRECTORIES.map((directory) => `<rootDir>/test/${directory}/.*\\.ts$`),
        setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.ts'],
        transformIgnorePatterns,
    };
}

export default {
    projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
    testTimeout: 120_000,
};
