import type { Position } from '@ambocard/core';
import * as Location from 'expo-location';
import { createLogger } from '../../runtime/logger.ts';
import { toPermissionState } from '../permission.ts';
import type { LocationPermission, LocationService } from './location.ts';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;
const MAX_FIX_ERROR_METERS = 100;

const WATCH_OPTIONS: Location.LocationOptions = {
    accuracy: Location.Accuracy.High,
    // Android's default of 50 m would withhold a more accurate fix from a phone that does not move.
    distanceInterval: 0,
    // Android would otherwise show its dialog again at every ping.
    mayShowUserSettingsDialog: false,
};

const log = createLogger('location');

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
function getPosition(): Promise<Position | null> {
    return new Promise((resolve) => {
        const timeout = setTimeout(() => stopWatching(null), FIX_TIMEOUT_MS);
        // Android reports a failure by rejecting, and iOS through the error handler.
        const watch = Location.watchPositionAsync(WATCH_OPTIONS, handleFix, handleError).catch(handleError);

        function stopWatching(position: Position | null): void {
            clearTimeout(timeout);
            void watch.then((subscription) => subscription?.remove());
            resolve(position);
        }

        function handleFix(fix: Location.LocationObject): void {
            if (isUsableFix(fix)) {
                stopWatching({ lat: fix.coords.latitude, lng: fix.coords.longitude });
            }
        }

        function handleError(error: unknown): undefined {
            log('watchPositionAsync failed: %O', error);
            stopWatching(null);
        }
    });
}

export function createExpoLocation(): LocationService {
    return {
        getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
        requestPermission: async () => toLocationPermission(await Location.requestForegroundPermissionsAsync()),
        getPosition,
    };
}
