import { z } from 'zod';
import { STARS } from './limits.ts';

const starsSchema = z.int('stars_invalid').min(STARS.min).max(STARS.max);

/** One decimal place. Null when ratingCount is 0. */
const averageSchema = z.number().nullable();

export const ratingSchema = z.object({
    reliability: starsSchema,
    honesty: starsSchema,
    communication: starsSchema,
    respect: starsSchema,
});

export const ratingSummarySchema = z.object({
    ratingCount: z.int(),
    average: averageSchema,
    reliability: averageSchema,
    honesty: averageSchema,
    communication: averageSchema,
    respect: averageSchema,
});

export const RATING_PARAMETERS = ratingSchema.keyof().options;

export type Rating = z.infer<typeof ratingSchema>;
export type RatingParameter = keyof Rating;
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
