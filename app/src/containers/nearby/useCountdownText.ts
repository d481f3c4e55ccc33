import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../services/unsubscribe.ts';

const TICK_INTERVAL_MS = 1_000;

function subscribeToTicks(onTick: () => void): Unsubscribe {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);

    return () => clearInterval(timer);
}

/** Calls `formatText` every second, and renders again when its result changes. */
export function useCountdownText(formatText: () => string | undefined): string | undefined {
    return useSyncExternalStore(subscribeToTicks, formatText);
}
