import { getRelationDeadline, isOpenStatus, type Card, type Profile, type Relation } from '@ambocard/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { CacheState } from './cache.ts';
import { findEarliestTime } from './dueTime.ts';
import type { OutboxState } from './outbox/outbox.ts';
import { CRITERIA_RECORD_ID, getRecordId, type OutboxItem, type QueuedRouteName } from './outbox/outboxItem.ts';
import { reuseIfEqual } from './records.ts';
import type { MemberView, ProfileView, RelationView } from './views.ts';
import { expireIfOverdue } from './writes/localRelations.ts';
import { applyProfileWrite } from './writes/profileWrites.ts';
import { applyRelationWrites, listAffectedRelations } from './writes/relationWrites.ts';

interface ViewSources {
    cache: CacheState;
    outbox: OutboxState;
    /** Epoch milliseconds on the server's clock. */
    now: number;
}

/** Parts of the result that equal those of `previous` keep their identity. */
type ViewBuilder = (sources: ViewSources, previous: MemberView) => MemberView;

function buildProfileView(cachedProfile: Profile, items: OutboxItem[], pendingIds: Set<string>): ProfileView {
    const profile = items.reduce(applyProfileWrite, cachedProfile);

    return {
        ...profile,
        fields: profile.fields.map((field) => ({ ...field, isPendingSync: pendingIds.has(field.id) })),
        cards: profile.cards.map((card) => ({ ...card, isPendingSync: pendingIds.has(card.id) })),
        criteria: { ...profile.criteria, isPendingSync: pendingIds.has(CRITERIA_RECORD_ID) },
    };
}

function groupWritesByRelation(relations: Map<string, Relation>, items: OutboxItem[]): Map<string, QueuedRouteName[]> {
    const writes = new Map<string, QueuedRouteName[]>();

    for (const item of items) {
        for (const { id } of listAffectedRelations(relations, item)) {
            writes.set(id, [...new Set(writes.get(id)).add(item.routeName)]);
        }
    }

    return writes;
}

export function createViewBuilder(): ViewBuilder {
    // Most relations have no pending write. Remembering their views spares a copy and a comparison of each.
    const syncedViews = new WeakMap<Relation, RelationView>();

    function getSyncedView(relation: Relation): RelationView {
        const view = syncedViews.get(relation) ?? {
            ...relation,
            isPendingSync: false,
            pendingWrites: [],
            isEndPending: false,
        };
        syncedViews.set(relation, view);

        return view;
    }

    function buildRelationViews({ cache, outbox, now }: ViewSources, cards: readonly Card[]): RelationView[] {
        const current = new Map([...cache.relations].map(([id, relation]) => [id, expireIfOverdue(relation, now)]));
        const expected = applyRelationWrites(current, outbox.items, cards);
        const writes = groupWritesByRelation(expected, outbox.items);

        return [...expected.values()].map((relation) => {
            const pendingWrites = writes.get(relation.id);
            const { status: currentStatus } = current.get(relation.id) ?? relation;
            const isEndPending = isOpenStatus(currentStatus) && !isOpenStatus(relation.status);

            return pendingWrites
                ? { ...relation, isPendingSync: true, pendingWrites, isEndPending }
                : getSyncedView(relation);
        });
    }

    return (sources, previous) => {
        const { cache, outbox, now } = sources;
        const pendingIds = new Set(outbox.items.map(getRecordId));
        const isLive = ({ expiresAt }: { expiresAt: string }): boolean => Date.parse(expiresAt) > now;

        const profile = cache.profile && buildProfileView(cache.profile, outbox.items, pendingIds);
        const relations = buildRelationViews(sources, profile?.cards ?? []).map((relation) =>
            reuseIfEqual(previous.relationsById.get(relation.id), relation)
        );
        const invites = cache.invites
            .filter(isLive)
            .map((invite) => ({ ...invite, isRevocationPending: pendingIds.has(invite.code) }));
        const trustShares = cache.trustShares
            .filter(isLive)
            .map((trustShare) => ({ ...trustShare, isRevocationPending: pendingIds.has(trustShare.id) }));

        return {
            profile: reuseIfEqual(previous.profile, profile),
            relations: shallow(previous.relations, relations) ? previous.relations : relations,
            relationsById: new Map(relations.map((relation) => [relation.id, relation])),
            hasLoadedRelations: cache.hasLoadedRelations,
            invites: reuseIfEqual(previous.invites, invites),
            trustShares: reuseIfEqual(previous.trustShares, trustShares),
            outbox,
        };
    };
}

/** Returns when the next relation, invite or trust share of `view` expires, in epoch milliseconds. */
export function findNextExpiry({ relations, invites, trustShares }: MemberView, now: number): number | null {
    const deadlines = [
        ...relations.flatMap((relation) => getRelationDeadline(relation) ?? []),
        ...[...invites, ...trustShares].map((record) => record.expiresAt),
    ];

    return findEarliestTime(deadlines.map(Date.parse).filter((deadline) => deadline > now));
}
