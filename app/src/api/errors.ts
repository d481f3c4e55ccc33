import type { ApiErrorCode, Problem } from '@ambocard/core';

/** The API's own refusal of a request. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: string;
    readonly problem: Problem;

    constructor(problem: Problem) {
        super(`The API responded with status=${problem.status} and code=${problem.code}`);
        this.code = problem.code;
        this.problem = problem;
    }
}

/** No response of the API arrived, so it is unknown whether the request was applied. */
export class NetworkError extends Error {
    override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
    return error instanceof ApiError && error.code === code;
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
    if (error instanceof ApiError) {
        return error.problem.status === 429 || error.problem.status >= 500;
    }

    return error instanceof NetworkError;
}
