/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionControl<State = PermissionState> {
    getPermission: () => Promise<State>;
    requestPermission: () => Promise<State>;
}

interface NativePermission {
    status: 'undetermined' | 'granted' | 'denied';
    canAskAgain: boolean;
}

export function toPermissionState({ status, canAskAgain }: NativePermission): PermissionState {
    return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
