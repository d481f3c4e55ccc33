import { parseAppConfig } from './src/config/appConfig.ts';
import { createExpoConfig } from './src/config/expoConfig.ts';

// The default is the strictest environment, so a build with no variables set fails instead of using localhost.
const appConfig = parseAppConfig({
    environment: process.env.APP_ENV ?? 'production',
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    linkUrl: process.env.EXPO_PUBLIC_LINK_URL,
});

export default createExpoConfig(appConfig, './src/assets/images');
