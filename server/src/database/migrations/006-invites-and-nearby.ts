import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        create table invite (
            id uuid primary key,
            member_id uuid not null references member on delete cascade,
            code text not null unique,
            kind text not null check (kind in ('qr', 'link', 'reusable')),
            is_used boolean not null default false,
            is_revoked boolean not null default false,
            created_at timestamptz(3) not null,
            expires_at timestamptz(3) not null
        );
        create index on invite (member_id);

        -- Unlogged, so that positions reach neither the write-ahead log nor a replica.
        create unlogged table nearby_ping (
            member_id uuid primary key references member on delete cascade,
            handle uuid not null unique,
            visible_until timestamptz(3) not null,
            lat double precision,
            lng double precision,
            pinged_at timestamptz(3)
        );
        create index on nearby_ping (lat, lng);
    `.execute(db);
}
