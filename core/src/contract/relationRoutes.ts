import { z } from 'zod';
import { LIMITS, MAX_LENGTHS } from './limits.ts';
import {
    categoryListSchema,
    createTextSchema,
    idListSchema,
    idParamsSchema,
    idSchema,
    versionSchema,
} from './primitives.ts';
import { recipientPreviewSchema } from './profile.ts';
import { ratingSchema } from './ratings.ts';
import { relationSchema } from './relations.ts';
import type { RouteTable } from './routeDefinition.ts';

/** The caller's card as they saw it, so that a queued write never shares more than was previewed. */
const cardSelectionSchema = z.object({ cardId: idSchema, expectedFieldIds: idListSchema });

const requestTargetSchema = z.union([
    z.strictObject({ inviteCode: z.string() }),
    z.strictObject({ nearbyHandle: idSchema }),
    z.strictObject({ relationId: idSchema }),
]);

const answerSchema = cardSelectionSchema.extend({
    termsVersion: versionSchema,
    overrideCriteria: z.boolean().default(false),
});

export const relationNoteSchema = createTextSchema({
    maxLength: MAX_LENGTHS.note,
    tooLongCode: 'note_too_long',
    isMultiline: true,
});

export type CardSelection = z.infer<typeof cardSelectionSchema>;
export type RequestTarget = z.infer<typeof requestTargetSchema>;

export const relationRoutes = {
    createRelation: {
        method: 'POST',
        path: '/v1/relations',
        summary: 'Send a request',
        isCodeLookup: true,
        body: cardSelectionSchema.extend({
            id: idSchema,
            target: requestTargetSchema,
            requestedCategories: categoryListSchema.default([]),
            overrideCriteria: z.boolean().default(false),
        }),
        response: relationSchema,
    },
    getRelation: {
        method: 'GET',
        path: '/v1/relations/:id',
        summary: 'Get a relation',
        params: idParamsSchema,
        response: relationSchema,
    },
    getRelationVersions: {
        method: 'GET',
        path: '/v1/relations/versions',
        summary: 'Get the version of every relation, or 304 when If-None-Match equals the ETag',
        response: z.object({ versions: z.record(z.string(), z.string()) }),
    },
    getRelationBatch: {
        method: 'POST',
        path: '/v1/relations/batch',
        summary: 'Get several relations; an unknown ID is omitted from the result',
        body: z.object({ relationIds: idListSchema.max(LIMITS.relationsPerBatch) }),
        response: z.object({ relations: z.array(relationSchema) }),
    },
    previewCounterpart: {
        method: 'GET',
        path: '/v1/relations/:id/preview',
        summary: 'Preview the counterpart of an expired relation as the recipient of a new request',
        params: idParamsSchema,
        response: recipientPreviewSchema,
    },
    acceptRelation: {
        method: 'POST',
        path: '/v1/relations/:id/accept',
        summary: 'Accept a request, or accept a counter-offer with the card already offered',
        params: idParamsSchema,
        body: answerSchema,
        response: relationSchema,
    },
    sendCounterOffer: {
        method: 'POST',
        path: '/v1/relations/:id/counter-offer',
        summary: 'Answer a request with a card that the requester must accept',
        params: idParamsSchema,
        body: answerSchema,
        response: relationSchema,
    },
    declineRelation: {
        method: 'POST',
        path: '/v1/relations/:id/decline',
        summary: 'Decline a request or counter-offer',
        isRateLimitExempt: true,
        params: idParamsSchema,
        response: relationSchema,
    },
    endRelation: {
        method: 'POST',
        path: '/v1/relations/:id/end',
        summary: 'Stop sharing, or withdraw a request or counter-offer',
        isRateLimitExempt: true,
        params: idParamsSchema,
        response: relationSchema,
    },
    changeRelationCard: {
        method: 'PUT',
        path: '/v1/relations/:id/card',
        summary: "Replace the caller's card, and reset the caller's expiry to the duration of that card",
        params: idParamsSchema,
        body: cardSelectionSchema.extend({ endRelationIds: idListSchema.default([]) }),
        response: relationSchema,
    },
    updateRelationSettings: {
        method: 'PATCH',
        path: '/v1/relations/:id/settings',
        summary: "Update the caller's private settings for a relation",
        params: idParamsSchema,
        body: z.object({ note: relationNoteSchema.optional(), contactSyncEnabled: z.boolean().optional() }),
        response: relationSchema,
    },
    putRating: {
        method: 'PUT',
        path: '/v1/relations/:id/rating',
        summary: "Create or edit the caller's rating of the counterpart",
        params: idParamsSchema,
        body: ratingSchema,
        response: relationSchema,
    },
} as const satisfies RouteTable;
