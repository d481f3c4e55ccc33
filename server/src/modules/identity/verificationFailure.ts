import type { VerificationError } from '@ambocard/core';

/** Ends a verification. The app gets only `reason`; `message` is for the log, and never holds a personal claim. */
export class VerificationFailure extends Error {
    readonly reason: VerificationError;

    constructor(reason: VerificationError, message: string) {
        super(message);
        this.reason = reason;
    }
}
