import { parseAppConfig } from '@ambocard/app/config/appConfig.ts';
import { createExpoConfig } from '@ambocard/app/config/expoConfig.ts';
import type { ExpoConfig } from 'expo/config';

const IMAGE_DIRECTORY = '../app/src/assets/images';

const appConfig = parseAppConfig({ environment: 'development', apiUrl: process.env.EXPO_PUBLIC_API_URL });

export default {
    ...createExpoConfig(appConfig, IMAGE_DIRECTORY),
    platforms: ['ios', 'android', 'web'],
    web: { favicon: `${IMAGE_DIRECTORY}/icon.png` },
} satisfies ExpoConfig;
