import { ApiError, NetworkError } from '../../../src/api/errors.ts';
import { createNearbyStore, HIDDEN_STATE } from '../../../src/store/nearbyStore.ts';
import { startPingLoop } from '../../../src/sync/nearby/pingLoop.ts';

const POSITION = { lat: 59.3326, lng: 18.0649 };

function createDependencies() {
    const store = createNearbyStore();
    store.setState({ visibleUntil: Date.now() + 15 * 60_000 });

    return { store, location: { getPosition: jest.fn(async () => POSITION) }, callApi: jest.fn(async () => {}) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the position at once, then every 30 s', async () => {
    const dependencies = createDependencies();
    const startTime = Date.now();
    const sendOffsets = [];
    dependencies.callApi.mockImplementation(async () => sendOffsets.push(Date.now() - startTime));

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(89_000);

    expect(sendOffsets).toEqual([0, 30_000, 60_000]);
});

test('keeps the interval when it is stopped and started again', async () => {
    const dependencies = createDependencies();
    const stopLoop = startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(10_000);
    stopLoop();

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(19_999);

    expect(dependencies.callApi).toHaveBeenCalledTimes(1);
});

test('keeps the interval in the next visibility period', async () => {
    const dependencies = createDependencies();
    const stopLoop = startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(0);
    stopLoop();

    dependencies.store.setState({ ...HIDDEN_STATE, visibleUntil: Date.now() + 16 * 60_000 });
    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(29_999);

    expect(dependencies.callApi).toHaveBeenCalledTimes(1);
});

test("waits at most 30 s after the phone's clock has been set back", async () => {
    const dependencies = createDependencies();
    dependencies.store.setState({ nextPingTime: Date.now() + 3_600_000 });

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(dependencies.callApi).toHaveBeenCalledTimes(1);
});

test('does not send a fix that arrives after the stop', async () => {
    const dependencies = createDependencies();
    const fix = Promise.withResolvers();
    dependencies.location.getPosition.mockReturnValue(fix.promise);
    const stopLoop = startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(0);

    stopLoop();
    fix.resolve(POSITION);
    await jest.runAllTimersAsync();

    expect(dependencies.callApi).not.toHaveBeenCalled();
});

test('ignores a response that arrives after the visibility period has ended', async () => {
    const dependencies = createDependencies();
    dependencies.callApi.mockImplementation(async () => dependencies.store.setState(HIDDEN_STATE));

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.store.getState()).toMatchObject(HIDDEN_STATE);
});

test('tries again 5 s after getting no fix', async () => {
    const dependencies = createDependencies();
    dependencies.location.getPosition.mockResolvedValueOnce(null);

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(dependencies.callApi).toHaveBeenCalledWith('sendNearbyPing', { body: POSITION });
});

test('reports a failure of the first ping', async () => {
    const dependencies = createDependencies();
    dependencies.callApi.mockRejectedValue(new NetworkError());

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.store.getState().positionStatus).toBe('sendFailed');
});

test('keeps the status stored when a later ping fails', async () => {
    const dependencies = createDependencies();
    dependencies.callApi.mockResolvedValueOnce().mockRejectedValue(new NetworkError());

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(dependencies.store.getState().positionStatus).toBe('stored');
});

test('ends the visibility period when the server has ended it', async () => {
    const dependencies = createDependencies();
    dependencies.callApi.mockRejectedValue(new ApiError({ status: 409, code: 'nearby_not_visible', title: '' }));

    startPingLoop(dependencies);
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.store.getState().visibleUntil).toBeNull();
});
