import { addHours } from 'date-fns/addHours';
import { RATING_PARAMETERS, type RatingParameter, type RatingSummary } from '../contract/ratings.ts';
import type { Relation } from '../contract/relations.ts';

export const RATING_DELAY_HOURS = 24;

export const EMPTY_RATING_SUMMARY: RatingSummary = {
    ratingCount: 0,
    average: null,
    reliability: null,
    honesty: null,
    communication: null,
    respect: null,
};

export type RatingAvailability = { status: 'open' } | { status: 'waiting'; opensAt: Date } | { status: 'unavailable' };

/** Returns the mean with one decimal place, rounded half up. */
function calculateAverage(starSum: number, valueCount: number): number {
    // Scaling before the division keeps a half exact: 87 / 20 is stored just below 4.35, but 870 / 20 is 43.5.
    return Math.round((starSum * 10) / valueCount) / 10;
}

export function summarizeRatings(ratingCount: number, starSums: Record<RatingParameter, number>): RatingSummary {
    if (ratingCount === 0) {
        return EMPTY_RATING_SUMMARY;
    }

    const totalStars = RATING_PARAMETERS.reduce((sum, parameter) => sum + starSums[parameter], 0);

    return {
        ratingCount,
        average: calculateAverage(totalStars, ratingCount * RATING_PARAMETERS.length),
        reliability: calculateAverage(starSums.reliability, ratingCount),
        honesty: calculateAverage(starSums.honesty, ratingCount),
        communication: calculateAverage(starSums.communication, ratingCount),
        respect: calculateAverage(starSums.respect, ratingCount),
    };
}

/** A relation can be rated once it has lasted 24 hours. `endedAt` is the expiry time of an expired relation. */
export function getRatingAvailability(
    { acceptedAt, endedAt }: Pick<Relation, 'acceptedAt' | 'endedAt'>,
    now: Date
): RatingAvailability {
    if (acceptedAt === null) {
        return { status: 'unavailable' };
    }

    const opensAt = addHours(acceptedAt, RATING_DELAY_HOURS);

    if (endedAt !== null) {
        return { status: new Date(endedAt) >= opensAt ? 'open' : 'unavailable' };
    }

    return now >= opensAt ? { status: 'open' } : { status: 'waiting', opensAt };
}
