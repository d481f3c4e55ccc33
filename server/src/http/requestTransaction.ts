import type { FastifyRequest } from 'fastify';
import type { RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { SessionTransaction, Transaction } from '../database/transaction.ts';
import { ApiError } from './apiError.ts';
import type { CallLimiter } from './callLimit.ts';
import { getClientNetwork } from './clientAddress.ts';
import { runInClientQueue } from './clientQueue.ts';
import { runCodeLookup } from './codeLookupLimit.ts';
import { getBearerToken, hashToken } from './tokens.ts';

declare module 'fastify' {
    interface FastifyInstance {
        database: Database;
        callLimiter: CallLimiter;
    }

    interface FastifyContextConfig {
        isRateLimitExempt?: boolean;
        isCodeLookup?: boolean;
    }
}

function unwrapResult<Result>(result: Result | ApiError): Result {
    if (result instanceof ApiError) {
        throw result;
    }

    return result;
}

/** Runs `operation` as the member of the request's session, under the rate limits in the route's `config`. */
export async function runMemberRequest<Result>(
    request: FastifyRequest,
    operation: (transaction: SessionTransaction) => Promise<Result>
): Promise<Result> {
    const { database, callLimiter } = request.server;
    const { isRateLimitExempt, isCodeLookup } = request.routeOptions.config;

    const result = await database.runSessionTransaction(hashToken(getBearerToken(request)), async (transaction) => {
        if (!isRateLimitExempt) {
            await callLimiter.countCall(transaction.memberId);
        }

        return isCodeLookup
            ? runCodeLookup(transaction, transaction.memberId, () => operation(transaction))
            : operation(transaction);
    });

    return unwrapResult(result);
}

/** A faster runMemberRequest, for a response that is the value of one SQL expression. */
export async function readMemberText(request: FastifyRequest, expression: RawBuilder<string>): Promise<string> {
    const { database, callLimiter } = request.server;
    const tokenHash = hashToken(getBearerToken(request));
    const { text } = await callLimiter.runCountedCall(tokenHash.toString('hex'), () =>
        database.readSessionText(tokenHash, expression)
    );

    return text;
}

/** Runs `operation` with no member, under the rate limits in the route's `config`. */
export async function runPublicRequest<Result>(
    request: FastifyRequest,
    operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
    const { database } = request.server;

    if (!request.routeOptions.config.isCodeLookup) {
        return database.runTransaction(operation);
    }

    // One client's lookups wait for one lock. Without the queue, they could hold every connection while they wait.
    const clientKey = getClientNetwork(request);
    const result = await runInClientQueue(clientKey, () =>
        database.runTransaction((transaction) => runCodeLookup(transaction, clientKey, () => operation(transaction)))
    );

    return unwrapResult(result);
}
