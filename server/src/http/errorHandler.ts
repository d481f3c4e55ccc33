import { PROBLEM_CONTENT_TYPE } from '@ambocard/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, createInputError } from './apiError.ts';

const MAX_REPORTED_ISSUES = 10;

function convertToApiError(error: FastifyError | ApiError): ApiError {
    if (error instanceof ApiError) {
        return error;
    }

    if (error.validation) {
        const issues = error.validation.slice(0, MAX_REPORTED_ISSUES).map((issue) => ({
            path: issue.instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
            message: issue.message ?? issue.keyword,
        }));

        return createInputError(issues);
    }

    if (error.statusCode === 413) {
        return new ApiError('body_too_large', error.code);
    }

    if (error.statusCode !== undefined && error.statusCode < 500) {
        // The message of a parser error can quote the request, so only its code is kept.
        return new ApiError('invalid_input', error.code, {
            detail: 'The URL must be valid, and a body must be application/json',
        });
    }

    return new ApiError('internal_error', error.name);
}

export function sendProblem(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
    const { problem, message } = convertToApiError(error);

    if (problem.status >= 500) {
        request.log.error({ err: error }, 'Request failed');
    } else {
        request.log.info({ errorCode: problem.code }, message);
    }

    if (problem.retryAfterSeconds !== undefined) {
        reply.header('retry-after', problem.retryAfterSeconds);
    }

    reply.status(problem.status).type(PROBLEM_CONTENT_TYPE).send(problem);
}

export function rejectUnknownRoute(request: FastifyRequest): never {
    throw new ApiError('not_found', `No route matches the URL for method=${request.method}`);
}
