import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';

export const MESSAGES_PER_REQUEST = Expo.pushNotificationChunkSizeLimit;
export const RECEIPTS_PER_REQUEST = Expo.pushNotificationReceiptChunkSizeLimit;

const MESSAGES_PER_SECOND = 600;
const REQUEST_TIMEOUT_MS = 15_000;

export interface PushGateway {
    /** Takes at most MESSAGES_PER_REQUEST messages, and returns their tickets in the same order. */
    sendMessages: (messages: ExpoPushMessage[]) => Promise<ExpoPushTicket[]>;
    /** Takes at most RECEIPTS_PER_REQUEST IDs. The result omits the receipts that are not ready. */
    getReceipts: (ticketIds: string[]) => Promise<Record<string, ExpoPushReceipt>>;
}

/** Replaces a failure with its codes, because the service's own messages can quote push tokens. */
function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS }).catch(
        ({ name, statusCode, code }: Error & { statusCode?: number; code?: string }) => {
            throw new Error(`The push service request failed: type=${name} statusCode=${statusCode} code=${code}`);
        }
    );
}

export function createExpoPushGateway(accessToken: string | undefined): PushGateway {
    const expo = new Expo({ accessToken });
    const sendQuota = new RateLimiterQueue(new RateLimiterMemory({ points: MESSAGES_PER_SECOND, duration: 1 }));

    return {
        async sendMessages(messages) {
            await sendQuota.removeTokens(messages.length);

            return awaitResponse(expo.sendPushNotificationsAsync(messages));
        },
        getReceipts: (ticketIds) => awaitResponse(expo.getPushNotificationReceiptsAsync(ticketIds)),
    };
}
