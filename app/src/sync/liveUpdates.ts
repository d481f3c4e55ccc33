import type { RefreshScope } from '@ambocard/core';
import type { ApiClient } from '../api/apiClient.ts';
import { createLogger } from '../runtime/logger.ts';
import type { Unsubscribe } from '../services/unsubscribe.ts';
import { calculateRetryDelayMs } from './backoff.ts';
import { coalesceCalls } from './concurrency.ts';

/** A full refresh makes four calls, so an unthrottled burst of events could use up LIMITS.callsPerMinute. */
export const MIN_REFRESH_INTERVAL_MS = 1_000;

const log = createLogger('events');

/** Keeps the event stream open. `onRefresh` is also called on each connection, because missed events are not resent. */
export function subscribeToLiveUpdates(api: ApiClient, onRefresh: (scope: RefreshScope) => void): Unsubscribe {
    let connection: AbortController | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let throttleTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isSubscribed = true;
    let isFullRefreshDue = false;

    const refreshThrottled = coalesceCalls(async () => {
        onRefresh(isFullRefreshDue ? 'all' : 'relations');
        isFullRefreshDue = false;
        await new Promise<void>((resolve) => (throttleTimer = setTimeout(resolve, MIN_REFRESH_INTERVAL_MS)));
    });

    function onOpen(): void {
        failureCount = 0;
        onRefresh('all');
    }

    function onRefreshEvent(scope: RefreshScope): void {
        isFullRefreshDue ||= scope === 'all';
        void refreshThrottled();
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
        api.streamEvents({ onOpen, onRefresh: onRefreshEvent }, connection).then(scheduleReconnect, scheduleReconnect);
    }

    openStream();

    return () => {
        isSubscribed = false;
        clearTimeout(reconnectTimer);
        clearTimeout(throttleTimer);
        connection?.abort();
    };
}
