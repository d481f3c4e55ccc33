import { LIMITS, type RouteResponse, type Session } from '@ambocard/core';
import type { SessionTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';
import { lockOwnMember } from '../members/service.ts';
import { expireOwnPing } from '../nearby/queries.ts';
import { isSubjectSuspended } from './queries.ts';
import { deleteSessions, insertSession, listLiveSessions } from './sessionQueries.ts';

export type SessionCredentials = RouteResponse<'createSession'>;

/** At LIMITS.sessionsPerMember, the new session replaces the oldest. */
export async function createSession(
    transaction: Transaction,
    memberId: string,
    deviceName: string
): Promise<SessionCredentials> {
    const member = await lockOwnMember({ ...transaction, memberId });

    if (await isSubjectSuspended(transaction, member.subjectId)) {
        throw new ApiError('member_suspended', `memberId=${memberId} was suspended after the verification`);
    }

    const sessions = await listLiveSessions(transaction, memberId);
    const excessSessionIds = sessions.slice(LIMITS.sessionsPerMember - 1).map((session) => session.id);
    const token = generateToken();

    await deleteSessions(transaction, memberId, excessSessionIds);
    await insertSession(transaction, { memberId, tokenHash: hashToken(token), deviceName });

    return { token, memberId };
}

export async function listSessions(transaction: SessionTransaction): Promise<Session[]> {
    const sessions = await listLiveSessions(transaction, transaction.memberId);

    return sessions.map((session) => ({ ...session, isCurrent: session.id === transaction.sessionId }));
}

export async function endSession(transaction: SessionTransaction, sessionId: string): Promise<void> {
    if ((await deleteSessions(transaction, transaction.memberId, [sessionId])) === 0) {
        throw new ApiError('not_found', `The member has no session with sessionId=${sessionId}`);
    }

    // The signed-out phone can no longer turn Nearby visibility off, and no other phone shows that it is on.
    await expireOwnPing(transaction);
}
