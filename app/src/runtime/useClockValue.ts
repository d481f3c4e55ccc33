import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/unsubscribe.ts';

const TICK_INTERVAL_MS = 1_000;

type Primitive = string | number | boolean | null | undefined;

function subscribeToTicks(onTick: () => void): Unsubscribe {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);

    return () => clearInterval(timer);
}

/** Calls `calculateValue` every second, and renders again when its result changes. */
export function useClockValue<Value extends Primitive>(calculateValue: () => Value): Value {
    return useSyncExternalStore(subscribeToTicks, calculateValue);
}
