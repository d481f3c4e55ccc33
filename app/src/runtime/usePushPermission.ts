import { useMemo } from 'react';
import type { PermissionState } from '../services/permission.ts';
import { useServices } from '../services/servicesContext.ts';
import { usePermission, type ObservedPermission } from '../services/usePermission.ts';
import { useRuntime } from './useRuntime.ts';

/** A request also creates Android's channel and registers the push token. */
export function usePushPermission(): ObservedPermission<PermissionState> {
    const { getPermission } = useServices().push;
    const { enablePush } = useRuntime();
    const control = useMemo(() => ({ getPermission, requestPermission: enablePush }), [getPermission, enablePush]);

    return usePermission(control);
}
