import { randomUUID } from 'node:crypto';
import {
    areMutuallyVisible,
    calculateAge,
    NEARBY,
    type NearbyMember,
    type Position,
    type RouteResponse,
} from '@ambocard/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError, createRateLimitError } from '../../http/apiError.ts';
import { createMemberPreview } from '../members/service.ts';
import { listMembersInRange, lockOwnPing, resetOwnPing, updateOwnPosition } from './queries.ts';

/** Six decimals are 11 cm. A finer value could underflow PostgreSQL's arithmetic in other members' distance checks. */
function roundCoordinate(degrees: number): number {
    return Number(degrees.toFixed(6));
}

export async function startVisibility(transaction: MemberTransaction): Promise<void> {
    await resetOwnPing(transaction, randomUUID(), addMinutes(transaction.now, NEARBY.visibilityMinutes));
}

export async function getVisibility(transaction: MemberTransaction): Promise<RouteResponse<'startNearbyVisibility'>> {
    const ping = await lockOwnPing(transaction);

    return { visibleUntil: ping?.visibleUntil ?? null };
}

export async function savePing(transaction: MemberTransaction, position: Position): Promise<void> {
    const ping = await lockOwnPing(transaction);

    if (!ping) {
        throw new ApiError('nearby_not_visible', 'The member has no live visibility period');
    }

    if (ping.pingedAt !== null) {
        const remainingMs =
            Date.parse(ping.pingedAt) + NEARBY.minPingIntervalSeconds * 1000 - transaction.now.getTime();

        if (remainingMs > 0) {
            throw createRateLimitError('minPingIntervalSeconds', NEARBY.minPingIntervalSeconds, remainingMs);
        }
    }

    await updateOwnPosition(transaction, { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) });
}

export async function listNearbyMembers(transaction: MemberTransaction): Promise<NearbyMember[]> {
    const { memberId, now } = transaction;
    const rows = await listMembersInRange(transaction);
    const candidates = rows.map((row) => ({ ...row, age: calculateAge(row.birthDate, now) }));
    const viewer = candidates.find((candidate) => candidate.id === memberId);

    if (!viewer) {
        throw new ApiError('nearby_not_visible', 'The member has no live visibility period with a position');
    }

    return candidates
        .filter((candidate) => candidate !== viewer && areMutuallyVisible(viewer, candidate))
        .map((candidate) => ({ nearbyHandle: candidate.handle, ...createMemberPreview(candidate, now) }));
}
