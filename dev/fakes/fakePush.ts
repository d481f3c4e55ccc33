import type { Push } from '@ambocard/app/services/push/push.ts';
import { createEventEmitter } from './eventEmitter.ts';
import { createFakePermission, type FakePermission } from './fakePermission.ts';

export interface FakePush extends Push, FakePermission {
    /** `token=null` means that push is unavailable. */
    setToken: (token: string | null) => void;
    receiveMessage: () => void;
    /** Before the app subscribes, this is the tap that launches it. */
    tapNotification: (data: unknown) => void;
    runBackgroundTask: () => Promise<void>;
}

export function createFakePush(): FakePush {
    const messages = createEventEmitter();
    const taps = createEventEmitter<unknown>();
    const launchTaps: unknown[] = [];
    let token: string | null = `ExponentPushToken[${crypto.randomUUID()}]`;
    let backgroundTask = (): Promise<void> => Promise.reject(new Error('registerBackgroundTask was not called'));

    return {
        ...createFakePermission(),
        createChannel: () => Promise.resolve(),
        getToken: () => Promise.resolve(token),
        subscribeToMessages: messages.subscribe,
        subscribeToTaps(listener) {
            launchTaps.splice(0).forEach((data) => listener(data));

            return taps.subscribe(listener);
        },
        registerBackgroundTask(task) {
            backgroundTask = task;
        },
        setToken(value) {
            token = value;
        },
        receiveMessage: messages.emit,
        tapNotification(data) {
            if (taps.hasListeners()) {
                taps.emit(data);
            } else {
                launchTaps.push(data);
            }
        },
        runBackgroundTask: () => backgroundTask(),
    };
}
