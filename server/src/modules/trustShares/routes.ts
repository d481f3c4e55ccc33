import { getRoute } from '@ambocard/core';
import type { FastifyInstance } from 'fastify';
import { runMemberRequest, runPublicRequest } from '../../http/requestTransaction.ts';
import { addReadRoute, addRoute, addWriteRoute } from '../../http/routing.ts';
import { createTrustShare, getTrustShare, getTrustSummary, listTrustShares, revokeTrustShare } from './service.ts';

/** Any site may read a summary, and no cache may keep one past its revocation. */
const SUMMARY_HEADERS = {
    'access-control-allow-origin': '*',
    'access-control-allow-headers': '*',
    'access-control-expose-headers': 'retry-after',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
};

function addTrustSummaryRoute(scope: FastifyInstance): void {
    scope.addHook('onRequest', (_request, reply, done) => {
        reply.headers(SUMMARY_HEADERS);
        done();
    });

    scope.options(getRoute('getTrustSummary').path, { schema: { hide: true } }, (_request, reply) =>
        reply.status(204).send()
    );

    addRoute(scope, 'getTrustSummary', (request) => {
        // A member has a lookup limit of their own, because a mobile carrier puts many phones behind one IP address.
        const runRequest = request.headers.authorization ? runMemberRequest : runPublicRequest;

        return runRequest(request, (transaction) => getTrustSummary(transaction, request.params.code));
    });
}

export function addTrustShareRoutes(server: FastifyInstance, publicUrl: string): void {
    addWriteRoute(server, 'createTrustShare', {
        write: (transaction, { body }, trustShareId) => createTrustShare(transaction, trustShareId, body),
        read: (transaction, _input, trustShareId) => getTrustShare(transaction, trustShareId, publicUrl),
    });

    addReadRoute(server, 'listTrustShares', async (transaction) => ({
        trustShares: await listTrustShares(transaction, publicUrl),
    }));

    addWriteRoute(server, 'revokeTrustShare', {
        write: (transaction, { params }) => revokeTrustShare(transaction, params.id),
    });

    // A scope of its own keeps SUMMARY_HEADERS off the other routes.
    server.register(addTrustSummaryRoute);
}
