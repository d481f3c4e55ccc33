import type { PermissionControl, PermissionState } from '@ambocard/app/services/permission.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface PermissionSettings<State> {
    permission: State;
    promptResult: State;
}

export interface FakePermission<State = PermissionState> extends PermissionControl<State> {
    permissionStore: StoreApi<PermissionSettings<State>>;
    /** Changes the permission as the system settings do. */
    setPermission: (permission: State) => void;
    /** Sets what the user chooses in the system prompt. The default is `granted`. */
    setPromptResult: (promptResult: State) => void;
}

export function createFakePermission<ExtraState = never>(): FakePermission<PermissionState | ExtraState> {
    const store = createStore<PermissionSettings<PermissionState | ExtraState>>(() => ({
        permission: 'undetermined',
        promptResult: 'granted',
    }));

    return {
        permissionStore: store,
        getPermission: () => Promise.resolve(store.getState().permission),
        requestPermission() {
            const { permission, promptResult } = store.getState();

            if (permission === 'undetermined' || permission === 'denied') {
                store.setState({ permission: promptResult });
            }

            return Promise.resolve(store.getState().permission);
        },
        setPermission: (permission) => store.setState({ permission }),
        setPromptResult: (promptResult) => store.setState({ promptResult }),
    };
}
