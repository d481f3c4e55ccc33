import { addHours } from 'date-fns/addHours';
import type { Relation, RelationStatus } from '../contract/relations.ts';

export const REQUEST_LIFETIME_DAYS = 7;
export const REQUEST_COOLDOWN_DAYS = 7;

export const OPEN_STATUSES: readonly RelationStatus[] = ['pending', 'active'];

export function isOpenStatus(status: RelationStatus): boolean {
    return OPEN_STATUSES.includes(status);
}

/** Adds days of 24 hours, so that the result does not depend on the local time zone. */
export function addFullDays(start: Date | string, dayCount: number): Date {
    return addHours(start, dayCount * 24);
}

/** Returns `start` plus the shortest of the card durations, or null when every card is permanent. */
export function calculateExpiry(start: Date, cards: readonly { durationDays: number | null }[]): Date | null {
    const durations = cards.flatMap((card) => card.durationDays ?? []);

    return durations.length === 0 ? null : addFullDays(start, Math.min(...durations));
}

/** Returns when an open relation expires. Null for a permanent or closed relation. */
export function getRelationDeadline(relation: Relation): string | null {
    if (relation.status === 'pending') {
        return relation.lapsesAt;
    }

    return relation.status === 'active' ? relation.expiresAt : null;
}

/** Returns the expiry that each side has offered. Null means permanent. */
export function getOfferedExpiries(relation: Relation): { own: string | null; counterpart: string | null } {
    const { direction, requesterExpiresAt, recipientExpiresAt } = relation;

    return direction === 'outgoing'
        ? { own: requesterExpiresAt, counterpart: recipientExpiresAt }
        : { own: recipientExpiresAt, counterpart: requesterExpiresAt };
}

export function hasCounterpartOfferedMoreTime(relation: Relation): boolean {
    const { own, counterpart } = getOfferedExpiries(relation);

    if (relation.status !== 'active' || own === null) {
        return false;
    }

    return counterpart === null || Date.parse(counterpart) > Date.parse(own);
}

/** Only a relation that ran its full term can be the target of a new request. */
export function canRequestAgain(relation: Pick<Relation, 'status' | 'acceptedAt'>): boolean {
    return relation.status === 'expired' && relation.acceptedAt !== null;
}
