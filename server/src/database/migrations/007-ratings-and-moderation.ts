import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        create table rating (
            id uuid primary key default gen_random_uuid(),
            rater_id uuid references member on delete set null,
            ratee_subject_id uuid not null references subject on delete cascade,
            reliability smallint not null check (reliability between 1 and 5),
            honesty smallint not null check (honesty between 1 and 5),
            communication smallint not null check (communication between 1 and 5),
            respect smallint not null check (respect between 1 and 5),
            updated_at timestamptz(3) not null default now(),
            unique (rater_id, ratee_subject_id)
        );
        create index on rating (ratee_subject_id);

        create table trust_share (
            id uuid primary key,
            member_id uuid not null references member on delete cascade,
            code text not null unique,
            recipient_label text,
            is_revoked boolean not null default false,
            created_at timestamptz(3) not null,
            expires_at timestamptz(3) not null
        );
        create index on trust_share (member_id);

        create table block (
            id uuid primary key default gen_random_uuid(),
            blocker_id uuid not null references member on delete cascade,
            blocked_subject_id uuid not null references subject on delete cascade,
            relation_id uuid not null references relation on delete cascade,
            created_at timestamptz(3) not null default now(),
            unique (blocker_id, blocked_subject_id)
        );
        create index on block (blocked_subject_id);
        create index on block (relation_id);

        create table report (
            id uuid primary key default gen_random_uuid(),
            reporter_id uuid references member on delete set null,
            reported_subject_id uuid not null references subject on delete cascade,
            reason text not null,
            created_at timestamptz(3) not null default now()
        );
        create index on report (reporter_id);
        create index on report (reported_subject_id);
    `.execute(db);
}
