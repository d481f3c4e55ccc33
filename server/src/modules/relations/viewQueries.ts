import { AGE_BANDS, EMPTY_RATING_SUMMARY, type Relation } from '@ambocard/core';
import { sql } from 'kysely';
import type { Transaction } from '../../database/transaction.ts';

const AGE_BAND_NAMES = sql.lit(`{${AGE_BANDS.map((ageBand) => ageBand.name).join()}}`);
const AGE_BAND_MIN_AGES = sql.lit(`{${AGE_BANDS.map((ageBand) => ageBand.minAge).join()}}`);

/**
 * The current member's relations, reduced to what that member may see. The counterpart's fields appear only as a
 * digest. A relation's version is the hash of its row here, so a column that the response does not show would leak
 * through version changes.
 */
const VISIBLE_RELATIONS = sql`
    select side.id, side.status, side.role, side.purpose, side.terms_version, side.requested_categories,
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
    from relation_side side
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
    where side.member_id = (select current_member_id())
`;

const RELATION_VERSION = sql`left(md5(visible::text), 16)`;

/** Row-level security, not this query, decides which fields are readable. */
const FIELDS_JSON = sql`(
    select coalesce(json_agg(json_build_object(
        'id', field.id,
        'category', field.category,
        'label', field.label,
        'value', case when field.category = 'age' then visible.shared_age::text else field.value end,
        'version', field.version,
        'updatedAt', format_timestamp(field.updated_at)
    ) order by field.sort_index), '[]')
    from field_grant
    join profile_field field on field.id = field_grant.field_id
    where field_grant.relation_id = visible.id and field_grant.viewer_id = (select current_member_id())
)`;

const RELATION_JSON = sql`json_build_object(
    'id', id,
    'version', ${RELATION_VERSION},
    'status', status,
    'direction', case role when 'requester' then 'outgoing' else 'incoming' end,
    'purpose', purpose,
    'counterpart', json_build_object(
        'firstName', first_name,
        'legalName', legal_name,
        'contactKey', contact_key,
        'ageBand', age_band,
        'ratingSummary', coalesce(rating_summary, ${sql.lit(JSON.stringify(EMPTY_RATING_SUMMARY))}),
        'meetsMinAge', meets_min_age,
        'isDeleted', is_deleted,
        'isBlocked', is_blocked
    ),
    'fields', ${FIELDS_JSON},
    'termsVersion', terms_version,
    'responder', case when responder_role = role then 'self' when responder_role <> role then 'counterpart' end,
    'requestedCategories', requested_categories,
    'counterpartOffer', counterpart_offer,
    'ownCardId', own_card_id,
    'ownAgreedCategories', own_agreed_categories,
    'createdAt', format_timestamp(created_at),
    'lapsesAt', format_timestamp(lapses_at),
    'acceptedAt', format_timestamp(accepted_at),
    'expiresAt', format_timestamp(least(requester_expires_at, recipient_expires_at)),
    'requesterExpiresAt', format_timestamp(requester_expires_at),
    'recipientExpiresAt', format_timestamp(recipient_expires_at),
    'endedAt', format_timestamp(ended_at),
    'endedBy', case when closed_by = role then 'self' when closed_by <> role then 'counterpart' end,
    'note', note,
    'contactSyncEnabled', contact_sync_enabled,
    'ownRating', case when reliability is not null then json_build_object(
        'reliability', reliability, 'honesty', honesty, 'communication', communication, 'respect', respect
    ) end
)`;

/** Returns those of `relationIds` that belong to the current member. */
export async function listRelationViews({ db }: Transaction, relationIds: string[]): Promise<Relation[]> {
    const { rows } = await sql<{ relation: Relation }>`
        select ${RELATION_JSON} as relation from (${VISIBLE_RELATIONS}) visible where id = any(${relationIds})
    `.execute(db);

    return rows.map((row) => row.relation);
}

/** Returns the response of getRelationVersions as text, in a stable order, so that equal maps have equal ETags. */
export async function getRelationVersionsJson({ db }: Transaction): Promise<string> {
    const versions = sql`coalesce(json_object_agg(id, ${RELATION_VERSION} order by id), '{}')`;
    const { json } = await db
        .selectFrom(sql`(${VISIBLE_RELATIONS})`.as('visible'))
        .select(sql<string>`json_build_object('versions', ${versions})::text`.as('json'))
        .executeTakeFirstOrThrow();

    return json;
}
