import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { getServerTime } from '../runtime/serverClock.ts';
import { useRuntime } from '../runtime/useRuntime.ts';
import { useIsForeground } from '../services/appState/useIsForeground.ts';
import { useServices } from '../services/servicesContext.ts';
import { useIsOnline, useProfile } from '../store/hooks.ts';
import { createNearbyStore, HIDDEN_STATE, type NearbyState } from '../store/nearbyStore.ts';
import { openMemberStorage } from '../sync/memberStorage.ts';
import { persistNearbyState } from '../sync/nearby/nearbyPersistence.ts';
import { startPingLoop } from '../sync/nearby/pingLoop.ts';

const NearbyContext = createContext<StoreApi<NearbyState> | null>(null);

/** Holds the visibility period, and sends the position on every screen while it lasts and the app is open. */
export function NearbyProvider({ children }: PropsWithChildren): ReactElement {
    const { keyValueStorage, location } = useServices();
    const { callApi } = useRuntime();
    const memberId = useProfile().member.id;
    const isForeground = useIsForeground();
    const isOnline = useIsOnline();
    const [store] = useState(createNearbyStore);
    const visibleUntil = useStore(store, (state) => state.visibleUntil);

    useEffect(
        () => persistNearbyState(store, openMemberStorage(keyValueStorage, memberId)),
        [keyValueStorage, memberId, store]
    );

    // Timers pause while the app is suspended, so this one is set again on each return to the foreground.
    useEffect(() => {
        if (visibleUntil === null || !isForeground) {
            return undefined;
        }

        const timer = setTimeout(() => store.setState(HIDDEN_STATE), Math.max(0, visibleUntil - getServerTime()));

        return () => clearTimeout(timer);
    }, [isForeground, store, visibleUntil]);

    useEffect(() => {
        const isVisible = visibleUntil !== null && visibleUntil > getServerTime();

        return isVisible && isForeground && isOnline ? startPingLoop({ store, location, callApi }) : undefined;
    }, [callApi, isForeground, isOnline, location, store, visibleUntil]);

    return <NearbyContext value={store}>{children}</NearbyContext>;
}

export function useNearbyStore(): StoreApi<NearbyState> {
    const store = use(NearbyContext);

    if (store === null) {
        throw new Error('useNearbyStore was called outside NearbyProvider');
    }

    return store;
}
