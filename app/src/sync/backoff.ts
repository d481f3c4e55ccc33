import { ApiError } from '../api/errors.ts';

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns the Retry-After of `error` in milliseconds, or 0 when it has none. */
export function getRetryAfterMs(error: unknown): number {
    return error instanceof ApiError ? (error.problem.retryAfterSeconds ?? 0) * 1_000 : 0;
}

/** Returns an exponential delay that honours Retry-After. Jitter spreads out the phones that one outage affects. */
export function calculateRetryDelayMs(failureCount: number, error: unknown): number {
    const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);

    return Math.max((maxDelayMs * (1 + Math.random())) / 2, getRetryAfterMs(error));
}
