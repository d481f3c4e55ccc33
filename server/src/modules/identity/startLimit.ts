import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from '../../http/apiError.ts';
import { getClientNetwork } from '../../http/clientAddress.ts';

/** High enough for a conference hall behind one IP address. */
export const VERIFICATION_STARTS_PER_MINUTE = 120;

/** A start needs no session, yet stores a row and can call a provider. The count is per network and process. */
export function createStartLimiter(): (request: FastifyRequest) => Promise<void> {
    const limiter = new RateLimiterMemory({ points: VERIFICATION_STARTS_PER_MINUTE, duration: 60 });

    return async (request) => {
        await limiter.consume(getClientNetwork(request)).catch(({ msBeforeNext }: RateLimiterRes) => {
            throw createRateLimitError('verificationStartsPerMinute', VERIFICATION_STARTS_PER_MINUTE, msBeforeNext);
        });
    };
}
