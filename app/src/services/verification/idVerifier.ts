import type { EidCountry, RouteResponse, VerificationError } from '@ambocard/core';
import type { ComponentType } from 'react';

/** The causes that the server reports, and `unreachable` when no response came from it. */
export type VerificationFailure = VerificationError | 'unreachable';

/** `pending` means that the app is in front again while the verification is still open in the browser. */
export type VerificationResult =
    | { status: 'verified'; credentials: RouteResponse<'createSession'> }
    | { status: 'failed'; failure: VerificationFailure }
    | { status: 'pending' };

export interface IdVerifier {
    /** Takes the person through the eID of `eidCountry`, and creates a session when it succeeds. */
    verifyIdentity: (eidCountry: EidCountry) => Promise<VerificationResult>;
    /**
     * Completes a verification whose result link arrives after `verifyIdentity` has returned, or after the system has
     * killed the app. Returns null for any other URL, and for a result that is already being handled.
     */
    resumeVerification: (url: string) => Promise<VerificationResult | null>;
    /** Shows the eID's pages during `verifyIdentity`, and nothing otherwise. Mount it before that call. */
    VerificationModal: ComponentType;
}
