import { ApiError, NetworkError } from '../../src/api/errors.ts';
import { calculateRetryDelayMs } from '../../src/sync/backoff.ts';

test.each([
    [1, 500, 1_000],
    [2, 1_000, 2_000],
    [5, 8_000, 16_000],
    [5_000, 30_000, 60_000],
])('after %i failures, waits from %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
    const delayMs = calculateRetryDelayMs(failureCount, new NetworkError());

    expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

test('waits as long as Retry-After asks', () => {
    const error = new ApiError({ status: 429, code: 'rate_limited', title: '', retryAfterSeconds: 120 });

    expect(calculateRetryDelayMs(1, error)).toBe(120_000);
});
