import { z } from 'zod';
import { CARD_DURATION_DAYS, LIMITS, MAX_LENGTHS } from './limits.ts';
import {
    createTextSchema,
    idListSchema,
    idParamsSchema,
    idSchema,
    purposeSchema,
    versionSchema,
} from './primitives.ts';
import type { RouteTable } from './routeDefinition.ts';

const presetKeySchema = z.enum(['business', 'social', 'dating']);

export const cardSchema = z.object({
    id: idSchema,
    name: z.string(),
    purpose: purposeSchema,
    /** Null means permanent. */
    durationDays: z.int().nullable(),
    fieldIds: z.array(idSchema),
    preset: z.boolean(),
    presetKey: presetKeySchema.nullable(),
    /** Counts saves of the card. Deleting one of its fields does not change it. */
    version: versionSchema,
});

export const cardInputSchema = z.object({
    name: createTextSchema({ maxLength: MAX_LENGTHS.cardName, tooLongCode: 'card_name_too_long' }).min(
        1,
        'card_name_empty'
    ),
    purpose: purposeSchema,
    durationDays: z.int('duration_invalid').min(CARD_DURATION_DAYS.min).max(CARD_DURATION_DAYS.max).nullable(),
    fieldIds: idListSchema.min(1, 'card_fields_empty').max(LIMITS.fieldsPerMember),
});

export type PresetKey = z.infer<typeof presetKeySchema>;
export type Card = z.infer<typeof cardSchema>;
export type CardInput = z.infer<typeof cardInputSchema>;

export const cardRoutes = {
    putCard: {
        method: 'PUT',
        path: '/v1/cards/:id',
        summary: 'Create a card, or edit it when baseVersion is given',
        params: idParamsSchema,
        body: cardInputSchema.extend({
            baseVersion: versionSchema.optional(),
            endRelationIds: idListSchema.default([]),
        }),
        response: cardSchema,
    },
    deleteCard: {
        method: 'DELETE',
        path: '/v1/cards/:id',
        summary: 'Delete a custom card that no pending or active relation uses',
        isRateLimitExempt: true,
        params: idParamsSchema,
    },
} as const satisfies RouteTable;
