import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        create table profile_field (
            id uuid primary key,
            member_id uuid not null references member on delete cascade,
            category text not null,
            label text not null,
            value text not null,
            version integer not null default 1,
            sort_index bigint generated always as identity,
            updated_at timestamptz(3),
            unique (member_id, id, category),
            check ((category = 'age') = (updated_at is null))
        );

        create table card (
            id uuid primary key,
            member_id uuid not null references member on delete cascade,
            name text not null,
            purpose text not null check (purpose in ('personal', 'business')),
            duration_days integer check (duration_days > 0),
            preset_key text,
            version integer not null default 1,
            -- These two summarize the card's fields, so that a relation's version needs no read of the fields.
            content_digest text not null default '',
            includes_age boolean not null default false,
            sort_index bigint generated always as identity,
            unique (member_id, id)
        );

        -- Both foreign keys include member_id, so a card cannot name another member's field.
        create table card_field (
            card_id uuid not null,
            field_id uuid not null,
            member_id uuid not null,
            category text not null,
            primary key (card_id, field_id),
            foreign key (member_id, card_id) references card (member_id, id) on delete cascade,
            foreign key (member_id, field_id, category)
                references profile_field (member_id, id, category) on delete cascade
        );
        create index on card_field (member_id, field_id);
    `.execute(db);
}
