import {
    inviteSchema,
    profileSchema,
    relationSchema,
    trustShareSchema,
    type Invite,
    type Profile,
    type Relation,
    type TrustShare,
} from '@ambocard/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { coalesceCalls } from './concurrency.ts';
import type { MemberStorage } from './memberStorage.ts';

const RELATION_NAME_PREFIX = 'relation/';

/** The member's data as the server last reported it. */
export interface CacheState {
    profile: Profile | null;
    relations: ReadonlyMap<string, Relation>;
    /** False until the first complete refresh of the relations. */
    hasLoadedRelations: boolean;
    invites: Invite[];
    trustShares: TrustShare[];
}

export interface Cache extends Pick<StoreApi<CacheState>, 'getState' | 'subscribe'> {
    /** Applies `changes` at once, and resolves when they are stored. */
    updateState: (changes: Partial<CacheState>) => Promise<void>;
}

async function readRelations(storage: MemberStorage): Promise<Pick<CacheState, 'relations' | 'hasLoadedRelations'>> {
    const { values, unreadableNames } = await storage.readEntries(RELATION_NAME_PREFIX, relationSchema);

    // Contact sync would take a relation that is missing from a loaded list for an ended one.
    if (unreadableNames.length > 0) {
        await storage.removeEntries(['hasLoadedRelations', ...unreadableNames]);
    }

    return {
        relations: new Map(values.map((relation) => [relation.id, relation])),
        hasLoadedRelations: (await storage.readEntry('hasLoadedRelations', z.boolean())) ?? false,
    };
}

async function readState(storage: MemberStorage): Promise<CacheState> {
    const [relationState, profile = null, invites = [], trustShares = []] = await Promise.all([
        readRelations(storage),
        storage.readEntry('profile', profileSchema),
        storage.readEntry('invites', z.array(inviteSchema)),
        storage.readEntry('trustShares', z.array(trustShareSchema)),
    ]);

    return { ...relationState, profile, invites, trustShares };
}

function toEntries({ relations, ...otherEntries }: CacheState): Map<string, unknown> {
    const entries = new Map<string, unknown>(Object.entries(otherEntries));
    relations.forEach((relation, id) => entries.set(RELATION_NAME_PREFIX + id, relation));

    return entries;
}

export async function loadCache(storage: MemberStorage): Promise<Cache> {
    const initialState = await readState(storage);
    const store = createStore(() => initialState);
    let storedEntries = toEntries(initialState);

    const storeChangedEntries = coalesceCalls(async () => {
        const entries = toEntries(store.getState());

        await storage.writeEntries([...entries].filter(([name, value]) => storedEntries.get(name) !== value));
        await storage.removeEntries([...storedEntries.keys()].filter((name) => !entries.has(name)));
        storedEntries = entries;
    });

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        updateState(changes) {
            const previousRelations = store.getState().relations;
            const { relations = previousRelations } = changes;
            const isUnchanged = shallow(previousRelations, relations);

            store.setState({ ...changes, relations: isUnchanged ? previousRelations : relations });

            return storeChangedEntries();
        },
    };
}
