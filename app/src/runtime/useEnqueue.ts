import { useCallback } from 'react';
import type { Enqueue } from '../sync/outbox/outboxItem.ts';
import { useRuntime } from './useRuntime.ts';

/** Returns a function that queues a write. It resolves to false after showing why the write was not stored. */
export function useEnqueue(): Enqueue<boolean> {
    const { enqueue, showError } = useRuntime();

    return useCallback<Enqueue<boolean>>(
        async (routeName, input, recipient) => {
            try {
                await enqueue(routeName, input, recipient);

                return true;
            } catch (error) {
                showError(error);

                return false;
            }
        },
        [enqueue, showError]
    );
}
