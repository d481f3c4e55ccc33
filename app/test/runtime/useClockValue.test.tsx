import { act, renderHook } from '@testing-library/react-native';
import { formatTimeAgo } from '../../src/formatting/dates.ts';
import { useClockValue } from '../../src/runtime/useClockValue.ts';

jest.useFakeTimers();

test('advances a relative time while it is on screen', async () => {
    const updatedAt = new Date();
    const { result } = await renderHook(() => useClockValue(() => formatTimeAgo(updatedAt)));

    await act(async () => jest.advanceTimersByTime(2 * 60_000));

    expect(result.current).toBe('2 min ago');
});
