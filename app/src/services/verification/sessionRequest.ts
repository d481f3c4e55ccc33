import type { RouteResponse } from '@ambocard/core';
import { ApiError } from '../../api/errors.ts';
import type { VerificationResult } from './idVerifier.ts';

/** Converts the outcome of a request for a session into the result of the verification. Never rejects. */
export async function settleSessionRequest(
    request: Promise<RouteResponse<'createSession'>>
): Promise<VerificationResult> {
    try {
        return { status: 'verified', credentials: await request };
    } catch (error) {
        if (error instanceof ApiError) {
            return { status: 'failed', failure: error.code === 'member_suspended' ? 'suspended' : 'failed' };
        }

        return { status: 'failed', failure: 'unreachable' };
    }
}
