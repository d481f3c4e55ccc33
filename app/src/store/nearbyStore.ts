import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Times are epoch milliseconds on the phone's clock. */
export const nearbyStateSchema = z.object({
    /** Null while the member is not visible. */
    visibleUntil: z.number().nullable(),
    nextPingTime: z.number(),
    /** `stored` means that the server has a position for this visibility period. */
    positionStatus: z.enum(['locating', 'noFix', 'sendFailed', 'stored']),
});

export type NearbyState = z.infer<typeof nearbyStateSchema>;

export const HIDDEN_STATE: NearbyState = { visibleUntil: null, nextPingTime: 0, positionStatus: 'locating' };

export function createNearbyStore(): StoreApi<NearbyState> {
    return createStore(() => HIDDEN_STATE);
}
