import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createExpoPush } from '../../../src/services/push/expoPush.ts';

let mockLastResponse;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    BackgroundNotificationTaskResult: { NewData: 0, Failed: 2 },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    clearLastNotificationResponse: () => (mockLastResponse = null),
    getExpoPushTokenAsync: jest.fn(),
    getLastNotificationResponse: () => mockLastResponse,
    registerTaskAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const DATA = { relationId: 'relation-1' };
const TAP = { notification: { request: { identifier: 'notification-1', content: { data: DATA } } } };

function emitTap() {
    mockLastResponse = TAP;
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);
}

function runDefinedTask() {
    return defineTask.mock.lastCall[1]();
}

function getForegroundBehavior(content) {
    createExpoPush();

    return Notifications.setNotificationHandler.mock.lastCall[0].handleNotification({ request: { content } });
}

beforeEach(() => {
    jest.clearAllMocks();
    mockLastResponse = null;
});

test('returns the Expo push token', async () => {
    Notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[1]' });

    expect(await createExpoPush().getToken()).toBe('ExponentPushToken[1]');
});

test('returns no token in a build without a project ID', async () => {
    Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('No "projectId" found'));

    expect(await createExpoPush().getToken()).toBeNull();
});

test('creates a channel only on Android', async () => {
    await createExpoPush().createChannel('Requests');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('delivers a tap while the app runs', () => {
    const listener = jest.fn();

    createExpoPush().subscribeToTaps(listener);
    emitTap();

    expect(listener.mock.calls).toEqual([[DATA]]);
});

test('delivers the launch tap once when it also arrives as an event', () => {
    const listener = jest.fn();
    mockLastResponse = TAP;

    createExpoPush().subscribeToTaps(listener);
    emitTap();

    expect(listener.mock.calls).toEqual([[DATA]]);
});

test('delivers the launch tap only to the first subscription', () => {
    const push = createExpoPush();
    const listener = jest.fn();
    mockLastResponse = TAP;

    push.subscribeToTaps(listener);
    push.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[DATA]]);
});

test('shows a banner for a notification with text', async () => {
    expect(await getForegroundBehavior({ title: null, body: 'New request' })).toMatchObject({ shouldShowBanner: true });
});

test('shows no banner for a background message', async () => {
    expect(await getForegroundBehavior({ title: null, body: null })).toMatchObject({ shouldShowBanner: false });
});

test('registers the background task under the name that it defined', () => {
    createExpoPush().registerBackgroundTask(async () => {});

    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
});

test('reports new data after the background task completes', async () => {
    createExpoPush().registerBackgroundTask(async () => {});

    expect(await runDefinedTask()).toBe(Notifications.BackgroundNotificationTaskResult.NewData);
});

test('reports a failure when the background task rejects', async () => {
    createExpoPush().registerBackgroundTask(() => Promise.reject(new Error('Network request failed')));

    expect(await runDefinedTask()).toBe(Notifications.BackgroundNotificationTaskResult.Failed);
});
