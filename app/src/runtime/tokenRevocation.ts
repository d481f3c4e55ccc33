import { z } from 'zod';
import { createApiClient } from '../api/apiClient.ts';
import { isTransientError } from '../api/errors.ts';
import type { Services } from '../services/services.ts';
import { createTaskQueue } from '../sync/concurrency.ts';
import { createLogger, getErrorName } from './logger.ts';

const log = createLogger('revocation');

const PENDING_TOKENS_KEY = 'session.tokensToRevoke';

const tokenListSchema = z.array(z.string());

/** Ends signed-out sessions on the server, which otherwise lists them and sends them pushes. No method rejects. */
export interface TokenRevocation {
    /** Keeps `token` in secure storage until the server has answered. */
    revokeToken: (token: string) => Promise<void>;
    retryRevocations: () => Promise<void>;
}

function logFailure(error: unknown): void {
    log('A token was not revoked: %s', getErrorName(error));
}

/** A refusal means that the session has ended already. */
function rethrowTransientError(error: unknown): void {
    if (isTransientError(error)) {
        throw error;
    }
}

export function createTokenRevocation(services: Services): TokenRevocation {
    const { secureStorage } = services;
    const runInOrder = createTaskQueue();

    async function readPendingTokens(): Promise<string[]> {
        return tokenListSchema.parse(JSON.parse((await secureStorage.getItem(PENDING_TOKENS_KEY)) ?? '[]'));
    }

    async function revokePendingTokens(): Promise<void> {
        for (const token of await readPendingTokens()) {
            await createApiClient(services, { token })
                .callApi('deleteSession', { params: { id: 'current' } })
                .catch(rethrowTransientError);
        }

        await secureStorage.removeItem(PENDING_TOKENS_KEY);
    }

    async function revokeToken(token: string): Promise<void> {
        await secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify([...(await readPendingTokens()), token]));
        await revokePendingTokens();
    }

    return {
        revokeToken: (token) => runInOrder(() => revokeToken(token)).catch(logFailure),
        retryRevocations: () => runInOrder(revokePendingTokens).catch(logFailure),
    };
}
