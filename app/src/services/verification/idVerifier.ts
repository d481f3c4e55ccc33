import type { EidCountry, VerificationError } from '@ambocard/core';
import type { ComponentType } from 'react';

/** The causes that the server reports, and `unreachable` when no answer came from it. */
export type VerificationFailure = VerificationError | 'unreachable';

export type VerificationResult =
    { isVerified: true; token: string; memberId: string } | { isVerified: false; failure: VerificationFailure };

export interface IdVerifier {
    /** Takes the person through the eID of `eidCountry`, and creates a session when it succeeds. */
    verifyIdentity: (eidCountry: EidCountry) => Promise<VerificationResult>;
    /**
     * Completes a verification that was started before the system killed the app.
     * Returns null when `url` is not the result of such a verification.
     */
    resumeVerification: (url: string) => Promise<VerificationResult | null>;
    /** Shows the eID's pages during `verifyIdentity`, and nothing otherwise. Mount it before that call. */
    VerificationModal: ComponentType;
}
