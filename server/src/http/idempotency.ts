import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { SessionTransaction } from '../database/transaction.ts';
import { hashToken } from './tokens.ts';

interface Operation {
    /** Equal for a write and its replays. A resource without a client-generated ID takes this one. */
    operationId: string;
    isReplay: boolean;
}

/** Stores the request's Idempotency-Key in the transaction of its write, so that both commit or neither does. */
export async function claimOperation(transaction: SessionTransaction, request: FastifyRequest): Promise<Operation> {
    const { db, memberId } = transaction;
    const key = request.headers['idempotency-key'];
    const newOperationId = randomUUID();

    if (!key) {
        return { operationId: newOperationId, isReplay: false };
    }

    // The URL is part of the hash, so that a key reused for another resource does not skip that write.
    const keyHash = hashToken(`${request.method} ${request.url} ${String(key)}`);
    const { operationId } = await db
        .insertInto('idempotencyKey')
        .values({ memberId, keyHash, operationId: newOperationId })
        .onConflict((conflict) => conflict.columns(['memberId', 'keyHash']).doUpdateSet({ keyHash }))
        .returning('operationId')
        .executeTakeFirstOrThrow();

    return { operationId, isReplay: operationId !== newOperationId };
}
