import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        create view field_grant with (security_invoker) as
        select side.id as relation_id, side.member_id as viewer_id, side.counterpart_id as owner_id, card_field.field_id
        from relation_side side
        join card_field on card_field.card_id = side.counterpart_card_id
        where side.status = 'active' and side.own_card_id is not null;

        alter table profile_field enable row level security;

        create policy own_fields on profile_field using (member_id = (select current_member_id()));

        -- "offset 0" keeps this an index lookup per field. Without it the planner may collect all of the viewer's
        -- grants first, and reading one relation then costs as much as reading all of them.
        create policy granted_fields on profile_field for select using (
            exists (
                select from field_grant
                where viewer_id = (select current_member_id())
                    and owner_id = profile_field.member_id
                    and field_id = profile_field.id
                offset 0
            )
        );

        alter table relation_setting enable row level security;

        create policy own_settings on relation_setting using (member_id = (select current_member_id()));
    `.execute(db);
}
