import type { Connectivity } from '@ambocard/app/services/connectivity/connectivity.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeConnectivity extends Connectivity {
    store: StoreApi<boolean>;
    setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
    const store = createStore<boolean>(() => true);

    return { store, isOnline: store.getState, setOnline: store.setState, subscribe: store.subscribe };
}
