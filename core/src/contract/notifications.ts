import { z } from 'zod';
import { idSchema } from './primitives.ts';
import type { RouteTable } from './routeDefinition.ts';

export const LANGUAGES = ['en', 'sv'] as const;
export const REFRESH_EVENT_NAME = 'refresh';

/** The `data` of a refresh event. An installed app reads a scope that it does not know as `all`. */
export const refreshEventSchema = z.object({ scope: z.enum(['all', 'relations']).catch('all') });

/** The `data` of a push message. `refresh` is a background message; the other kinds are visible. */
export const pushDataSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('refresh') }),
    z.object({ kind: z.enum(['request', 'acceptance']), relationId: idSchema }),
]);

export type Language = (typeof LANGUAGES)[number];
export type RefreshScope = z.infer<typeof refreshEventSchema>['scope'];
export type PushData = z.infer<typeof pushDataSchema>;

export const notificationRoutes = {
    putPushToken: {
        method: 'PUT',
        path: '/v1/push-token',
        summary: "Set the calling session's Expo push token, or remove it with null",
        body: z.object({
            token: z
                .string()
                .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/)
                .nullable(),
            language: z.enum(LANGUAGES).default('en'),
        }),
    },
    streamEvents: {
        method: 'GET',
        path: '/v1/events',
        summary: 'Receive a server-sent `refresh` event whenever data of the member changes',
    },
} as const satisfies RouteTable;
