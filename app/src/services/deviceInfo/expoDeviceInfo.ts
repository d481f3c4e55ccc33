import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import type { DeviceInfo } from './deviceInfo.ts';

export function createExpoDeviceInfo(): DeviceInfo {
    return {
        getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
        getRegionCode: () => getLocales()[0].regionCode,
        getDeviceName: () => modelName,
    };
}
