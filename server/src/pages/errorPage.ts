import type { ApiErrorCode } from '@ambocard/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../http/apiError.ts';
import { sendPage } from './sendPage.ts';

/** The error codes that have a text of their own. Any other error is shown as `internal_error`. */
const VISITOR_ERROR_CODES: ApiErrorCode[] = ['trust_summary_unavailable', 'code_expired', 'rate_limited'];

/** The page never quotes the request, so unknown, revoked and expired codes get identical bytes. */
export function sendErrorPage(error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const { code, problem } = error instanceof ApiError ? error : new ApiError('internal_error', error.name);

    if (problem.status >= 500) {
        request.log.error({ err: error }, 'Page request failed');
    }

    if (problem.retryAfterSeconds !== undefined) {
        reply.header('retry-after', problem.retryAfterSeconds);
    }

    return sendPage(reply.status(problem.status), 'error', {
        errorCode: VISITOR_ERROR_CODES.includes(code) ? code : 'internal_error',
        retryAfterMinutes: Math.ceil((problem.retryAfterSeconds ?? 0) / 60),
    });
}
