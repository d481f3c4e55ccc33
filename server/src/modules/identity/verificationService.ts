import { RESULT_LINK_URL, type ParsedRouteInput, type VerificationError } from '@ambocard/core';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import type { FastifyBaseLogger } from 'fastify';
import { calculatePKCECodeChallenge } from 'openid-client';
import type { Database } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';
import { generateFlowSecrets } from './authorizationCodeFlow.ts';
import { readIdentity } from './claims.ts';
import type { RelyingParty } from './relyingParty.ts';
import { createSession, type SessionCredentials } from './sessionService.ts';
import { saveVerifiedMember } from './signIn.ts';
import { VerificationFailure } from './verificationFailure.ts';
import { consumeAttempt, consumeExchangeCode, insertAttempt, insertExchangeCode } from './verificationQueries.ts';

const ATTEMPT_LIFETIME_MINUTES = 15;
const EXCHANGE_CODE_LIFETIME_SECONDS = 60;

/** Has the database rather than a transaction, because no transaction may stay open during a call to a provider. */
export interface VerificationContext {
    database: Database;
    log: FastifyBaseLogger;
    subjectHashKey: string;
    relyingParties: RelyingParty[];
}

type Outcome = { code: string } | { error: VerificationError };

function getRelyingParty({ relyingParties }: VerificationContext, country: string): RelyingParty {
    const relyingParty = relyingParties.find(({ provider }) => provider.country === country);

    if (!relyingParty) {
        throw new VerificationFailure('provider_unavailable', `No provider is configured for country=${country}`);
    }

    return relyingParty;
}

function buildResultLink(appState: string | undefined, outcome: Outcome): URL {
    const resultLink = new URL(RESULT_LINK_URL);
    resultLink.search = new URLSearchParams({ ...(appState && { state: appState }), ...outcome }).toString();

    return resultLink;
}

/** An unexpected error also ends at the app link, because an error response would leave the person in the browser. */
function reportFailure({ log }: VerificationContext, country: string | undefined, error: unknown): Outcome {
    if (!(error instanceof VerificationFailure)) {
        log.error({ err: error, country }, 'Verification failed');

        return { error: 'failed' };
    }

    log[error.reason === 'cancelled' ? 'info' : 'warn']({ country, reason: error.reason }, error.message);

    return { error: error.reason };
}

/** Returns the provider's authorization URL, or the app link with an error. */
export async function startVerification(
    context: VerificationContext,
    { country, state: appState, codeChallenge: appCodeChallenge }: ParsedRouteInput<'startVerification'>['query']
): Promise<URL> {
    try {
        const relyingParty = getRelyingParty(context, country);
        const secrets = await generateFlowSecrets(relyingParty.provider);
        const authorizationUrl = await relyingParty.buildAuthorizationUrl(secrets);
        const { state, ...storedSecrets } = secrets;
        const attempt = { ...storedSecrets, stateHash: hashToken(state), country, appState, appCodeChallenge };

        await context.database.runTransaction((transaction) =>
            insertAttempt(transaction, { ...attempt, expiresAt: addMinutes(transaction.now, ATTEMPT_LIFETIME_MINUTES) })
        );

        return authorizationUrl;
    } catch (error) {
        return buildResultLink(appState, reportFailure(context, country, error));
    }
}

async function issueExchangeCode(
    transaction: Transaction,
    memberId: string,
    appCodeChallenge: string
): Promise<string> {
    const code = generateToken();
    const expiresAt = addSeconds(transaction.now, EXCHANGE_CODE_LIFETIME_SECONDS);
    await insertExchangeCode(transaction, { codeHash: hashToken(code), memberId, appCodeChallenge, expiresAt });

    return code;
}

/** Handles the provider's callback, and returns the app link with an exchange code or an error. */
export async function completeVerification(context: VerificationContext, parameters: URLSearchParams): Promise<URL> {
    const { database, subjectHashKey } = context;
    const state = parameters.get('state') ?? '';
    const attempt = await database.runTransaction((transaction) => consumeAttempt(transaction, hashToken(state)));

    try {
        if (!attempt || attempt.isExpired) {
            throw new VerificationFailure('failed', 'The state parameter is unknown, used or expired');
        }

        const relyingParty = getRelyingParty(context, attempt.country);
        const claims = await relyingParty.fetchClaims({ ...attempt, state }, parameters);
        const identity = readIdentity(claims, relyingParty.provider);
        const code = await database.runTransaction(async (transaction) => {
            const memberId = await saveVerifiedMember(transaction, subjectHashKey, identity);

            return issueExchangeCode(transaction, memberId, attempt.appCodeChallenge);
        });

        return buildResultLink(attempt.appState, { code });
    } catch (error) {
        return buildResultLink(attempt?.appState, reportFailure(context, attempt?.country, error));
    }
}

export async function redeemExchangeCode(
    transaction: Transaction,
    { exchangeCode, codeVerifier, deviceName }: ParsedRouteInput<'createSession'>['body']
): Promise<SessionCredentials> {
    const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
    const verification = await consumeExchangeCode(transaction, hashToken(exchangeCode), codeChallenge);

    if (!verification) {
        throw new ApiError('verification_invalid', 'No live exchange code matches exchangeCode and codeVerifier');
    }

    return createSession(transaction, verification.memberId, deviceName);
}
