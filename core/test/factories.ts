import { EMPTY_RATING_SUMMARY, type Criteria, type RatingSummary } from '../src/index.ts';

export function buildId(index: number): string {
    return `abcdef00-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildIds(count: number): string[] {
    return Array.from({ length: count }, (_element, index) => buildId(index));
}

export function buildCriteria(overrides: Partial<Criteria> = {}): Criteria {
    return { requiredCategories: [], minRating: null, minAge: null, ...overrides };
}

export function buildRatingSummary(overrides: Partial<RatingSummary> = {}): RatingSummary {
    return { ...EMPTY_RATING_SUMMARY, ...overrides };
}
