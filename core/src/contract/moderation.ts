import { z } from 'zod';
import { MAX_LENGTHS } from './limits.ts';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from './primitives.ts';
import { relationSchema } from './relations.ts';
import type { RouteTable } from './routeDefinition.ts';

const blockSchema = z.object({
    id: idSchema,
    createdAt: timestampSchema,
    counterpart: relationSchema.shape.counterpart.pick({ firstName: true, legalName: true, isDeleted: true }),
});

export const reportInputSchema = z.object({
    reason: createTextSchema({
        maxLength: MAX_LENGTHS.reportReason,
        tooLongCode: 'reason_too_long',
        isMultiline: true,
    }).min(1, 'reason_empty'),
});

export type Block = z.infer<typeof blockSchema>;

export const moderationRoutes = {
    blockCounterpart: {
        method: 'POST',
        path: '/v1/relations/:id/block',
        summary: "Block the counterpart, and end the pair's pending or active relation",
        isRateLimitExempt: true,
        params: idParamsSchema,
        response: relationSchema,
    },
    reportCounterpart: {
        method: 'POST',
        path: '/v1/relations/:id/report',
        summary: 'Report the counterpart to the operator',
        params: idParamsSchema,
        body: reportInputSchema,
    },
    listBlocks: {
        method: 'GET',
        path: '/v1/blocks',
        summary: 'List the members that the caller blocks',
        response: z.object({ blocks: z.array(blockSchema) }),
    },
    deleteBlock: {
        method: 'DELETE',
        path: '/v1/blocks/:id',
        summary: 'Remove a block',
        params: idParamsSchema,
    },
} as const satisfies RouteTable;
