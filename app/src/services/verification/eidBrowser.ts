import type { VerificationResult } from './idVerifier.ts';
import type { ResultLink } from './resultLink.ts';

export type BrowserOutcome =
    { status: 'redirected'; resultLink: ResultLink } | Exclude<VerificationResult, { status: 'verified' }>;

export interface EidBrowser {
    open: (startUrl: string) => Promise<BrowserOutcome>;
    /** Closes the browser when the result link has arrived from outside it. */
    close: () => void;
}
