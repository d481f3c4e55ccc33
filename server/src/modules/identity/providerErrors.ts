import { AuthorizationResponseError, ClientError, ResponseBodyError } from 'openid-client';
import type { EidProvider } from './providerSchema.ts';
import { VerificationFailure } from './verificationFailure.ts';

/** The error codes with which an authorization endpoint reports its own failure (RFC 6749, section 4.1.2.1). */
const OUTAGE_ERRORS = ['server_error', 'temporarily_unavailable'];

function isOutage(error: Error): boolean {
    if (error instanceof AuthorizationResponseError) {
        return OUTAGE_ERRORS.includes(error.error);
    }

    if (error instanceof ClientError) {
        // The cause is the response when it is not an OAuth response at all, such as a maintenance page.
        return error.code === 'OAUTH_TIMEOUT' || error.cause instanceof Response;
    }

    // fetch reports a network error as a TypeError with a cause.
    return error instanceof TypeError && error.cause instanceof Error;
}

/** The messages of openid-client name a claim but not its value. A provider's error_description could quote one. */
function describeError(error: Error): string {
    if (error instanceof AuthorizationResponseError || error instanceof ResponseBodyError) {
        return `The provider responded with error=${error.error}`;
    }

    return error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message;
}

export function convertProviderError(error: Error, { cancelErrors }: EidProvider): VerificationFailure {
    if (error instanceof AuthorizationResponseError && cancelErrors.includes(error.error)) {
        return new VerificationFailure('cancelled', describeError(error));
    }

    return new VerificationFailure(isOutage(error) ? 'provider_unavailable' : 'failed', describeError(error));
}
