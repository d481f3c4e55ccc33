import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime.ts';
import { useServices } from '../services/servicesContext.ts';
import type { OutboxState } from '../sync/outbox/outbox.ts';
import type { InviteView, MemberView, ProfileView, RelationView, TrustShareView } from '../sync/views.ts';
import type { SyncStatusState } from './syncStatusStore.ts';
import type { SignInState } from './sessionStore.ts';

interface SyncStatus extends SyncStatusState {
    isOnline: boolean;
    /** False until the first complete refresh, when an empty list does not yet mean "no relations". */
    hasLoadedRelations: boolean;
}

function useView<Value>(selector: (view: MemberView) => Value): Value {
    return useStore(useRuntime().stores.view, selector);
}

export function useSession(): SignInState {
    return useStore(useRuntime().stores.session);
}

/** Only for components that mount while the session status is `signedIn`. */
export function useProfile(): ProfileView {
    const currentProfile = useView((view) => view.profile);
    // The content of a portal renders once more after a sign-out has cleared the profile.
    const [initialProfile] = useState(currentProfile);
    const profile = currentProfile ?? initialProfile;

    if (profile === null) {
        throw new Error('useProfile was called without a signed-in member');
    }

    return profile;
}

/** Returns the relations of every status, in no particular order. */
export function useRelations(): RelationView[] {
    return useView((view) => view.relations);
}

export function useRelation(relationId: string): RelationView | undefined {
    return useView((view) => view.relationsById.get(relationId));
}

export function useInvites(): InviteView[] {
    return useView((view) => view.invites);
}

export function useTrustShares(): TrustShareView[] {
    return useView((view) => view.trustShares);
}

export function useOutbox(): OutboxState {
    return useView((view) => view.outbox);
}

export function useIsOnline(): boolean {
    const { connectivity } = useServices();

    return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

export function useSyncStatus(): SyncStatus {
    const state = useStore(useRuntime().stores.syncStatus);
    const hasLoadedRelations = useView((view) => view.hasLoadedRelations);

    return { ...state, hasLoadedRelations, isOnline: useIsOnline() };
}
