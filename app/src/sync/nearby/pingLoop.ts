import { NEARBY, type Position } from '@ambocard/core';
import type { StoreApi } from 'zustand/vanilla';
import type { CallApi } from '../../api/apiClient.ts';
import { hasErrorCode } from '../../api/errors.ts';
import { createLogger } from '../../runtime/logger.ts';
import type { LocationService } from '../../services/location/location.ts';
import type { Unsubscribe } from '../../services/unsubscribe.ts';
import { HIDDEN_STATE, type NearbyState } from '../../store/nearbyStore.ts';

const PING_INTERVAL_MS = NEARBY.pingIntervalSeconds * 1000;
const FIX_RETRY_DELAY_MS = 5_000;

const log = createLogger('nearby');

interface PingLoopDependencies {
    store: StoreApi<NearbyState>;
    location: Pick<LocationService, 'getPosition'>;
    callApi: CallApi;
}

/** Sends the position every 30 s until the returned function is called. */
export function startPingLoop({ store, location, callApi }: PingLoopDependencies): Unsubscribe {
    const { visibleUntil } = store.getState();
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    function schedulePing(delayMs: number): void {
        timer = setTimeout(() => void runPing(), Math.max(0, delayMs));
    }

    // A late response must not change the state of a later visibility period.
    function updateState(changes: Partial<NearbyState>): void {
        if (store.getState().visibleUntil === visibleUntil) {
            store.setState(changes);
        }
    }

    // The server keeps an earlier position, so the list stays available after a later failure.
    function reportFailure(positionStatus: 'noFix' | 'sendFailed'): void {
        if (store.getState().positionStatus !== 'stored') {
            updateState({ positionStatus });
        }
    }

    async function sendPosition(position: Position): Promise<void> {
        try {
            await callApi('sendNearbyPing', { body: position });
            updateState({ positionStatus: 'stored' });
        } catch (error) {
            if (hasErrorCode(error, 'nearby_not_visible')) {
                updateState(HIDDEN_STATE);
            } else {
                log('sendNearbyPing failed: %s', String(error));
                reportFailure('sendFailed');
            }
        }
    }

    async function runPing(): Promise<void> {
        const position = await location.getPosition();

        if (isStopped) {
            return;
        }

        if (position === null) {
            schedulePing(FIX_RETRY_DELAY_MS);
            reportFailure('noFix');
        } else {
            schedulePing(PING_INTERVAL_MS);
            updateState({ nextPingTime: Date.now() + PING_INTERVAL_MS });
            await sendPosition(position);
        }
    }

    // The upper bound applies when the phone's clock has been set back.
    schedulePing(Math.min(store.getState().nextPingTime - Date.now(), PING_INTERVAL_MS));

    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
}
