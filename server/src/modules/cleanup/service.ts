import type { Transaction } from '../../database/transaction.ts';
import {
    deleteExpiredCodeLookups,
    deleteExpiredIdempotencyKeys,
    deleteExpiredInvites,
    deleteExpiredPings,
    deleteExpiredSessions,
    deleteExpiredSubjects,
    deleteExpiredTrustShares,
    deleteExpiredVerifications,
} from './queries.ts';

/** These rows hold positions, IP addresses and verification secrets, so they are deleted soonest. */
export async function deleteExpiredTransientData(transaction: Transaction): Promise<void> {
    await deleteExpiredPings(transaction);
    await deleteExpiredCodeLookups(transaction);
    await deleteExpiredVerifications(transaction);
}

export async function deleteExpiredRecords(transaction: Transaction): Promise<void> {
    await deleteExpiredIdempotencyKeys(transaction);
    await deleteExpiredInvites(transaction);
    await deleteExpiredTrustShares(transaction);
    await deleteExpiredSessions(transaction);
    await deleteExpiredSubjects(transaction);
}
