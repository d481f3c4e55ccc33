import { AGE_BANDS, EMPTY_RATING_SUMMARY, type Relation, type RouteResponse } from '@ambocard/core';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/transaction.ts';

const AGE_BAND_NAMES = sql.lit(`{${AGE_BANDS.map((ageBand) => ageBand.name).join()}}`);
const AGE_BAND_MIN_AGES = sql.lit(`{${AGE_BANDS.map((ageBand) => ageBand.minAge).join()}}`);

/**
 * What the current member may see of a relation. The counterpart's fields appear only as a digest. The relation's
 * version is the hash of these columns, so one that the response does not show would leak through version changes.
 */
const VISIBLE_COLUMNS = sql`
    side.id, side.status, side.role, side.purpose, side.terms_version, side.requested_categories,
    side.own_agreed_categories, side.created_at, side.lapses_at, side.accepted_at,
    side.requester_expires_at, side.recipient_expires_at, side.closed_by,
    case when side.status = 'expired' then side.deadline_at else side.closed_at end as ended_at,
    case when derived.is_open then side.own_card_id end as own_card_id,
    case when side.status = 'pending' then side.counterpart_offer end as counterpart_offer,
    case when side.status = 'pending' then side.responder_role end as responder_role,

    case when derived.is_open then counterpart.first_name else side.counterpart_first_name end as first_name,
    case
        when derived.is_open and side.counterpart_legal_name is not null then counterpart.legal_name
        else side.counterpart_legal_name
    end as legal_name,
    side.counterpart_contact_key as contact_key,
    (${AGE_BAND_NAMES}::text[])[width_bucket(derived.age, ${AGE_BAND_MIN_AGES}::integer[])] as age_band,
    counterpart.rating_summary,
    (
        side.status = 'pending' and derived.age < (select min_age from member where id = current_member_id())
    ) is not true as meets_min_age,
    counterpart.id is null as is_deleted,
    block.id is not null as is_blocked,

    card.content_digest,
    case when card.includes_age then derived.age end as shared_age,

    coalesce(setting.note, '') as note,
    coalesce(setting.contact_sync_enabled, true) as contact_sync_enabled,
    rating.reliability, rating.honesty, rating.communication, rating.respect
`;

/** Returns the current member's relations among `sides`. hash_record_extended is PostgreSQL's 64-bit row hash. */
function selectVisibleRelations(sides: RawBuilder<unknown>): RawBuilder<unknown> {
    return sql`(
        select visible.*, to_hex(hash_record_extended(visible, 0)) as version, side.counterpart_id, card.id as card_id
        from ${sides} side
        left join member counterpart on counterpart.id = side.counterpart_id
        cross join lateral (
            select side.status in ('pending', 'active') as is_open,
                calculate_age(counterpart.birth_date, now()) as age,
                coalesce(counterpart.subject_id, side.deleted_subject_id) as subject_id
        ) derived
        left join card on card.id = side.counterpart_card_id and side.status = 'active'
        left join relation_setting setting on setting.member_id = side.member_id and setting.relation_id = side.id
        left join rating on rating.rater_id = side.member_id and rating.ratee_subject_id = derived.subject_id
        left join block on block.blocker_id = side.member_id and block.blocked_subject_id = derived.subject_id
        cross join lateral (select ${VISIBLE_COLUMNS}) visible
        where side.member_id = (select current_member_id())
    ) visible_relation`;
}

/** "offset 0" keeps this a lookup by ID. Without it, the planner may read all of the member's relations. */
export function selectRelationsByIds(relationIds: RawBuilder<string[]>): RawBuilder<unknown> {
    return selectVisibleRelations(sql`(select * from relation_side where id = any(${relationIds}) offset 0)`);
}

/** The response of getRelationVersions as text. Its order is stable, so that equal maps have equal ETags. */
export const VERSION_MAP_JSON = sql<string>`(
    select '{"versions":' || coalesce(json_object_agg(id, version order by id), '{}') || '}'
    from ${selectVisibleRelations(sql`relation_side`)}
)`;

/** Row-level security, not this query, decides which fields are readable. */
const FIELDS_JSON = sql`(
    select coalesce(json_agg(shared_field), '[]')
    from (
        select field.id, field.category, field.label,
            case when field.category = 'age' then shared_age::text else field.value end as value,
            field.version, format_timestamp(field.updated_at) as "updatedAt"
        from card_field
        join profile_field field on field.member_id = counterpart_id and field.id = card_field.field_id
        where card_field.card_id = visible_relation.card_id
        order by field.sort_index
    ) shared_field
)`;

/** The properties of a Relation other than `fields`, from the columns of selectVisibleRelations. */
export const RELATION_PROPERTIES = sql`
    id,
    version,
    status,
    case role when 'requester' then 'outgoing' else 'incoming' end as direction,
    purpose,
    json_build_object(
        'firstName', first_name,
        'legalName', legal_name,
        'contactKey', contact_key,
        'ageBand', age_band,
        'ratingSummary', coalesce(rating_summary, ${sql.lit(JSON.stringify(EMPTY_RATING_SUMMARY))}),
        'meetsMinAge', meets_min_age,
        'isDeleted', is_deleted,
        'isBlocked', is_blocked
    ) as counterpart,
    terms_version as "termsVersion",
    case when responder_role = role then 'self' when responder_role <> role then 'counterpart' end as responder,
    requested_categories as "requestedCategories",
    counterpart_offer as "counterpartOffer",
    own_card_id as "ownCardId",
    own_agreed_categories as "ownAgreedCategories",
    format_timestamp(created_at) as "createdAt",
    format_timestamp(lapses_at) as "lapsesAt",
    format_timestamp(accepted_at) as "acceptedAt",
    format_timestamp(least(requester_expires_at, recipient_expires_at)) as "expiresAt",
    format_timestamp(requester_expires_at) as "requesterExpiresAt",
    format_timestamp(recipient_expires_at) as "recipientExpiresAt",
    format_timestamp(ended_at) as "endedAt",
    case when closed_by = role then 'self' when closed_by <> role then 'counterpart' end as "endedBy",
    note,
    contact_sync_enabled as "contactSyncEnabled",
    case when reliability is not null then json_build_object(
        'reliability', reliability, 'honesty', honesty, 'communication', communication, 'respect', respect
    ) end as "ownRating"
`;

/** The response of getRelationBatch as text, which the server sends without parsing it. */
export function selectRelationBatchJson(relationIds: string[]): RawBuilder<string> {
    return sql`(
        select '{"relations":' || coalesce(json_agg(relation), '[]') || '}'
        from (
            select ${RELATION_PROPERTIES}, ${FIELDS_JSON} as fields from ${selectRelationsByIds(sql.val(relationIds))}
        ) relation
    )`;
}

/** Returns those of `relationIds` that belong to the current member. */
export async function listRelationViews({ db }: Transaction, relationIds: string[]): Promise<Relation[]> {
    const { json } = await db.selectNoFrom(selectRelationBatchJson(relationIds).as('json')).executeTakeFirstOrThrow();

    return (JSON.parse(json) as RouteResponse<'getRelationBatch'>).relations;
}
