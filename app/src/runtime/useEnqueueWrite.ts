import { useCallback } from 'react';
import type { EnqueueWrite } from '../sync/outbox/outboxItem.ts';
import { useRuntime } from './useRuntime.ts';

/** Returns a function that queues a write. It resolves to false after showing why the write was not stored. */
export function useEnqueueWrite(): EnqueueWrite<boolean> {
    const { enqueueWrite, showError } = useRuntime();

    return useCallback<EnqueueWrite<boolean>>(
        async (routeName, input, recipient) => {
            try {
                await enqueueWrite(routeName, input, recipient);

                return true;
            } catch (error) {
                showError(error);

                return false;
            }
        },
        [enqueueWrite, showError]
    );
}
