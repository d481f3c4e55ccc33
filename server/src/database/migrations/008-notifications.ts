import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        -- A token gets a new ID when it moves to another session, which cancels the messages queued for the old one.
        create table push_token (
            id uuid primary key default gen_random_uuid(),
            session_id uuid not null unique references session on delete cascade,
            token text not null unique,
            language text not null,
            is_refresh_pending boolean not null default false,
            refresh_sent_at timestamptz(3)
        );
        create index on push_token (refresh_sent_at) where is_refresh_pending;

        -- A message that the push service has accepted, and whose receipt has not been read.
        create table push_ticket (
            id text primary key,
            push_token_id uuid not null,
            data jsonb not null,
            created_at timestamptz(3) not null default now()
        );

        -- The restricted role has no access to the job queue's schema, so this function runs as the owner.
        -- With the queue's exponential backoff, 10 attempts span about 3.5 hours.
        create function enqueue_job(task_name text, payload json, job_priority integer default 0) returns void
        language plpgsql security definer set search_path = '' as $$
        begin
            perform graphile_worker.add_job(task_name, payload, max_attempts => 10, priority => job_priority);
        end $$;

        revoke execute on function enqueue_job from public;
        do $$
        begin
            execute format('grant execute on function enqueue_job to %I', get_restricted_role());
        end $$;

        -- A trigger sees every way in which a session ends, including the cascade from a deleted member.
        create function notify_session_ended() returns trigger language plpgsql as $$
        begin
            perform pg_notify('session_ended', json_build_object('memberId', old.member_id, 'sessionId', old.id)::text);
            return null;
        end $$;

        create trigger notify_session_ended after delete on session
            for each row execute function notify_session_ended();
    `.execute(db);
}
