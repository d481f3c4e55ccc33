import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        -- Roles are cluster-wide. One role per owner keeps two deployments on a cluster out of each other's data.
        create function get_restricted_role() returns text language sql stable
            return session_user || '_restricted';

        do $$
        begin
            -- Databases that migrate in parallel race to create and grant the role.
            begin
                execute format('create role %I nologin', get_restricted_role());
            exception when duplicate_object or unique_violation then null;
            end;

            begin
                execute format('grant %I to session_user', get_restricted_role());
            exception when unique_violation then null;
            end;

            execute format('grant usage on schema public to %I', get_restricted_role());
            execute format(
                'alter default privileges in schema public grant select, insert, update, delete on tables to %I',
                get_restricted_role()
            );
        end $$;

        -- A transaction-local setting reads as '' once its transaction has ended.
        create function current_member_id() returns uuid language sql stable
            return nullif(current_setting('ambocard.member_id', true), '')::uuid;
    `.execute(db);
}
