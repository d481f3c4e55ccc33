import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_ATTEMPT_COUNT = 2_000;

/** Repeats `assertion` until it passes. For tests that render nothing, and so cannot use Testing Library's waitFor. */
export async function waitUntil(assertion: () => unknown) {
    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        try {
            return await assertion();
        } catch {
            await sleep(POLL_INTERVAL_MS);
        }
    }

    return assertion();
}
