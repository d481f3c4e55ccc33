import { createHmac } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import type { VerifiedIdentity } from './claims.ts';
import { findOrInsertKeyFingerprint } from './queries.ts';

/** It has no country prefix, so the fingerprint equals no subject's hash. */
const FINGERPRINT_MESSAGE = 'fingerprint';

function calculateHmac(key: string, message: string): Buffer {
    return createHmac('sha256', key).update(message).digest();
}

export function hashSubject(subjectHashKey: string, { country, subject }: VerifiedIdentity): Buffer {
    return calculateHmac(subjectHashKey, `${country}:${subject}`);
}

/** Under another key, every member would get a new account, and every block and suspension would be lost. */
export async function assertSubjectHashKeyUnchanged(transaction: Transaction, subjectHashKey: string): Promise<void> {
    const fingerprint = calculateHmac(subjectHashKey, FINGERPRINT_MESSAGE);
    const storedFingerprint = await findOrInsertKeyFingerprint(transaction, fingerprint);

    if (!storedFingerprint.equals(fingerprint)) {
        throw new Error('SUBJECT_HASH_KEY differs from the key with which this database was first used');
    }
}
