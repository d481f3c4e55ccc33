import { useSyncExternalStore } from 'react';
import { useServices } from '../servicesContext.ts';

export function useIsForeground(): boolean {
    const { appState } = useServices();

    return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
