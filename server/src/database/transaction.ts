import type { Kysely } from 'kysely';
import type { Tables } from './tables/tables.ts';

/** A transaction under the restricted role, with no member ID: row-level security hides every field. */
export interface Transaction {
    /** Runs queries in the order in which they are started, also when they are awaited together. */
    db: Kysely<Tables>;
    /** The database's time at the start of the transaction, which decides every deadline. */
    now: Date;
}

/** A transaction in which row-level security shows what the member may read. */
export interface MemberTransaction extends Transaction {
    memberId: string;
}

export interface SessionTransaction extends MemberTransaction {
    sessionId: string;
}
