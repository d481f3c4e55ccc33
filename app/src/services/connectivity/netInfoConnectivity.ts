import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from './connectivity.ts';

export function createNetInfoConnectivity(): Connectivity {
    const store = createStore<boolean>(() => true);

    // NetInfo's reachability probe polls a Google URL. The API's own responses show whether it is reachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected=null means unknown, which must not hold requests back.
    NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));

    return {
        isOnline: store.getState,
        subscribe: store.subscribe,
    };
}
