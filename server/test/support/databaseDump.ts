/** Returns every row of every table as text, including the job queue's. */
export async function dumpDatabase(api) {
    const tables = await api.queryAsOwner(`
        select format('%I.%I', schemaname, tablename) as name
        from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')
    `);
    const selections = tables.map(({ name }) => `select '${name} ' || to_jsonb(t)::text as line from ${name} t`);
    const rows = await api.queryAsOwner(selections.join(' union all '));

    return rows.map((row) => row.line).join('\n');
}
