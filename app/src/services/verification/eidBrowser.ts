import type { EidCountry } from '@ambocard/core';
import type { VerificationResult } from './idVerifier.ts';
import type { ResultLink } from './resultLink.ts';

export interface BrowserRequest extends Pick<EidCountry, 'appSwitchPrefixes'> {
    startUrl: string;
}

export type BrowserOutcome =
    { status: 'redirected'; resultLink: ResultLink } | Exclude<VerificationResult, { status: 'verified' }>;

export interface EidBrowser {
    open: (request: BrowserRequest) => Promise<BrowserOutcome>;
    /** Closes the browser when the result link has arrived from outside it. */
    close: () => void;
}
