import { LIMITS } from '@ambocard/core';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './apiError.ts';

export interface CallLimiter {
    countCall(memberId: string): Promise<void>;
}

/** Counts in memory, per process: a shared counter would add a database write to every read. */
export function createCallLimiter(callsPerMinute: number = LIMITS.callsPerMinute): CallLimiter {
    const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });

    return {
        async countCall(memberId) {
            await limiter.consume(memberId).catch((refusal: RateLimiterRes) => {
                throw createRateLimitError('callsPerMinute', callsPerMinute, refusal.msBeforeNext);
            });
        },
    };
}
