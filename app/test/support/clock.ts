import { addTeardown } from './teardown.ts';

/** Sets `Date` to `time`, in epoch milliseconds, until the test ends. Timers stay real, because HTTP needs them. */
export function setClockTime(time: number) {
    jest.useFakeTimers({
        now: time,
        doNotFake: [
            'cancelAnimationFrame',
            'clearImmediate',
            'clearInterval',
            'clearTimeout',
            'hrtime',
            'nextTick',
            'performance',
            'queueMicrotask',
            'requestAnimationFrame',
            'setImmediate',
            'setInterval',
            'setTimeout',
        ],
    });
    addTeardown(() => jest.useRealTimers());
}
