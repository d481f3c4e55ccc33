import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        create table relation (
            id uuid primary key,
            -- It stays pending or active after deadline_at has passed. Read relation_side.status instead.
            stored_status text not null default 'pending'
                check (stored_status in ('pending', 'active', 'declined', 'ended', 'expired')),
            purpose text not null,
            requested_categories text[] not null,
            terms_version integer not null default 1,

            requester_id uuid references member,
            requester_card_id uuid,
            requester_offer jsonb not null,
            requester_agreed_categories text[] not null default '{}',
            requester_expires_at timestamptz(3),
            requester_first_name text,
            requester_legal_name text,
            requester_contact_key text,

            recipient_id uuid references member,
            recipient_card_id uuid,
            recipient_offer jsonb,
            recipient_agreed_categories text[] not null default '{}',
            recipient_expires_at timestamptz(3),
            recipient_first_name text,
            recipient_legal_name text,
            recipient_contact_key text,

            -- Replaces the ID of a member who deleted their account, who can still be rated, blocked and reported.
            deleted_subject_id uuid references subject on delete set null,

            created_at timestamptz(3) not null,
            lapses_at timestamptz(3) not null,
            accepted_at timestamptz(3),
            deadline_at timestamptz(3) generated always as (
                case when accepted_at is null then lapses_at else least(requester_expires_at, recipient_expires_at) end
            ) stored,
            closed_at timestamptz(3),
            closed_by text check (closed_by in ('requester', 'recipient')),

            check (requester_id <> recipient_id),
            foreign key (requester_id, requester_card_id)
                references card (member_id, id) on delete set null (requester_card_id),
            foreign key (recipient_id, recipient_card_id)
                references card (member_id, id) on delete set null (recipient_card_id)
        );
        create index on relation (requester_id, recipient_id);
        create index on relation (recipient_id, requester_id);
        create index on relation (deleted_subject_id) where deleted_subject_id is not null;
        create index on relation (deadline_at) where stored_status in ('pending', 'active') and deadline_at is not null;
        create unique index relation_open_pair on relation (
            least(requester_id, recipient_id),
            greatest(requester_id, recipient_id)
        ) where stored_status in ('pending', 'active');

        -- Each relation twice, once from each member's side, with its status at the current time.
        create view relation_side with (security_invoker) as
        select side.*,
            case
                when stored_status in ('pending', 'active') and deadline_at <= now() then 'expired'
                else stored_status
            end as status,
            case when recipient_offer is null then 'recipient' else 'requester' end as responder_role
        from (
            select relation.*,
                'requester' as role,
                requester_id as member_id,
                requester_card_id as own_card_id,
                requester_offer as own_offer,
                requester_agreed_categories as own_agreed_categories,
                recipient_id as counterpart_id,
                recipient_card_id as counterpart_card_id,
                recipient_offer as counterpart_offer,
                recipient_first_name as counterpart_first_name,
                recipient_legal_name as counterpart_legal_name,
                recipient_contact_key as counterpart_contact_key
            from relation
            union all
            select relation.*,
                'recipient',
                recipient_id,
                recipient_card_id,
                recipient_offer,
                recipient_agreed_categories,
                requester_id,
                requester_card_id,
                requester_offer,
                requester_first_name,
                requester_legal_name,
                requester_contact_key
            from relation
        ) side;

        create table relation_setting (
            member_id uuid not null references member on delete cascade,
            relation_id uuid not null references relation on delete cascade,
            note text not null default '',
            contact_sync_enabled boolean not null default true,
            primary key (member_id, relation_id)
        );
        create index on relation_setting (relation_id);

        -- A relation's version depends on age, so the database needs it too. It equals calculateAge in core.
        create function calculate_age(birth_date date, at_time timestamptz) returns integer language sql immutable
            return date_part('year', age(at_time at time zone 'utc', birth_date::timestamp));

        -- The format of Date.toISOString, for timestamps inside JSON.
        create function format_timestamp(value timestamptz) returns text language sql stable
            return to_char(value at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
    `.execute(db);
}
