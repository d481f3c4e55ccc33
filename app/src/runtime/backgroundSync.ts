import type { Services } from '../services/services.ts';
import { getRuntime } from './runtime.ts';

/** Handles a background push. The system may suspend the process as soon as this resolves. */
export async function runBackgroundSync(services: Services): Promise<void> {
    const { sessionManager, refresh, reconcileContacts, retryRevocations } = getRuntime(services);

    await sessionManager.restoreSession();
    await refresh();
    // A 401 during the refresh has started a cleanup.
    await sessionManager.waitUntilIdle();
    await reconcileContacts();
    await retryRevocations();
}
