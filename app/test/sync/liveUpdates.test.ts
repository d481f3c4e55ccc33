import { NetworkError } from '../../src/api/errors.ts';
import { MIN_REFRESH_INTERVAL_MS, subscribeToLiveUpdates } from '../../src/sync/liveUpdates.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribeToOpenStream() {
    const streamEvents = jest.fn(() => new Promise(() => undefined));
    const onRefresh = jest.fn();
    const unsubscribe = subscribeToLiveUpdates({ streamEvents }, onRefresh);
    const [listener, connection] = streamEvents.mock.lastCall;

    return { sendEvent: listener.onRefresh, connection, onRefresh, unsubscribe };
}

test('refreshes at once on the first event', async () => {
    const { sendEvent, onRefresh } = subscribeToOpenStream();

    sendEvent();
    await jest.advanceTimersByTimeAsync(0);

    expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('answers the rest of a burst with one later refresh', async () => {
    const { sendEvent, onRefresh } = subscribeToOpenStream();

    for (let eventCount = 0; eventCount < 50; eventCount++) {
        sendEvent();
        await jest.advanceTimersByTimeAsync(1);
    }

    await jest.advanceTimersByTimeAsync(10 * MIN_REFRESH_INTERVAL_MS);

    expect(onRefresh).toHaveBeenCalledTimes(2);
});

test('refreshes everything when any event of a burst says so', async () => {
    const { sendEvent, onRefresh } = subscribeToOpenStream();

    sendEvent('all');
    sendEvent('relations');
    await jest.advanceTimersByTimeAsync(0);

    expect(onRefresh.mock.calls).toEqual([['all']]);
});

test('closes the stream on unsubscribe', () => {
    const { connection, unsubscribe } = subscribeToOpenStream();

    unsubscribe();

    expect(connection.signal.aborted).toBe(true);
});

test('does not reconnect after unsubscribe', async () => {
    const streamEvents = jest.fn().mockRejectedValue(new NetworkError());
    const unsubscribe = subscribeToLiveUpdates({ streamEvents }, jest.fn());

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(streamEvents).toHaveBeenCalledTimes(1);
});
