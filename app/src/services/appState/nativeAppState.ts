import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppStateMonitor } from './appState.ts';

export function createNativeAppState(): AppStateMonitor {
    // iOS reports `inactive` while a permission prompt covers the app, which is still the foreground.
    const store = createStore(() => AppState.currentState !== 'background');

    AppState.addEventListener('change', (status) => store.setState(status !== 'background'));

    return {
        isForeground: store.getState,
        subscribe: store.subscribe,
    };
}
