import {
    getRoute,
    PROBLEM_CONTENT_TYPE,
    problemSchema,
    type ParsedRouteInput,
    type RouteDefinition,
    type RouteName,
    type RouteResponse,
} from '@ambocard/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { SessionTransaction } from '../database/transaction.ts';
import { claimOperation } from './idempotency.ts';
import { runMemberRequest } from './requestTransaction.ts';
import { getBearerToken } from './tokens.ts';
import { acquireWriteLock } from './writeLock.ts';

type RouteRequest<Name extends RouteName> = FastifyRequest & ParsedRouteInput<Name>;

type WriteStep<Name extends RouteName, Result> = (
    transaction: SessionTransaction,
    input: ParsedRouteInput<Name>,
    operationId: string
) => Promise<Result>;

/** A replayed request skips `write` and runs `read` again. A route without a response has no `read`. */
type WriteSteps<Name extends RouteName> = { write: WriteStep<Name, void> } & (RouteResponse<Name> extends void
    ? { read?: never }
    : { read: WriteStep<Name, RouteResponse<Name>> });

function createRouteSchema(name: RouteName, route: RouteDefinition): FastifySchema {
    return {
        operationId: name,
        summary: route.summary,
        security: route.isPublic ? [] : [{ sessionToken: [] }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: {
            ...(route.response && { 200: route.response }),
            '4xx': { content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } } },
        },
    };
}

/** Refuses a request without a token before its body is read. */
function requireBearerToken(request: FastifyRequest, _reply: FastifyReply, done: () => void): void {
    getBearerToken(request);
    done();
}

/** Adds a route of the route table, with validation. The handler opens its own transaction. */
export function addRoute<Name extends RouteName>(
    server: FastifyInstance,
    name: Name,
    handler: (request: RouteRequest<Name>, reply: FastifyReply) => Promise<RouteResponse<Name> | FastifyReply>
): void {
    const route = getRoute(name);

    server.route({
        method: route.method,
        url: route.path,
        schema: createRouteSchema(name, route),
        config: { isRateLimitExempt: route.isRateLimitExempt, isCodeLookup: route.isCodeLookup },
        onRequest: route.isPublic ? [] : [requireBearerToken],
        handler: (request, reply) => handler(request as RouteRequest<Name>, reply),
    });
}

/** Adds a route that reads as the calling member. */
export function addReadRoute<Name extends RouteName>(
    server: FastifyInstance,
    name: Name,
    read: (transaction: SessionTransaction, input: ParsedRouteInput<Name>) => Promise<RouteResponse<Name>>
): void {
    addRoute(server, name, (request) => runMemberRequest(request, (transaction) => read(transaction, request)));
}

/** Adds a route that writes as the calling member, at most once per Idempotency-Key. */
export function addWriteRoute<Name extends RouteName>(
    server: FastifyInstance,
    name: Name,
    { write, read }: WriteSteps<Name>
): void {
    addRoute(server, name, async (request, reply) => {
        const response = await runMemberRequest(request, async (transaction) => {
            await acquireWriteLock(transaction);

            const { operationId, isReplay } = await claimOperation(transaction, request);

            if (!isReplay) {
                await write(transaction, request, operationId);
            }

            return read?.(transaction, request, operationId);
        });

        return reply.status(read ? 200 : 204).send(response);
    });
}
