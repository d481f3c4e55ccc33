import type { LocationPermission, LocationService } from '@ambocard/app/services/location/location.ts';
import type { Position } from '@ambocard/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFakePermission, type FakePermission } from './fakePermission.ts';

/** Sergels torg, Stockholm. */
export const DEFAULT_POSITION: Position = { lat: 59.3326, lng: 18.0649 };

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns the position `distanceMeters` north of `DEFAULT_POSITION`. */
export function getPositionNorth(distanceMeters: number): Position {
    return { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}

export interface FakeLocation extends LocationService, FakePermission<LocationPermission> {
    store: StoreApi<{ position: Position | null }>;
    /** `position=null` means that no fix is available. */
    setPosition: (position: Position | null) => void;
}

export function createFakeLocation(): FakeLocation {
    const permission = createFakePermission<'approximate'>();
    const store = createStore<{ position: Position | null }>(() => ({ position: DEFAULT_POSITION }));

    return {
        ...permission,
        store,
        getPosition: async () => ((await permission.getPermission()) === 'granted' ? store.getState().position : null),
        setPosition: (position) => store.setState({ position }),
    };
}
