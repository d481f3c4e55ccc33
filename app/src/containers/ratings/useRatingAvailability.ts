import { getRatingAvailability, type RatingAvailability, type Relation } from '@ambocard/core';
import { getServerDate } from '../../runtime/serverClock.ts';
import { useClockValue } from '../../runtime/useClockValue.ts';

function getCurrentAvailability(relation: Relation | undefined): RatingAvailability {
    return relation ? getRatingAvailability(relation, getServerDate()) : { status: 'unavailable' };
}

/** Renders again when rating opens. */
export function useRatingAvailability(relation: Relation | undefined): RatingAvailability {
    useClockValue(() => getCurrentAvailability(relation).status);

    return getCurrentAvailability(relation);
}
