import {
    API_ERRORS,
    INPUT_ERRORS,
    isInputErrorCode,
    LIMITS,
    type ApiErrorCode,
    type LimitName,
    type Problem,
} from '@ambocard/core';

type ProblemExtensions = Omit<Problem, 'status' | 'code' | 'title'>;

/** A refusal with a stable code. `message` is for the log, and only `problem` is sent to the client. */
export class ApiError extends Error {
    readonly code: ApiErrorCode;
    readonly problem: Problem;

    constructor(code: ApiErrorCode, message: string, extensions: ProblemExtensions = {}) {
        super(message);
        this.code = code;
        this.problem = { ...API_ERRORS[code], code, ...extensions };
    }
}

/** An issue's `message` is an InputErrorCode, or else a schema's own description of a malformed request. */
export function createInputError(schemaIssues: { path: string; message: string }[]): ApiError {
    const issues = schemaIssues.map(({ path, message }) =>
        isInputErrorCode(message)
            ? { path, code: message, message: INPUT_ERRORS[message] }
            : { path, code: 'malformed', message }
    );
    const detail = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');

    return new ApiError('invalid_input', `issueCodes=${issues.map((issue) => issue.code).join()}`, { detail, issues });
}

export function createRateLimitError(name: string, value: number, retryAfterMs: number): ApiError {
    const detail = `The limit ${name}=${value} has been reached`;
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));

    return new ApiError('rate_limited', detail, { detail, limit: { name, value }, retryAfterSeconds });
}

/** Throws unless one more item fits beside `currentCount`. */
export function assertBelowLimit(name: LimitName, currentCount: number): void {
    const value = LIMITS[name];

    if (currentCount >= value) {
        const detail = `The limit ${name}=${value} has been reached`;

        throw new ApiError('limit_exceeded', detail, { detail, limit: { name, value } });
    }
}
