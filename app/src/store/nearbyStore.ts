import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const nearbyStateSchema = z.object({
    /** Epoch milliseconds on the server's clock. Null while the member is not visible. */
    visibleUntil: z.number().nullable(),
    /** Epoch milliseconds on the phone's clock. */
    nextPingTime: z.number(),
    /** `stored` means that the server has a position for this visibility period. */
    positionStatus: z.enum(['locating', 'noFix', 'sendFailed', 'stored']),
});

export type NearbyState = z.infer<typeof nearbyStateSchema>;

/** Leaves `nextPingTime` as it is, because the ping interval spans visibility periods. */
export const HIDDEN_STATE: Omit<NearbyState, 'nextPingTime'> = { visibleUntil: null, positionStatus: 'locating' };

export function createNearbyStore(): StoreApi<NearbyState> {
    return createStore(() => ({ ...HIDDEN_STATE, nextPingTime: 0 }));
}
