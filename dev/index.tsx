/* eslint-disable @typescript-eslint/no-require-imports -- Each branch has modules that fail to load on the other's platform. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
    // A browser gets the fakes, beside a panel that controls them.
    require('./preview/main.tsx');
} else {
    // A phone gets the real adapters, with the development configuration from app.config.ts.
    require('../app/index.ts');
}
