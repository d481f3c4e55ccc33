import { NEARBY, type NearbyCandidate, type Position } from '@ambocard/core';
import { sql } from 'kysely';
import { NOW } from '../../database/expressions.ts';
import type { MemberTransaction } from '../../database/transaction.ts';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIUS_DEGREES = (NEARBY.radiusMeters / EARTH_RADIUS_METERS) * (180 / Math.PI);
/** Beyond these coordinates, the circle is near a pole or the antimeridian, and any longitude can be in range. */
const BOUNDED_REGION = { maxLat: 80, maxLng: 179 };
const LONGITUDE_MARGIN_DEGREES = RADIUS_DEGREES / Math.cos((BOUNDED_REGION.maxLat + RADIUS_DEGREES) * (Math.PI / 180));

interface MemberInRange extends Omit<NearbyCandidate, 'age'> {
    id: string;
    handle: string;
    firstName: string | null;
    birthDate: string;
}

/** Starts a visibility period without a position. `pingedAt` stays, so the ping interval spans periods. */
export async function resetOwnPing(
    { db, memberId }: MemberTransaction,
    handle: string,
    visibleUntil: Date
): Promise<void> {
    const ping = { handle, visibleUntil, lat: null, lng: null };

    await db
        .insertInto('nearbyPing')
        .values({ memberId, ...ping })
        .onConflict((conflict) => conflict.column('memberId').doUpdateSet(ping))
        .execute();
}

export function lockOwnPing({
    db,
    memberId,
}: MemberTransaction): Promise<{ visibleUntil: string; pingedAt: string | null } | undefined> {
    return db
        .selectFrom('nearbyPing')
        .select(['visibleUntil', 'pingedAt'])
        .where('memberId', '=', memberId)
        .where('visibleUntil', '>', NOW)
        .forUpdate()
        .executeTakeFirst();
}

export async function updateOwnPosition(
    { db, memberId, now }: MemberTransaction,
    { lat, lng }: Position
): Promise<void> {
    await db.updateTable('nearbyPing').set({ lat, lng, pingedAt: now }).where('memberId', '=', memberId).execute();
}

/** Ends the visibility period and erases the position. The row keeps `pingedAt` until the cleanup job deletes it. */
export async function expireOwnPing({ db, memberId, now }: MemberTransaction): Promise<void> {
    await db
        .updateTable('nearbyPing')
        .set({ visibleUntil: now, lat: null, lng: null })
        .where('memberId', '=', memberId)
        .execute();
}

export async function deleteOwnPing({ db, memberId }: MemberTransaction): Promise<void> {
    await db.deleteFrom('nearbyPing').where('memberId', '=', memberId).execute();
}

/** Returns the other member whose live visibility period has `handle`. */
export async function findMemberIdByHandle(
    { db, memberId }: MemberTransaction,
    handle: string
): Promise<string | null> {
    const ping = await db
        .selectFrom('nearbyPing')
        .select('memberId')
        .where('handle', '=', handle)
        .where('visibleUntil', '>', NOW)
        .where('memberId', '<>', memberId)
        .executeTakeFirst();

    return ping?.memberId ?? null;
}

/**
 * Returns the visible, unblocked members within the radius of the caller's ping, the caller included. A bounding
 * box uses the index, and the haversine formula is correct at the poles and the antimeridian. Handles are random, so
 * their order reveals no distance.
 */
export async function listMembersInRange({ db, memberId }: MemberTransaction): Promise<MemberInRange[]> {
    const { rows } = await sql<MemberInRange>`
        select member.id, ping.handle, member.first_name, member.birth_date, member.rating_summary,
            member.required_categories, member.min_rating, member.min_age,
            array(select category from card_field where member_id = member.id) as carded_categories
        from nearby_ping origin
        join member viewer on viewer.id = origin.member_id
        cross join lateral (
            select case
                when abs(origin.lat) < ${BOUNDED_REGION.maxLat} and abs(origin.lng) < ${BOUNDED_REGION.maxLng}
                    then ${LONGITUDE_MARGIN_DEGREES}::float8
                else 360
            end as lng
        ) margin
        join nearby_ping ping on ping.lat between origin.lat - ${RADIUS_DEGREES} and origin.lat + ${RADIUS_DEGREES}
            and ping.lng between origin.lng - margin.lng and origin.lng + margin.lng
        join member on member.id = ping.member_id
        where origin.member_id = ${memberId}
            and origin.visible_until > now()
            and ping.visible_until > now()
            and sind((ping.lat - origin.lat) / 2) ^ 2
                + cosd(origin.lat) * cosd(ping.lat) * sind((ping.lng - origin.lng) / 2) ^ 2
                <= sind(${RADIUS_DEGREES / 2}) ^ 2
            and not exists (select from block where blocker_id = viewer.id and blocked_subject_id = member.subject_id)
            and not exists (select from block where blocker_id = member.id and blocked_subject_id = viewer.subject_id)
        order by ping.handle
    `.execute(db);

    return rows;
}
