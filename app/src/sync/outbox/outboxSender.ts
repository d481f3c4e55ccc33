import type { CallApi } from '../../api/apiClient.ts';
import { ApiError, isTransientError } from '../../api/errors.ts';
import { createLogger } from '../../runtime/logger.ts';
import { calculateRetryDelayMs, getRetryAfterMs } from '../backoff.ts';
import type { Cache } from '../cache.ts';
import { coalesceCalls } from '../concurrency.ts';
import { createDueTimeStore, findEarliestTime, type DueTimeStore } from '../dueTime.ts';
import { applyConfirmedWrite } from '../writes/confirmedWrites.ts';
import { findAppliedRecord } from './appliedRecord.ts';
import type { Outbox } from './outbox.ts';
import { getRecordId, type OutboxItem, type QueuedRouteName } from './outboxItem.ts';
import { isRevocation } from './revocations.ts';

/** Routes whose purpose is met when the server does not have the record, such as a request that never arrived. */
const REMOVAL_ROUTES: QueuedRouteName[] = [
    'deleteField',
    'deleteCard',
    'endRelation',
    'revokeInvite',
    'revokeTrustShare',
];

const log = createLogger('outbox');

export interface OutboxSender {
    /** Sends items one at a time until none is due. Never rejects. */
    sendDueItems: () => Promise<void>;
    /** Makes failed items due again, as far as Retry-After allows. */
    resetBackoff: () => void;
    retryTime: DueTimeStore;
}

interface SenderDependencies {
    callApi: CallApi;
    cache: Cache;
    outbox: Outbox;
    canSend: () => boolean;
    onItemsSettled: () => void;
}

/** Times are epoch milliseconds. */
interface Backoff {
    failureCount: number;
    dueTime: number;
    retryAfterTime: number;
}

function isFinalRejection(error: unknown): error is ApiError {
    return error instanceof ApiError && error.problem.status !== 401 && !isTransientError(error);
}

/** Revocations are independent of each other. All other items wait for them, so that no later edit leaks. */
function listSendableItems(items: OutboxItem[]): OutboxItem[] {
    const revocations = items.filter(isRevocation);

    return revocations.length > 0 ? revocations : items.slice(0, 1);
}

export function createOutboxSender(dependencies: SenderDependencies): OutboxSender {
    const { callApi, cache, outbox, canSend, onItemsSettled } = dependencies;
    const backoffs = new Map<string, Backoff>();
    const retryTime = createDueTimeStore();

    function getDueTime(item: OutboxItem): number {
        return backoffs.get(item.id)?.dueTime ?? 0;
    }

    function listCandidates(): OutboxItem[] {
        return canSend() ? listSendableItems(outbox.getState().items) : [];
    }

    function findDueItem(): OutboxItem | undefined {
        return listCandidates().find((item) => getDueTime(item) <= Date.now());
    }

    async function confirmItem(item: OutboxItem, result?: unknown): Promise<void> {
        // The cache comes first: a crash in between replays the item, which its idempotency key makes harmless.
        await cache.updateState(applyConfirmedWrite(cache.getState(), item, result));
        await outbox.completeItem(item);
    }

    /** Confirms a discarded edit of the record that the server applied after all. Returns whether there was one. */
    async function confirmDiscardedEdit(recordId: string): Promise<boolean> {
        for (const edit of outbox.listDiscardedEdits(recordId)) {
            const record = findAppliedRecord(await callApi('getProfile', {}), edit);

            if (record) {
                await confirmItem(edit, record);

                return true;
            }
        }

        return false;
    }

    async function handleRejection(item: OutboxItem, error: ApiError): Promise<void> {
        // The confirmation rebases `item`, which stays in the queue.
        if (error.code === 'version_conflict' && (await confirmDiscardedEdit(getRecordId(item)))) {
            return;
        }

        const isAlreadyRemoved = error.problem.status === 404 && REMOVAL_ROUTES.includes(item.routeName);
        await (isAlreadyRemoved ? confirmItem(item) : outbox.rejectItem(item, error.problem));
    }

    async function settleItem(item: OutboxItem): Promise<void> {
        try {
            await confirmItem(item, await callApi(item.routeName, item.input, item.id));
        } catch (error) {
            if (!isFinalRejection(error)) {
                throw error;
            }

            await handleRejection(item, error);
        }
    }

    function postponeItem(item: OutboxItem, error: unknown): void {
        const failureCount = (backoffs.get(item.id)?.failureCount ?? 0) + 1;

        log('routeName=%s failed with failureCount=%d: %s', item.routeName, failureCount, String(error));
        backoffs.set(item.id, {
            failureCount,
            dueTime: Date.now() + calculateRetryDelayMs(failureCount, error),
            retryAfterTime: Date.now() + getRetryAfterMs(error),
        });
    }

    async function sendDueItems(): Promise<void> {
        let hasSettledItems = false;

        for (let item = findDueItem(); item; item = findDueItem()) {
            try {
                await settleItem(item);
                backoffs.delete(item.id);
                hasSettledItems = true;
            } catch (error) {
                postponeItem(item, error);
            }
        }

        retryTime.setState(findEarliestTime(listCandidates().map(getDueTime)));

        if (hasSettledItems) {
            onItemsSettled();
        }
    }

    return {
        sendDueItems: coalesceCalls(sendDueItems),
        resetBackoff() {
            backoffs.forEach(({ retryAfterTime }, itemId) => {
                backoffs.set(itemId, { failureCount: 0, dueTime: retryAfterTime, retryAfterTime });
            });
        },
        retryTime,
    };
}
