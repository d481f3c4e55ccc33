import type { ApiClient } from '../api/apiClient.ts';
import { createLogger } from '../runtime/logger.ts';
import type { Unsubscribe } from '../services/unsubscribe.ts';
import { calculateRetryDelayMs } from './backoff.ts';
import { coalesceCalls } from './concurrency.ts';

/** A refresh makes four or more calls, so an unthrottled burst of events could use up LIMITS.callsPerMinute. */
export const MIN_REFRESH_INTERVAL_MS = 1_000;

const log = createLogger('events');

/** Keeps the event stream open. `onRefresh` is also called on each connection, because missed events are not resent. */
export function subscribeToLiveUpdates(api: ApiClient, onRefresh: () => void): Unsubscribe {
    let connection: AbortController | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let throttleTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isSubscribed = true;

    const refreshThrottled = coalesceCalls(async () => {
        onRefresh();
        await new Promise<void>((resolve) => (throttleTimer = setTimeout(resolve, MIN_REFRESH_INTERVAL_MS)));
    });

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
        const listener = { onOpen, onRefresh: () => void refreshThrottled() };

        connection = new AbortController();
        api.streamEvents(listener, connection).then(scheduleReconnect, scheduleReconnect);
    }

    openStream();

    return () => {
        isSubscribed = false;
        clearTimeout(reconnectTimer);
        clearTimeout(throttleTimer);
        connection?.abort();
    };
}
