import { calculateAge, MIN_MEMBER_AGE } from '@ambocard/core';
import { assumeMember } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { findMemberIdBySubject } from '../members/queries.ts';
import { createInitialProfile } from '../profile/service.ts';
import { refreshRatingSummary } from '../ratings/service.ts';
import type { VerifiedIdentity } from './claims.ts';
import { isSubjectSuspended, upsertMember, upsertSubject } from './queries.ts';
import { hashSubject } from './subjectHash.ts';
import { VerificationFailure } from './verificationFailure.ts';

/** Creates the subject's account, or refreshes the verified data of their existing one. Returns the member ID. */
export async function saveVerifiedMember(
    transaction: Transaction,
    subjectHashKey: string,
    identity: VerifiedIdentity
): Promise<string> {
    const age = calculateAge(identity.birthDate, transaction.now);

    if (age < MIN_MEMBER_AGE) {
        throw new VerificationFailure('underage', `The subject is younger than MIN_MEMBER_AGE=${MIN_MEMBER_AGE}`);
    }

    const subjectId = await upsertSubject(transaction, hashSubject(subjectHashKey, identity));

    if (await isSubjectSuspended(transaction, subjectId)) {
        throw new VerificationFailure('suspended', `subjectId=${subjectId} is suspended`);
    }

    const isNewMember = (await findMemberIdBySubject(transaction, subjectId)) === null;
    const memberId = await upsertMember(transaction, subjectId, identity);

    if (isNewMember) {
        await createInitialProfile(await assumeMember(transaction, memberId), age);
        // The subject can have had an account before, whose received ratings still count.
        await refreshRatingSummary(transaction, subjectId);
    }

    return memberId;
}
