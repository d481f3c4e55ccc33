import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives.ts';
import { memberPreviewSchema } from './profile.ts';
import type { RouteTable } from './routeDefinition.ts';

const positionSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

const nearbyMemberSchema = memberPreviewSchema.extend({
    /** Names the member as a request target, for one visibility period. */
    nearbyHandle: idSchema,
});

export type Position = z.infer<typeof positionSchema>;
export type NearbyMember = z.infer<typeof nearbyMemberSchema>;

export const nearbyRoutes = {
    startNearbyVisibility: {
        method: 'PUT',
        path: '/v1/nearby/visibility',
        summary: 'Start a visibility period of 15 minutes',
        /** visibleUntil is null when a replayed request finds that the period has ended. */
        response: z.object({ visibleUntil: timestampSchema.nullable() }),
    },
    endNearbyVisibility: {
        method: 'DELETE',
        path: '/v1/nearby/visibility',
        summary: 'End the visibility period and delete the stored position',
        isRateLimitExempt: true,
    },
    sendNearbyPing: {
        method: 'POST',
        path: '/v1/nearby/pings',
        summary: "Store a visible member's position",
        body: positionSchema,
    },
    listNearbyMembers: {
        method: 'GET',
        path: '/v1/nearby',
        summary: "List the visible members within 100 m of the caller's stored position",
        response: z.object({ members: z.array(nearbyMemberSchema) }),
    },
} as const satisfies RouteTable;
