import type { AppStateMonitor } from '@ambocard/app/services/appState/appState.ts';
import { createStore } from 'zustand/vanilla';

export interface FakeAppState extends AppStateMonitor {
    setForeground: (isForeground: boolean) => void;
}

export function createFakeAppState(): FakeAppState {
    const store = createStore<boolean>(() => true);

    return { isForeground: store.getState, setForeground: store.setState, subscribe: store.subscribe };
}
