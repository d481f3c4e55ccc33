import type { Unsubscribe } from '../unsubscribe.ts';

export interface Connectivity {
    isOnline: () => boolean;
    /** Calls `listener` only when the value changes. */
    subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
