import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from '../../../src/services/connectivity/netInfoConnectivity.ts';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitState(state) {
    NetInfo.addEventListener.mock.lastCall[0](state);
}

test('counts an unknown connection as online', () => {
    const connectivity = createNetInfoConnectivity();

    emitState({ type: 'unknown', isConnected: null });

    expect(connectivity.isOnline()).toBe(true);
});

test('is offline without a connection', () => {
    const connectivity = createNetInfoConnectivity();

    emitState({ type: 'none', isConnected: false });

    expect(connectivity.isOnline()).toBe(false);
});

test('notifies of a lost and a restored connection, but not of a change of network', () => {
    const values = [];
    createNetInfoConnectivity().subscribe((isOnline) => values.push(isOnline));

    emitState({ type: 'none', isConnected: false });
    emitState({ type: 'cellular', isConnected: true });
    emitState({ type: 'wifi', isConnected: true });

    expect(values).toEqual([false, true]);
});
