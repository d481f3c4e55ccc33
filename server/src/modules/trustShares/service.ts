import { randomBytes } from 'node:crypto';
import {
    buildCodeUrl,
    calculateAge,
    generateCode,
    getAgeBand,
    parseCode,
    type RouteBody,
    type TrustShare,
    type TrustSummary,
} from '@ambocard/core';
import { addHours } from 'date-fns/addHours';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError, assertBelowLimit } from '../../http/apiError.ts';
import { lockOwnMember } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import {
    findLiveTrustSummary,
    findOwnTrustShare,
    insertTrustShare,
    listOwnLiveTrustShares,
    markTrustShareRevoked,
    type TrustShareRow,
} from './queries.ts';

function createTrustShareResponse(trustShare: TrustShareRow, publicUrl: string): TrustShare {
    const { id, code, recipientLabel, createdAt, expiresAt } = trustShare;

    return { id, code, url: buildCodeUrl('trust', publicUrl, code), recipientLabel, createdAt, expiresAt };
}

export async function createTrustShare(
    transaction: MemberTransaction,
    trustShareId: string,
    { durationHours, recipientLabel }: RouteBody<'createTrustShare'>
): Promise<void> {
    await lockOwnMember(transaction);

    const liveTrustShares = await listOwnLiveTrustShares(transaction);
    assertBelowLimit('liveTrustSharesPerMember', liveTrustShares.length);

    // A code has only 40 bits, so it can collide with a stored one.
    let isInserted = false;

    while (!isInserted) {
        isInserted = await insertTrustShare(transaction, {
            id: trustShareId,
            code: generateCode('trust', randomBytes),
            recipientLabel: recipientLabel || null,
            expiresAt: addHours(transaction.now, durationHours),
        });
    }

    await enqueueChangeNotification(transaction);
}

export async function getTrustShare(
    transaction: MemberTransaction,
    trustShareId: string,
    publicUrl: string
): Promise<TrustShare> {
    const trustShare = await findOwnTrustShare(transaction, trustShareId);

    if (!trustShare) {
        throw new ApiError('trust_summary_unavailable', `trustShareId=${trustShareId} has been deleted`);
    }

    return createTrustShareResponse(trustShare, publicUrl);
}

export async function listTrustShares(transaction: MemberTransaction, publicUrl: string): Promise<TrustShare[]> {
    const trustShares = await listOwnLiveTrustShares(transaction);

    return trustShares.map((trustShare) => createTrustShareResponse(trustShare, publicUrl));
}

export async function revokeTrustShare(transaction: MemberTransaction, trustShareId: string): Promise<void> {
    if (!(await markTrustShareRevoked(transaction, trustShareId))) {
        throw new ApiError('not_found', `The member has no trust share with trustShareId=${trustShareId}`);
    }

    await enqueueChangeNotification(transaction);
}

/** Returns the summary for a code as typed or pasted. Malformed, unknown, revoked and expired codes fail alike. */
export async function getTrustSummary(transaction: Transaction, typedCode: string): Promise<TrustSummary> {
    const code = parseCode('trust', typedCode);
    const row = code === null ? undefined : await findLiveTrustSummary(transaction, code);

    if (!row) {
        throw new ApiError('trust_summary_unavailable', 'No live trust share has the code');
    }

    const { birthDate, ...summary } = row;

    return { ...summary, ageBand: getAgeBand(calculateAge(birthDate, transaction.now)) };
}
