import { sql, type RawBuilder } from 'kysely';

/** The start time of the current transaction. */
export const NOW = sql<string>`now()`;

/** Matches any of `values` with one array parameter: `where('id', '=', anyOf(ids))`. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
    return sql`any(${values})`;
}
