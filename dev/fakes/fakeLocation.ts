import type { LocationPermission, LocationService, Position } from '@ambocard/app/services/location/location.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFakePermission, type FakePermission } from './fakePermission.ts';

/** Sergels torg, Stockholm. */
export const DEFAULT_POSITION: Position = { lat: 59.3326, lng: 18.0649 };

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
