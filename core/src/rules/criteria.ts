import type { Criteria } from '../contract/profile.ts';
import type { RatingSummary } from '../contract/ratings.ts';
import { findMissingCategories, type FieldCategory } from './categories.ts';

/** A member with fewer ratings is unrated, and fails every minRating. */
export const MIN_RATING_COUNT = 3;

export interface CriteriaCandidate {
    /** Null when the candidate has not offered a card yet. */
    offeredCategories: readonly FieldCategory[] | null;
    ratingSummary: RatingSummary;
    /** Decided by the server, because the app never learns another member's exact age. */
    meetsMinAge: boolean;
}

export function meetsMinAge(age: number, minAge: number | null): boolean {
    return minAge === null || age >= minAge;
}

function meetsMinRating({ ratingCount, average }: RatingSummary, minRating: number | null): boolean {
    return minRating === null || (ratingCount >= MIN_RATING_COUNT && average !== null && average >= minRating);
}

export function findUnmetCriteria(criteria: Criteria, candidate: CriteriaCandidate): (keyof Criteria)[] {
    const { offeredCategories, ratingSummary } = candidate;
    const unmetCriteria: (keyof Criteria)[] = [];

    if (offeredCategories && findMissingCategories(criteria.requiredCategories, offeredCategories).length > 0) {
        unmetCriteria.push('requiredCategories');
    }

    if (!meetsMinRating(ratingSummary, criteria.minRating)) {
        unmetCriteria.push('minRating');
    }

    if (!candidate.meetsMinAge) {
        unmetCriteria.push('minAge');
    }

    return unmetCriteria;
}
