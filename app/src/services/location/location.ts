import type { Position } from '@ambocard/core';
import type { PermissionControl, PermissionState } from '../permission.ts';

/** `approximate` is a grant whose positions can be off by kilometres. */
export type LocationPermission = PermissionState | 'approximate';

export interface LocationService extends PermissionControl<LocationPermission> {
    /** Returns null when location services are off, or no recent and accurate fix arrives before the timeout. */
    getPosition: () => Promise<Position | null>;
}
