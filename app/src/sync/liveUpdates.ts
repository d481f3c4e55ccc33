import type { ApiClient } from '../api/apiClient.ts';
import { createLogger } from '../runtime/logger.ts';
import type { Unsubscribe } from '../services/unsubscribe.ts';
import { calculateRetryDelayMs } from './backoff.ts';

const log = createLogger('events');

/** Keeps the event stream open. `onRefresh` is also called on each connection, because missed events are not resent. */
export function subscribeToLiveUpdates(api: ApiClient, onRefresh: () => void): Unsubscribe {
    let connection: AbortController | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isSubscribed = true;

    function onOpen(): void {
        failureCount = 0;
        onRefresh();
    }

    function scheduleReconnect(error: unknown): void {
        if (isSubscribed) {
            failureCount += 1;
            log('The event stream closed with failureCount=%d', failureCount);
            reconnectTimer = setTimeout(openStream, calculateRetryDelayMs(failureCount, error));
        }
    }

    function openStream(): void {
        connection = new AbortController();
        api.streamEvents({ onOpen, onRefresh }, connection).then(scheduleReconnect, scheduleReconnect);
    }

    openStream();

    return () => {
        isSubscribed = false;
        clearTimeout(reconnectTimer);
        connection?.abort();
    };
}
