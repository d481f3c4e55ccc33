import { getRecordId, type OutboxItem, type QueuedRouteName } from './outboxItem.ts';

const RELATION_END_ROUTES: QueuedRouteName[] = ['endRelation', 'blockCounterpart'];
const REVOCATION_ROUTES: QueuedRouteName[] = [
    ...RELATION_END_ROUTES,
    'revokeInvite',
    'revokeTrustShare',
    'endNearbyVisibility',
];

/** Writes that need an open relation. A report, rating or note still applies after the relation has ended. */
const OPEN_RELATION_ROUTES: QueuedRouteName[] = [
    'createRelation',
    'acceptRelation',
    'sendCounterOffer',
    'declineRelation',
    'changeRelationCard',
];

/** Returns whether `item` withdraws another person's access. */
export function isRevocation(item: OutboxItem): boolean {
    return REVOCATION_ROUTES.includes(item.routeName);
}

/** Returns the IDs of the items that a queued Stop sharing or Block makes obsolete. */
export function listSupersededIds(items: readonly OutboxItem[]): string[] {
    const endItems = items.filter((item) => RELATION_END_ROUTES.includes(item.routeName));
    const endedIds = new Set(endItems.map(getRecordId));
    const blockedIds = new Set(endItems.filter((item) => item.routeName === 'blockCounterpart').map(getRecordId));

    function isRequestToBlockedMember(item: OutboxItem): boolean {
        const target = item.routeName === 'createRelation' ? item.input.body.target : null;

        return target !== null && 'relationId' in target && blockedIds.has(target.relationId);
    }

    return items
        .filter((item) => OPEN_RELATION_ROUTES.includes(item.routeName))
        .filter((item) => endedIds.has(getRecordId(item)) || isRequestToBlockedMember(item))
        .map((item) => item.id);
}
