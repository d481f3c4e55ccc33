import type { Unsubscribe } from '../unsubscribe.ts';

export interface AppStateMonitor {
    isForeground: () => boolean;
    /** Calls `listener` only when the value changes. */
    subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
