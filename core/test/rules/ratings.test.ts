import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EMPTY_RATING_SUMMARY, getRatingAvailability, summarizeRatings } from '../../src/index.ts';
import { assertProperty } from '../assertProperty.ts';

function buildStarSums(starSum) {
    return { reliability: starSum, honesty: starSum, communication: starSum, respect: starSum };
}

describe('summarizeRatings', () => {
    test('has no averages without ratings', () => {
        expect(summarizeRatings(0, buildStarSums(0))).toEqual(EMPTY_RATING_SUMMARY);
    });

    test('averages the four parameters of one rating', () => {
        const stars = { reliability: 4, honesty: 5, communication: 3, respect: 4 };

        expect(summarizeRatings(1, stars)).toEqual({ ratingCount: 1, average: 4, ...stars });
    });

    test('rounds 4.35 up', () => {
        expect(summarizeRatings(20, buildStarSums(87)).average).toBe(4.4);
    });

    test('rounds the total, not the rounded parameters', () => {
        expect(summarizeRatings(4, { ...buildStarSums(17), respect: 15 }).average).toBe(4.1);
    });

    test('agrees with rounding half up in integer arithmetic', async () => {
        const starsArbitrary = fc.array(fc.bigInt({ min: 1n, max: 5n }), { minLength: 1, maxLength: 200, size: 'max' });

        await assertProperty(
            fc.property(starsArbitrary, (stars) => {
                const ratingCount = BigInt(stars.length);
                const starSum = stars.reduce((sum, starCount) => sum + starCount);
                const expectedTenths = (20n * starSum + ratingCount) / (2n * ratingCount);

                const { average } = summarizeRatings(stars.length, buildStarSums(Number(starSum)));

                expect(average).toBe(Number(expectedTenths) / 10);
            })
        );
    });
});

describe('getRatingAvailability', () => {
    const acceptedAt = '2026-03-01T10:00:00Z';
    const justBeforeOpening = '2026-03-02T09:59:59Z';
    const opensAt = '2026-03-02T10:00:00Z';

    test('waits during the first 24 hours of an active relation', () => {
        const availability = getRatingAvailability({ acceptedAt, endedAt: null }, new Date(justBeforeOpening));

        expect(availability).toEqual({ status: 'waiting', opensAt: new Date(opensAt) });
    });

    test.each([
        ['open', 'has been active for 24 hours', { acceptedAt, endedAt: null }],
        ['open', 'expired after exactly one day', { acceptedAt, endedAt: opensAt }],
        ['unavailable', 'ended within 24 hours', { acceptedAt, endedAt: justBeforeOpening }],
        ['unavailable', 'was never accepted', { acceptedAt: null, endedAt: opensAt }],
    ])('is %s for a relation that %s', (status, _description, relation) => {
        expect(getRatingAvailability(relation, new Date(opensAt))).toEqual({ status });
    });
});
