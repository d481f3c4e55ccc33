import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        drop function enqueue_job;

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
    `.execute(db);
}
