import { AppState } from 'react-native';
import { createNativeAppState } from '../../../src/services/appState/nativeAppState.ts';

test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
])('maps status=%s to isForeground=%s', (status, expected) => {
    const appState = createNativeAppState();

    AppState.addEventListener.mock.lastCall[1](status);

    expect(appState.isForeground()).toBe(expected);
});
