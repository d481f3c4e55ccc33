import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        -- The restricted role has no access to the job queue's schema, so this function runs as the owner.
        create function enqueue_job(task_name text, payload json) returns void
        language plpgsql security definer set search_path = '' as $$
        begin
            perform graphile_worker.add_job(task_name, payload);
        end $$;
    `.execute(db);
}
