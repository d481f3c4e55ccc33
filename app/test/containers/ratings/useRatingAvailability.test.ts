import { act, renderHook } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { useRatingAvailability } from '../../../src/containers/ratings/useRatingAvailability.ts';
import { buildRelation, getTimeAfterDays } from '../../support/factories.ts';

jest.useFakeTimers();

test.each([
    [11, 'waiting'],
    [12, 'open'],
])('a relation that was 12 hours old on mount is, %i hours later, %s', async (hourCount, expected) => {
    const relation = buildRelation({ acceptedAt: getTimeAfterDays(-0.5) });
    const { result } = await renderHook(() => useRatingAvailability(relation));

    await act(() => jest.advanceTimersByTime(hoursToMilliseconds(hourCount)));

    expect(result.current.status).toBe(expected);
});
