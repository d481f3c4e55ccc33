import type { Connectivity } from '@ambocard/app/services/connectivity/connectivity.ts';
import { createStore } from 'zustand/vanilla';

export interface FakeConnectivity extends Connectivity {
    setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
    const store = createStore<boolean>(() => true);

    return { isOnline: store.getState, setOnline: store.setState, subscribe: store.subscribe };
}
