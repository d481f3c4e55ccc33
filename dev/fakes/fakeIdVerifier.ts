import { readResult } from '@ambocard/app/api/responses.ts';
import type { Services } from '@ambocard/app/services/services.ts';
import type {
    IdVerifier,
    VerificationFailure,
    VerificationResult,
} from '@ambocard/app/services/verification/idVerifier.ts';
import { settleSessionRequest } from '@ambocard/app/services/verification/sessionRequest.ts';
import type { RouteResponse } from '@ambocard/core';
import { TEST_LOGINS, type TestIdentity } from '../server/testLogins.ts';
import { createLoginPicker } from './loginPicker.tsx';

type Dependencies = Pick<Services, 'config' | 'fetch'>;

export interface FakeIdVerifier extends IdVerifier {
    setIdentity: (identity: TestIdentity) => void;
    /** Every verification fails with `failure` until it is null again. */
    setFailure: (failure: VerificationFailure | null) => void;
}

export async function createDevSession(
    { config, fetch }: Dependencies,
    identity: TestIdentity
): Promise<RouteResponse<'createSession'>> {
    const response = await fetch(`${config.apiUrl}/dev/sessions`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ ...identity, deviceName: 'Test phone' }),
    });

    return readResult('createSession', response);
}

/** With `showsLoginPicker`, the person chooses a test login at each verification instead of the fixed identity. */
export function createFakeIdVerifier(
    dependencies: Dependencies,
    { showsLoginPicker = false }: { showsLoginPicker?: boolean } = {}
): FakeIdVerifier {
    const { pickIdentity, LoginSheet } = createLoginPicker();
    let fixedIdentity: TestIdentity = TEST_LOGINS.maja.identity;
    let failure: VerificationFailure | null = null;

    async function verifyIdentity(): Promise<VerificationResult> {
        if (failure !== null) {
            return { status: 'failed', failure };
        }

        const identity = showsLoginPicker ? await pickIdentity() : fixedIdentity;

        if (identity === null) {
            return { status: 'failed', failure: 'cancelled' };
        }

        return settleSessionRequest(createDevSession(dependencies, identity));
    }

    return {
        verifyIdentity,
        resumeVerification: () => Promise.resolve(null),
        VerificationModal: LoginSheet,
        setIdentity(value) {
            fixedIdentity = value;
        },
        setFailure(value) {
            failure = value;
        },
    };
}
