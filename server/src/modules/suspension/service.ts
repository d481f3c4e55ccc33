import { assumeMember } from '../../database/database.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { findMemberIdBySubject } from '../members/queries.ts';
import { lockOwnMember } from '../members/service.ts';
import { deleteOwnPing } from '../nearby/queries.ts';
import { endAllRelations } from '../relations/service.ts';
import { deleteOwnSessions, revokeOwnCodes, updateSuspension } from './queries.ts';

async function saveSuspension(transaction: Transaction, subjectId: string, suspendedAt: Date | null): Promise<void> {
    if (!(await updateSuspension(transaction, subjectId, suspendedAt))) {
        throw new Error(`No subject has subjectId=${subjectId}`);
    }
}

async function withdrawAllAccess(transaction: MemberTransaction): Promise<void> {
    await lockOwnMember(transaction);
    await endAllRelations(transaction);
    await revokeOwnCodes(transaction);
    await deleteOwnPing(transaction);
    await deleteOwnSessions(transaction);
}

/** A suspension belongs to the subject, so it applies without an account too, and to a later sign-up. */
export async function suspendSubject(transaction: Transaction, subjectId: string): Promise<void> {
    await saveSuspension(transaction, subjectId, transaction.now);

    const memberId = await findMemberIdBySubject(transaction, subjectId);

    if (memberId !== null) {
        await withdrawAllAccess(await assumeMember(transaction, memberId));
    }
}

/** Allows sign-in again. The relations that the suspension ended stay ended. */
export function reinstateSubject(transaction: Transaction, subjectId: string): Promise<void> {
    return saveSuspension(transaction, subjectId, null);
}
