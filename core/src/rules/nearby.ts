import type { Criteria } from '../contract/profile.ts';
import type { RatingSummary } from '../contract/ratings.ts';
import { getAgeBand, isAcrossAdultAge } from './age.ts';
import { isContactCategory, type FieldCategory } from './categories.ts';
import { findUnmetCriteria, meetsMinAge } from './criteria.ts';

export interface NearbyCandidate extends Criteria {
    age: number;
    ratingSummary: RatingSummary;
    /** The categories on any of the member's cards. */
    cardedCategories: FieldCategory[];
}

function meetsNearbyCriteria(viewer: NearbyCandidate, candidate: NearbyCandidate): boolean {
    // Only contact categories filter the list, so that it cannot be probed for who has children.
    const criteria = { ...viewer, requiredCategories: viewer.requiredCategories.filter(isContactCategory) };
    const unmetCriteria = findUnmetCriteria(criteria, {
        offeredCategories: candidate.cardedCategories,
        ratingSummary: candidate.ratingSummary,
        meetsMinAge: meetsMinAge(candidate.age, viewer.minAge),
    });

    return unmetCriteria.length === 0;
}

/** Returns whether two members within range appear in each other's list. The result is symmetric. */
export function areMutuallyVisible(first: NearbyCandidate, second: NearbyCandidate): boolean {
    return (
        !isAcrossAdultAge(getAgeBand(first.age), getAgeBand(second.age)) &&
        meetsNearbyCriteria(first, second) &&
        meetsNearbyCriteria(second, first)
    );
}
