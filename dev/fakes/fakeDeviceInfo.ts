import type { DeviceInfo } from '@ambocard/app/services/deviceInfo/deviceInfo.ts';

export interface FakeDeviceInfo extends DeviceInfo {
    setLanguageTags: (languageTags: string[]) => void;
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
    let languageTags = ['en-SE'];

    return {
        getLanguageTags: () => languageTags,
        getRegionCode: () => 'SE',
        getDeviceName: () => 'Test phone',
        setLanguageTags(value) {
            languageTags = value;
        },
    };
}
