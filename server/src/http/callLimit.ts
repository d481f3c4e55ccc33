import { LIMITS } from '@ambocard/core';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './apiError.ts';

export interface CallLimiter {
    countCall(memberId: string): Promise<void>;
    /**
     * Counts a call whose member is known only once it has run. After one refusal, the session's calls are refused
     * without running until the member's limit resets.
     */
    runCountedCall<Result extends { memberId: string }>(
        sessionKey: string,
        call: () => Promise<Result>
    ): Promise<Result>;
}

/** Counts in memory, per process: a shared counter would add a database write to every read. */
export function createCallLimiter(callsPerMinute: number = LIMITS.callsPerMinute): CallLimiter {
    const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });

    function refuseCall({ msBeforeNext }: RateLimiterRes): never {
        throw createRateLimitError('callsPerMinute', callsPerMinute, msBeforeNext);
    }

    return {
        async countCall(memberId) {
            await limiter.consume(memberId).catch(refuseCall);
        },
        async runCountedCall(sessionKey, call) {
            const block = await limiter.get(sessionKey);

            if (block) {
                refuseCall(block);
            }

            const result = await call();

            await limiter.consume(result.memberId).catch(async (refusal: RateLimiterRes) => {
                // A duration of 0 would block for ever.
                await limiter.block(sessionKey, Math.max(1, refusal.msBeforeNext) / 1000);
                refuseCall(refusal);
            });

            return result;
        },
    };
}
