import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime.ts';
import type { ContactSyncState } from '../../store/contactSyncStore.ts';
import { useRelations } from '../../store/hooks.ts';
import { getRelationSyncStatus, type RelationSyncStatus } from '../../sync/contacts/relationSyncStatus.ts';
import type { RelationView } from '../../sync/views.ts';

export function useContactSyncState(): ContactSyncState {
    return useStore(useRuntime().contactSync.store);
}

/** Returns the active relations whose contact sync has `status`. */
export function useRelationsWithSyncStatus(status: RelationSyncStatus): RelationView[] {
    const state = useContactSyncState();
    const relations = useRelations();

    return useMemo(
        () =>
            relations.filter(
                (relation) => relation.status === 'active' && getRelationSyncStatus(state, relation) === status
            ),
        [relations, state, status]
    );
}
