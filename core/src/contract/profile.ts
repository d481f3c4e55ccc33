import { z } from 'zod';
import { cardSchema } from './cards.ts';
import { fieldSchema } from './fields.ts';
import { AGE_CRITERION, STARS } from './limits.ts';
import { ageBandSchema, categoryListSchema, countrySchema, idSchema, timestampSchema } from './primitives.ts';
import { ratingSummarySchema } from './ratings.ts';
import type { RouteTable } from './routeDefinition.ts';

const memberSchema = z.object({
    id: idSchema,
    legalName: z.string(),
    /** Null when the eID does not say which part of legalName is the given name. */
    firstName: z.string().nullable(),
    birthDate: z.iso.date(),
    country: countrySchema,
    createdAt: timestampSchema,
});

/** Null turns a criterion off. */
export const criteriaSchema = z.object({
    requiredCategories: categoryListSchema,
    minRating: z.number('min_rating_invalid').min(STARS.min).max(STARS.max).multipleOf(0.1).nullable(),
    minAge: z.int('min_age_invalid').min(AGE_CRITERION.min).max(AGE_CRITERION.max).nullable(),
});

export const profileSchema = z.object({
    member: memberSchema,
    fields: z.array(fieldSchema),
    cards: z.array(cardSchema),
    criteria: criteriaSchema,
    ratingSummary: ratingSummarySchema,
});

/** What a member may see of another member before sending a request. */
export const memberPreviewSchema = z.object({
    firstName: z.string().nullable(),
    ageBand: ageBandSchema,
    ratingSummary: ratingSummarySchema,
    requiredCategories: categoryListSchema,
});

export const recipientPreviewSchema = memberPreviewSchema.extend({
    /** Whether the member meets the caller's minAge, which an age band cannot decide. */
    meetsMinAge: z.boolean(),
});

export type Member = z.infer<typeof memberSchema>;
export type Criteria = z.infer<typeof criteriaSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type MemberPreview = z.infer<typeof memberPreviewSchema>;
export type RecipientPreview = z.infer<typeof recipientPreviewSchema>;

export const profileRoutes = {
    getProfile: {
        method: 'GET',
        path: '/v1/me',
        summary: "Get the member's identity, fields, cards, criteria and rating summary",
        response: profileSchema,
    },
    putCriteria: {
        method: 'PUT',
        path: '/v1/criteria',
        summary: 'Replace the criteria that a counterpart must meet',
        body: criteriaSchema,
        response: criteriaSchema,
    },
} as const satisfies RouteTable;
