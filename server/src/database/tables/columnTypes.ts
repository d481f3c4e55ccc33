import type { ColumnType } from 'kysely';

/** The pool parses timestamps to ISO 8601 strings, the form in which responses carry them. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type GeneratedTimestamp = ColumnType<string, Date | string | undefined, Date | string>;
