import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MemberView } from '../sync/views.ts';

export function createViewStore(): StoreApi<MemberView> {
    return createStore<MemberView>(() => ({
        profile: null,
        relations: [],
        relationsById: new Map(),
        hasLoadedRelations: false,
        invites: [],
        trustShares: [],
        outbox: { items: [], notices: [], unreadableIds: [] },
    }));
}
