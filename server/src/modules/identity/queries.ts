import { EMPTY_RATING_SUMMARY } from '@ambocard/core';
import type { Transaction } from '../../database/transaction.ts';
import type { VerifiedIdentity } from './claims.ts';

export async function findOrInsertKeyFingerprint({ db }: Transaction, fingerprint: Buffer): Promise<Buffer> {
    await db
        .insertInto('keyFingerprint')
        .values({ fingerprint })
        .onConflict((conflict) => conflict.doNothing())
        .execute();

    const storedKey = await db.selectFrom('keyFingerprint').select('fingerprint').executeTakeFirstOrThrow();

    return storedKey.fingerprint;
}

/** Returns the subject's ID. The row stays locked, so that concurrent first sign-ins create one account. */
export async function upsertSubject({ db }: Transaction, hash: Buffer): Promise<string> {
    const subject = await db
        .insertInto('subject')
        .values({ hash })
        .onConflict((conflict) => conflict.column('hash').doUpdateSet({ accountDeletedAt: null }))
        .returning('id')
        .executeTakeFirstOrThrow();

    return subject.id;
}

export async function isSubjectSuspended({ db }: Transaction, subjectId: string): Promise<boolean> {
    const { suspendedAt } = await db
        .selectFrom('subject')
        .select('suspendedAt')
        .where('id', '=', subjectId)
        .executeTakeFirstOrThrow();

    return suspendedAt !== null;
}

/** Returns the member's ID. */
export async function upsertMember(
    { db }: Transaction,
    subjectId: string,
    { country, legalName, firstName, birthDate }: VerifiedIdentity
): Promise<string> {
    const verifiedColumns = { country, legalName, firstName, birthDate };
    const member = await db
        .insertInto('member')
        .values({ subjectId, ...verifiedColumns, ratingSummary: EMPTY_RATING_SUMMARY })
        .onConflict((conflict) => conflict.column('subjectId').doUpdateSet(verifiedColumns))
        .returning('id')
        .executeTakeFirstOrThrow();

    return member.id;
}
