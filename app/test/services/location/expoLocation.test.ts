import * as Location from 'expo-location';
import { createExpoLocation } from '../../../src/services/location/expoLocation.ts';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function startWatch() {
    const remove = jest.fn();

    Location.watchPositionAsync.mockResolvedValue({ remove });

    const position = createExpoLocation().getPosition();
    const [, onFix, reportError] = Location.watchPositionAsync.mock.lastCall;

    function reportFix({ latitude = 59, accuracy = 10, ageMs = 0 } = {}) {
        onFix({ coords: { latitude, longitude: 18, accuracy }, timestamp: Date.now() - ageMs });
    }

    return { position, remove, reportFix, reportError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    ['granted', { ...GRANTED, ios: { accuracy: 'full' } }],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true, ios: { accuracy: 'reduced' } }],
    ['denied', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expected, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await createExpoLocation().getPermission()).toBe(expected);
});

test.each([
    ['older than 60 s', { ageMs: 60_001 }],
    ['less accurate than 100 m', { accuracy: 101 }],
    ['of unknown accuracy', { accuracy: null }],
])('waits for the next fix after one that is %s', async (_description, unusableFix) => {
    const { position, reportFix } = startWatch();

    reportFix({ ...unusableFix, latitude: 1 });
    reportFix({ latitude: 59 });

    expect(await position).toEqual({ lat: 59, lng: 18 });
});

test('stops watching after a usable fix', async () => {
    const { remove, reportFix } = startWatch();

    reportFix();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalledTimes(1);
});

test('returns null when no fix arrives before the timeout', async () => {
    const { position } = startWatch();

    await jest.runAllTimersAsync();

    expect(await position).toBeNull();
});

test('returns null when iOS reports an error event', async () => {
    const { position, reportError } = startWatch();

    reportError('Location services are disabled');

    expect(await position).toBeNull();
});

test('returns null when Android refuses to start watching', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized to use location services'));

    expect(await createExpoLocation().getPosition()).toBeNull();
});
