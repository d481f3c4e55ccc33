import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        -- A person as their eID identifies them. The row outlives the account.
        create table subject (
            id uuid primary key default gen_random_uuid(),
            hash bytea not null unique,
            suspended_at timestamptz(3),
            account_deleted_at timestamptz(3)
        );

        create table member (
            id uuid primary key default gen_random_uuid(),
            subject_id uuid not null unique references subject,
            country text not null,
            legal_name text not null,
            first_name text,
            birth_date date not null,
            required_categories text[] not null default '{}',
            min_rating double precision,
            min_age integer,
            rating_summary jsonb not null,
            created_at timestamptz(3) not null default now()
        );

        create table session (
            id uuid primary key default gen_random_uuid(),
            member_id uuid not null references member on delete cascade,
            token_hash bytea not null unique,
            device_name text not null,
            created_at timestamptz(3) not null default now(),
            last_used_at timestamptz(3) not null default now()
        );
        create index on session (member_id);

        create table idempotency_key (
            member_id uuid not null references member on delete cascade,
            key_hash bytea not null,
            operation_id uuid not null,
            created_at timestamptz(3) not null default now(),
            primary key (member_id, key_hash)
        );
        create index on idempotency_key (created_at);

        create unlogged table failed_code_lookup (
            client_key text not null,
            failed_at timestamptz(3) not null default now()
        );
        create index on failed_code_lookup (client_key, failed_at);

        -- Switches the transaction to the restricted role and the session's member. It must be a statement of its
        -- own: row-level security follows the role that was current when a statement began.
        create function authenticate_session(
            session_token_hash bytea,
            lifetime_days integer,
            out session_id uuid,
            out member_id uuid
        ) language plpgsql as $$
        declare
            previous_use timestamptz;
        begin
            select session.id, session.member_id, session.last_used_at into session_id, member_id, previous_use
            from session
            where token_hash = session_token_hash and last_used_at > now() - make_interval(days => lifetime_days);

            perform set_config('role', get_restricted_role(), true),
                set_config('ambocard.member_id', coalesce(member_id::text, ''), true);

            -- A resolution of five minutes spares most requests a write.
            if previous_use < now() - interval '5 minutes' then
                -- The member's write lock comes before the session row, as in a sign-out, or the two could deadlock.
                if pg_try_advisory_xact_lock(hashtextextended(member_id::text, 0)) then
                    update session set last_used_at = now()
                    where id = (select id from session where id = session_id for no key update skip locked);
                end if;
            end if;
        end $$;
    `.execute(db);
}
