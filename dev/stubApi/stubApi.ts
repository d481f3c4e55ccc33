import type { ServerResponse } from 'node:http';
import { getRoute, REFRESH_EVENT_NAME, type RefreshScope, type RouteName, type RouteResponse } from '@ambocard/core';
import { sendJsonWithEtag } from '@ambocard/server/http/etag.ts';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { registerFaultInjection, ROUTE_NAMES, sendApiError, type FaultInjection } from '../server/faultInjection.ts';
import { createAccountHandlers, createCredentials } from './accountHandlers.ts';
import { createRelationHandlers } from './relationHandlers.ts';
import { buildProfile } from './sampleProfile.ts';
import { StubApiError, type StubAccount, type StubHandler, type StubHandlers } from './stubAccount.ts';

type RequestInput = Pick<FastifyRequest, 'params' | 'query' | 'body'>;

interface RecordedRequest extends RequestInput {
    routeName: RouteName;
    token: string | undefined;
    idempotencyKey: string | undefined;
}

export interface StubApi extends FaultInjection {
    url: string;
    /** What the default responses read and store. A test can change it at any time. */
    account: StubAccount;
    setResponse: <Name extends RouteName>(routeName: Name, response: RouteResponse<Name> | StubHandler<Name>) => void;
    /** Returns the valid requests of a route, or of all routes, in order. It includes those that met a fault. */
    getRequests: (routeName?: RouteName) => RecordedRequest[];
    /** Puts the Date header `offsetMs` ahead of the phone's clock. */
    setClockOffset: (offsetMs: number) => void;
    sendRefreshEvent: (scope?: RefreshScope) => void;
    closeEventStreams: () => void;
    close: () => Promise<void>;
}

function parseRequest(routeName: RouteName, request: FastifyRequest): RecordedRequest {
    const { params, query, body, isPublic } = getRoute(routeName);
    const token = request.headers.authorization?.replace('Bearer ', '');

    if (token === undefined && !isPublic) {
        throw new StubApiError('unauthenticated');
    }

    return {
        routeName,
        token,
        idempotencyKey: request.headers['idempotency-key']?.toString(),
        params: params?.parse(request.params),
        query: query?.parse(request.query),
        body: body?.parse(request.body),
    };
}

function sendError(error: Error, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const defaultCode = error instanceof ZodError ? 'invalid_input' : 'internal_error';

    return sendApiError(reply, error instanceof StubApiError ? error.code : defaultCode, error.message);
}

/** Starts an in-memory API on loopback, with the routes and schemas of the real one and none of its rules. */
export async function startStubApi(initialAccount: Partial<StubAccount> = {}): Promise<StubApi> {
    const { profile = buildProfile(), relations = [], invites = [], trustShares = [] } = initialAccount;
    const account = { profile, relations, invites, trustShares };
    const handlers: StubHandlers = { ...createAccountHandlers(account), ...createRelationHandlers(account) };
    const requests: RecordedRequest[] = [];
    const eventStreams = new Set<ServerResponse>();
    const server = Fastify({ forceCloseConnections: true });
    const faultInjection = registerFaultInjection(server);
    let clockOffsetMs = 0;

    function openEventStream(reply: FastifyReply): FastifyReply {
        reply.raw.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
        reply.raw.on('close', () => eventStreams.delete(reply.raw));
        eventStreams.add(reply.raw);

        return reply.hijack();
    }

    async function sendResult(name: RouteName, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
        const handler = handlers[name] as ((input: RequestInput) => unknown) | undefined;
        const result = await handler?.(parseRequest(name, request));
        const { response } = getRoute(name);
        // Node's own Date header ignores a test's fake clock.
        reply.header('date', new Date(Date.now() + clockOffsetMs).toUTCString());

        return response ? sendJsonWithEtag(reply, JSON.stringify(response.parse(result))) : reply.status(204).send();
    }

    for (const name of ROUTE_NAMES) {
        server.route({
            method: getRoute(name).method,
            url: getRoute(name).path,
            preValidation(request, _reply, done) {
                requests.push(parseRequest(name, request));
                done();
            },
            handler: (request, reply) =>
                name === 'streamEvents' ? openEventStream(reply) : sendResult(name, request, reply),
        });
    }

    server.post('/dev/sessions', () => createCredentials(account));
    server.setErrorHandler(sendError);

    return {
        ...faultInjection,
        url: await server.listen({ host: '127.0.0.1', port: 0 }),
        account,
        setResponse(routeName, response) {
            Object.assign(handlers, { [routeName]: typeof response === 'function' ? response : () => response });
        },
        getRequests: (routeName) => requests.filter((request) => !routeName || request.routeName === routeName),
        setClockOffset(offsetMs) {
            clockOffsetMs = offsetMs;
        },
        sendRefreshEvent(scope = 'all') {
            const event = `event: ${REFRESH_EVENT_NAME}\ndata: ${JSON.stringify({ scope })}\n\n`;

            eventStreams.forEach((stream) => stream.write(event));
        },
        closeEventStreams: () => eventStreams.forEach((stream) => stream.destroy()),
        close: () => server.close(),
    };
}
