import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';
import '../index.ts';

// jest-expo's native mocks do not cover these modules. Every other module, and every adapter, really loads.
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn(), registerTaskAsync: async () => null }));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => jest.requireActual('./services/verification/webViewDouble.tsx'));

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    isRunningInExpoGo: () => false,
    registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: { extra: { appConfig: { environment: 'development' } } } },
}));

test('defines the background task without mounting the app', () => {
    expect(isTaskDefined('background-refresh')).toBe(true);
});

test('registers an app that reaches Welcome with the device services', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;

    await render(<RootComponent />);

    expect(await screen.findByText('Verification needs a connection')).toBeOnTheScreen();
});
