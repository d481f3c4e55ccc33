import { useEffect, useState } from 'react';
import { useRuntime } from '../runtime/useRuntime.ts';
import type { PermissionControl } from './permission.ts';
import { useServices } from './servicesContext.ts';

export interface ObservedPermission<State> {
    /** Null until the first read completes. */
    permission: State | null;
    requestPermission: () => Promise<State>;
}

/** Reads the permission again on each return to the foreground, because it can change in the system settings. */
export function usePermission<State extends string>(control: PermissionControl<State>): ObservedPermission<State> {
    const { appState } = useServices();
    const { showError } = useRuntime();
    const [permission, setPermission] = useState<State | null>(null);

    useEffect(() => {
        const readPermission = (): void => void control.getPermission().then(setPermission, showError);

        readPermission();

        return appState.subscribe((isForeground) => isForeground && readPermission());
    }, [appState, control, showError]);

    async function requestPermission(): Promise<State> {
        const result = await control.requestPermission();

        setPermission(result);

        return result;
    }

    return { permission, requestPermission };
}
