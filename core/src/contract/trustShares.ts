import { z } from 'zod';
import { MAX_LENGTHS } from './limits.ts';
import {
    ageBandSchema,
    codeParamsSchema,
    countrySchema,
    createTextSchema,
    idParamsSchema,
    idSchema,
    timestampSchema,
} from './primitives.ts';
import { ratingSummarySchema } from './ratings.ts';
import type { RouteTable } from './routeDefinition.ts';

export const TRUST_SHARE_DURATIONS_HOURS = [24, 168] as const;

/** Returns the link that opens another member's Share trust summary with `recipientLabel` filled in. */
export function buildRatingRequestUrl(publicUrl: string, recipientLabel: string): string {
    const query = recipientLabel === '' ? '' : `?label=${encodeURIComponent(recipientLabel)}`;

    return `${publicUrl}/rating-request${query}`;
}

export const recipientLabelSchema = createTextSchema({
    maxLength: MAX_LENGTHS.recipientLabel,
    tooLongCode: 'recipient_label_too_long',
});

export const trustShareInputSchema = z.object({
    durationHours: z.literal(TRUST_SHARE_DURATIONS_HOURS),
    recipientLabel: recipientLabelSchema.nullish(),
});

export const trustShareSchema = z.object({
    id: idSchema,
    code: z.string(),
    url: z.string(),
    recipientLabel: z.string().nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
});

const trustSummarySchema = trustShareSchema.pick({ recipientLabel: true, createdAt: true, expiresAt: true }).extend({
    firstName: z.string().nullable(),
    country: countrySchema,
    ageBand: ageBandSchema,
    ratingSummary: ratingSummarySchema,
});

export type TrustShare = z.infer<typeof trustShareSchema>;
export type TrustSummary = z.infer<typeof trustSummarySchema>;

export const trustShareRoutes = {
    createTrustShare: {
        method: 'POST',
        path: '/v1/trust-shares',
        summary: "Create a code and link to the member's trust summary",
        body: trustShareInputSchema,
        response: trustShareSchema,
    },
    listTrustShares: {
        method: 'GET',
        path: '/v1/trust-shares',
        summary: "List the member's live trust shares, newest first",
        response: z.object({ trustShares: z.array(trustShareSchema) }),
    },
    revokeTrustShare: {
        method: 'DELETE',
        path: '/v1/trust-shares/:id',
        summary: 'Revoke a trust share',
        isRateLimitExempt: true,
        params: idParamsSchema,
    },
    getTrustSummary: {
        method: 'GET',
        path: '/v1/trust-summaries/:code',
        summary: 'Get the trust summary that a code names',
        isPublic: true,
        isCodeLookup: true,
        params: codeParamsSchema,
        response: trustSummarySchema,
    },
} as const satisfies RouteTable;
