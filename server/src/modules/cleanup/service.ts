import type { Transaction } from '../../database/transaction.ts';
import { deleteExpiredSessions, deleteExpiredSubjects, deleteExpiredVerifications } from '../identity/cleanup.ts';
import {
    deleteExpiredCodeLookups,
    deleteExpiredIdempotencyKeys,
    deleteExpiredInvites,
    deleteExpiredPings,
    deleteExpiredTrustShares,
} from './queries.ts';

/** These rows hold positions, IP addresses and names without an account, so they are deleted soonest. */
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
