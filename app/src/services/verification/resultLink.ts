import { RESULT_LINK_URL, VERIFICATION_ERRORS, type VerificationError } from '@ambocard/core';

export type ResultLink = { state: string | null } & ({ exchangeCode: string } | { error: VerificationError });

/** Returns null for any other URL, and for the link without parameters, with which an eID app resumes this app. */
export function parseResultLink(url: string): ResultLink | null {
    if (!url.startsWith(`${RESULT_LINK_URL}?`)) {
        return null;
    }

    const { searchParams } = new URL(url);
    const state = searchParams.get('state');
    const exchangeCode = searchParams.get('code');
    const error = VERIFICATION_ERRORS.find((knownError) => knownError === searchParams.get('error')) ?? 'failed';

    return exchangeCode === null ? { state, error } : { state, exchangeCode };
}
