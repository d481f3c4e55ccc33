import createDebug from 'debug';
import * as Location from 'expo-location';
import { toPermissionState } from '../permission.ts';
import type { LocationPermission, LocationService, Position } from './location.ts';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;
const MAX_FIX_ERROR_METERS = 100;

const log = createDebug('ambocard:location');

function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
    const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';

    return response.granted && isApproximate ? 'approximate' : toPermissionState(response);
}

function isUsableFix({ coords, timestamp }: Location.LocationObject): boolean {
    const isAccurate = coords.accuracy !== null && coords.accuracy <= MAX_FIX_ERROR_METERS;

    return isAccurate && Date.now() - timestamp <= MAX_FIX_AGE_MS;
}

/**
 * Watches until a usable fix arrives. `getCurrentPositionAsync` returns the first fix, which is often a coarse one,
 * and cannot be cancelled when it hangs.
 */
async function getPosition(): Promise<Position | null> {
    let settle: (position: Position | null) => void;
    const position = new Promise<Position | null>((resolve) => (settle = resolve));
    const timeout = setTimeout(() => settle(null), FIX_TIMEOUT_MS);
    let subscription: Location.LocationSubscription | undefined;

    try {
        subscription = await Location.watchPositionAsync(
            { accuracy: Location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
            (fix) => {
                if (isUsableFix(fix)) {
                    settle({ lat: fix.coords.latitude, lng: fix.coords.longitude });
                }
            }
        );

        return await position;
    } catch (error) {
        log('watchPositionAsync failed: %O', error);

        return null;
    } finally {
        clearTimeout(timeout);
        subscription?.remove();
    }
}

export function createExpoLocation(): LocationService {
    return {
        getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
        requestPermission: async () => toLocationPermission(await Location.requestForegroundPermissionsAsync()),
        getPosition,
    };
}
