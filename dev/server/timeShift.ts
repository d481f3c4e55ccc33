import { runAsOwner } from './databases.ts';

/** Builds one UPDATE per table, over all of its timestamp columns. */
const BUILD_SHIFT_STATEMENTS = `
    select format(
        'update %I set %s',
        table_name,
        string_agg(format('%1$I = %1$I - make_interval(secs => %2$L)', column_name, $1::float8), ', ')
    ) as statement
    from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public'
        and table_type = 'BASE TABLE'
        and data_type = 'timestamp with time zone'
        and is_generated = 'NEVER'
    group by table_name
`;

/** Moves every stored timestamp back, which has the effect of `offsetSeconds` passing. */
export async function shiftTime(databaseUrl: string, offsetSeconds: number): Promise<void> {
    await runAsOwner(databaseUrl, async (client) => {
        const { rows } = await client.query<{ statement: string }>(BUILD_SHIFT_STATEMENTS, [offsetSeconds]);

        // Statements in one query string run in one transaction.
        await client.query(rows.map((row) => row.statement).join('; '));
    });
}
