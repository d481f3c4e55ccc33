import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/unsubscribe.ts';

/** setTimeout fires at once for a delay that does not fit a signed 32-bit integer. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** When a task is next due, in epoch milliseconds on the phone's clock. Null when it is not due at any time. */
export type DueTimeStore = StoreApi<number | null>;

export function createDueTimeStore(): DueTimeStore {
    return createStore<number | null>(() => null);
}

export function findEarliestTime(times: readonly number[]): number | null {
    return times.length === 0 ? null : times.reduce((earliest, time) => Math.min(earliest, time));
}

/** Calls `task` each time the due time in `store` is reached. */
export function scheduleTask(store: DueTimeStore, task: () => unknown): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
        const dueTime = store.getState();
        clearTimeout(timer);

        if (dueTime !== null) {
            const delayMs = Math.min(Math.max(dueTime - Date.now(), 0), MAX_TIMER_DELAY_MS);
            timer = setTimeout(() => (Date.now() >= dueTime ? task() : restartTimer()), delayMs);
        }
    }

    const unsubscribe = store.subscribe(restartTimer);
    restartTimer();

    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
}
