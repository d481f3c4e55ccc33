import { act, renderHook } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { useRatingAvailability } from '../../../src/containers/ratings/useRatingAvailability.ts';
import { buildRelation, getTimeAfterDays } from '../../support/factories.ts';

jest.useFakeTimers();

test.each([
    ['waiting', 59],
    ['open', 60],
])('a rating that opens in one minute is %s after %i seconds', async (expected, secondCount) => {
    const relation = buildRelation({ acceptedAt: addMinutes(getTimeAfterDays(-1), 1).toISOString() });
    const { result } = await renderHook(() => useRatingAvailability(relation));

    await act(() => jest.advanceTimersByTime(secondCount * 1000));

    expect(result.current.status).toBe(expected);
});
