import { createHmac } from 'node:crypto';
import { calculateAge, EMPTY_RATING_SUMMARY } from '@ambocard/core';
import { assumeMember } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';
import { findMemberIdBySubject } from '../members/queries.ts';
import { createInitialProfile } from '../profile/service.ts';

export interface VerifiedIdentity {
    subject: string;
    country: string;
    legalName: string;
    firstName: string | null;
    birthDate: string;
}

export async function signIn(
    transaction: Transaction,
    subjectHashKey: string,
    { subject, ...identity }: VerifiedIdentity
): Promise<{ token: string; memberId: string }> {
    const { db, now } = transaction;
    const hash = createHmac('sha256', subjectHashKey).update(`${identity.country}:${subject}`).digest();
    const { id: subjectId } = await db
        .insertInto('subject')
        .values({ hash })
        .onConflict((conflict) => conflict.column('hash').doUpdateSet({ accountDeletedAt: null }))
        .returning('id')
        .executeTakeFirstOrThrow();
    const isNewMember = (await findMemberIdBySubject(transaction, subjectId)) === null;
    const { id: memberId } = await db
        .insertInto('member')
        .values({ subjectId, ...identity, ratingSummary: EMPTY_RATING_SUMMARY })
        .onConflict((conflict) => conflict.column('subjectId').doUpdateSet(identity))
        .returning('id')
        .executeTakeFirstOrThrow();

    if (isNewMember) {
        await createInitialProfile(await assumeMember(transaction, memberId), calculateAge(identity.birthDate, now));
    }

    const token = generateToken();
    await db
        .insertInto('session')
        .values({ memberId, tokenHash: hashToken(token), deviceName: '' })
        .execute();

    return { token, memberId };
}
