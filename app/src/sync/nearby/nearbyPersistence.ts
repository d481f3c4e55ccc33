import type { StoreApi } from 'zustand/vanilla';
import { createLogger } from '../../runtime/logger.ts';
import { getServerTime } from '../../runtime/serverClock.ts';
import type { Unsubscribe } from '../../services/unsubscribe.ts';
import { nearbyStateSchema, type NearbyState } from '../../store/nearbyStore.ts';
import type { MemberStorage } from '../memberStorage.ts';

const ENTRY_NAME = 'nearby';

const log = createLogger('nearby');

function logStorageError(error: unknown): void {
    log('Storage of the visibility period failed: %s', String(error));
}

/** The server keeps a member visible when the app is killed, so the switch must still be on after a restart. */
export function persistNearbyState(store: StoreApi<NearbyState>, storage: MemberStorage): Unsubscribe {
    async function restoreState(): Promise<void> {
        const state = await storage.readEntry(ENTRY_NAME, nearbyStateSchema);

        if (state?.visibleUntil && state.visibleUntil > getServerTime()) {
            store.setState(state);
        }
    }

    restoreState().catch(logStorageError);

    return store.subscribe((state) => void storage.writeEntries([[ENTRY_NAME, state]]).catch(logStorageError));
}
