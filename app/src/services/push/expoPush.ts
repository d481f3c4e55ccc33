import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createLogger } from '../../runtime/logger.ts';
import { toPermissionState } from '../permission.ts';
import type { Unsubscribe } from '../unsubscribe.ts';
import type { Push } from './push.ts';

const ANDROID_CHANNEL_ID = 'default';
const BACKGROUND_TASK_NAME = 'background-refresh';

const log = createLogger('push');

async function createChannel(name: string): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
            name,
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
}

async function getToken(): Promise<string | null> {
    try {
        return (await Notifications.getExpoPushTokenAsync()).data;
    } catch (error) {
        log('getExpoPushTokenAsync failed: %O', error);

        return null;
    }
}

function subscribeToMessages(listener: () => void): Unsubscribe {
    const subscription = Notifications.addNotificationReceivedListener(() => listener());

    return () => subscription.remove();
}

function subscribeToTaps(listener: (data: unknown) => void): Unsubscribe {
    let deliveredIdentifier: string | undefined;

    function deliverTap(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;

        // The tap that launched the app can arrive both as the last response and as an event.
        if (request !== undefined && request.identifier !== deliveredIdentifier) {
            deliveredIdentifier = request.identifier;
            Notifications.clearLastNotificationResponse();
            listener(request.content.data);
        }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);

    deliverTap(Notifications.getLastNotificationResponse());

    return () => subscription.remove();
}

function registerBackgroundTask(task: () => Promise<void>): void {
    defineTask(BACKGROUND_TASK_NAME, async () => {
        try {
            await task();

            return Notifications.BackgroundNotificationTaskResult.NewData;
        } catch (error) {
            log('task=%s failed: %O', BACKGROUND_TASK_NAME, error);

            return Notifications.BackgroundNotificationTaskResult.Failed;
        }
    });

    Notifications.registerTaskAsync(BACKGROUND_TASK_NAME).catch((error: unknown) =>
        log('registerTaskAsync failed: %O', error)
    );
}

export function createExpoPush(): Push {
    // Without a handler, a notification that arrives in the foreground is not shown.
    Notifications.setNotificationHandler({
        handleNotification: ({ request: { content } }) => {
            const hasText = Boolean(content.title ?? content.body);

            return Promise.resolve({
                shouldShowBanner: hasText,
                shouldShowList: hasText,
                shouldPlaySound: false,
                shouldSetBadge: false,
            });
        },
    });

    return {
        getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
        requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),
        createChannel,
        getToken,
        subscribeToMessages,
        subscribeToTaps,
        registerBackgroundTask,
    };
}
