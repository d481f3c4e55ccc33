import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        -- Identifies the key of subject.hash, which is itself kept outside the database. The index allows one row.
        create table key_fingerprint (fingerprint bytea not null);
        create unique index key_fingerprint_single_row on key_fingerprint ((true));

        -- A verification between its start and the provider's callback.
        create table verification_attempt (
            state_hash bytea primary key,
            country text not null,
            nonce text not null,
            code_verifier text not null,
            dpop_key jsonb,
            app_state text not null,
            app_code_challenge text not null,
            expires_at timestamptz(3) not null
        );

        -- A completed verification that the app has not yet exchanged for a session.
        create table exchange_code (
            code_hash bytea primary key,
            member_id uuid not null references member on delete cascade,
            app_code_challenge text not null,
            expires_at timestamptz(3) not null
        );
    `.execute(db);
}
