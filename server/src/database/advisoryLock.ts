import { sql } from 'kysely';
import type { Transaction } from './transaction.ts';

/** Waits until no other transaction holds `key`, and holds it until this one ends. A holder can acquire it again. */
export async function acquireAdvisoryLock({ db }: Transaction, key: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
