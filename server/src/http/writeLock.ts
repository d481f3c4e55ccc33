import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { SessionTransaction } from '../database/transaction.ts';
import { ApiError } from './apiError.ts';

/**
 * Makes one member's writes run one at a time. A write stores rows that reference its member or session, so it would
 * otherwise deadlock with, or violate a foreign key after, an account deletion or sign-out on another device. The lock
 * is advisory, because member rows must be locked in ID order.
 */
export async function acquireWriteLock(transaction: SessionTransaction): Promise<void> {
    const { db, memberId, sessionId } = transaction;

    const [, session] = await Promise.all([
        acquireAdvisoryLock(transaction, memberId),
        // A statement of its own, so that it sees what the previous holder of the lock committed.
        db.selectFrom('session').select('id').where('id', '=', sessionId).executeTakeFirst(),
    ]);

    if (!session) {
        throw new ApiError('unauthenticated', `sessionId=${sessionId} ended while the write waited for its lock`);
    }
}
