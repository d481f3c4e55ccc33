import type { Unsubscribe } from '@ambocard/app/services/unsubscribe.ts';

interface EventEmitter<Event> {
    emit: (event: Event) => void;
    hasListeners: () => boolean;
    subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export function createEventEmitter<Event = void>(): EventEmitter<Event> {
    const listeners = new Set<(event: Event) => void>();

    return {
        emit: (event) => [...listeners].forEach((listener) => listener(event)),
        hasListeners: () => listeners.size > 0,
        subscribe(listener) {
            listeners.add(listener);

            return () => void listeners.delete(listener);
        },
    };
}
