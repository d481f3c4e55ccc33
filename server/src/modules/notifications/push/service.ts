import type { RouteBody } from '@ambocard/core';
import { subMinutes } from 'date-fns/subMinutes';
import type { SessionTransaction, Transaction } from '../../../database/transaction.ts';
import { enqueueJob, type JobPayloads } from '../../../jobs/jobQueue.ts';
import { lockOwnMember } from '../../members/service.ts';
import { listCardHolderIds } from '../audience.ts';
import { splitIntoBatches } from '../batches.ts';
import { BACKGROUND_PUSH } from '../enqueue.ts';
import { MESSAGES_PER_REQUEST } from './pushGateway.ts';
import type { PushDelivery } from './ticketQueries.ts';
import {
    claimDueRefreshes,
    deleteConflictingTokens,
    listMemberTokenIds,
    markRefreshesPending,
    upsertOwnToken,
} from './tokenQueries.ts';

/** Apple throttles an app that gets more than two or three background messages an hour. */
export const BACKGROUND_PUSH_INTERVAL_MINUTES = 20;

/** A token names a phone, so it moves to the session that registered it last. A null token turns push off. */
export async function savePushToken(
    transaction: SessionTransaction,
    { token, language }: RouteBody<'putPushToken'>
): Promise<void> {
    await lockOwnMember(transaction);
    await deleteConflictingTokens(transaction, token);

    if (token !== null) {
        await upsertOwnToken(transaction, token, language);
    }
}

/** Background messages go last, so that one edit with thousands of holders delays nobody's visible notice. */
export async function enqueueDeliveries(transaction: Transaction, deliveries: PushDelivery[]): Promise<void> {
    for (const batch of splitIntoBatches(deliveries, MESSAGES_PER_REQUEST)) {
        const priority = batch.every(({ data }) => data.kind === 'refresh') ? 1 : 0;

        await enqueueJob(transaction, 'sendPush', batch, priority);
    }
}

/** A change within the interval stays pending, so the last change of a burst is followed by a message too. */
export async function enqueueDueRefreshes(transaction: Transaction): Promise<void> {
    const sentBefore = subMinutes(transaction.now, BACKGROUND_PUSH_INTERVAL_MINUTES);
    const pushTokenIds = await claimDueRefreshes(transaction, sentBefore);
    const deliveries = pushTokenIds.map((pushTokenId) => ({ pushTokenId, data: BACKGROUND_PUSH }));

    await enqueueDeliveries(transaction, deliveries);
}

/** Finds the phones of `audience`. A visible notice goes out at once, and background messages are coalesced. */
export async function preparePush(
    transaction: Transaction,
    { audience, data }: JobPayloads['preparePush']
): Promise<void> {
    const holderIds = audience.cardHolders ? await listCardHolderIds(transaction, audience.cardHolders) : [];
    const pushTokenIds = await listMemberTokenIds(transaction, [...audience.memberIds, ...holderIds]);

    if (data.kind === 'refresh') {
        await markRefreshesPending(transaction, pushTokenIds);
        await enqueueDueRefreshes(transaction);
    } else {
        const deliveries = pushTokenIds.map((pushTokenId) => ({ pushTokenId, data }));
        await enqueueDeliveries(transaction, deliveries);
    }
}
