import { randomUUID } from 'node:crypto';
import type { PushGateway } from '@ambocard/server/modules/notifications/push/pushGateway.ts';
import type { ExpoPushMessage } from 'expo-server-sdk';

export interface PushRecorder extends PushGateway {
    messages: ExpoPushMessage[];
}

/** A stand-in for the push service, which keeps the messages and reports each as delivered. */
export function createPushRecorder(): PushRecorder {
    const messages: ExpoPushMessage[] = [];

    return {
        messages,
        sendMessages(newMessages) {
            messages.push(...newMessages);

            return Promise.resolve(newMessages.map(() => ({ status: 'ok', id: randomUUID() })));
        },
        getReceipts: (ticketIds) => Promise.resolve(Object.fromEntries(ticketIds.map((id) => [id, { status: 'ok' }]))),
    };
}
