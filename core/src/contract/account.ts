import { z } from 'zod';
import { sessionSchema } from './identity.ts';
import { inviteSchema } from './invites.ts';
import { idSchema, timestampSchema } from './primitives.ts';
import { profileSchema } from './profile.ts';
import { relationSchema } from './relations.ts';
import type { RouteTable } from './routeDefinition.ts';
import { trustShareSchema } from './trustShares.ts';

/** The member's own side of a relation. A file outlives the sharing, so it holds nothing of the counterpart. */
export const exportedRelationSchema = relationSchema.pick({
    id: true,
    status: true,
    direction: true,
    purpose: true,
    ownCardId: true,
    createdAt: true,
    acceptedAt: true,
    expiresAt: true,
    endedAt: true,
    note: true,
    contactSyncEnabled: true,
    ownRating: true,
});

/** Invites and trust shares come without their codes, which anyone who holds the file could use. */
const accountExportSchema = profileSchema.extend({
    exportedAt: timestampSchema,
    relations: z.array(exportedRelationSchema),
    sessions: z.array(sessionSchema),
    invites: z.array(inviteSchema.pick({ kind: true, createdAt: true, expiresAt: true })),
    trustShares: z.array(trustShareSchema.pick({ recipientLabel: true, createdAt: true, expiresAt: true })),
    blocks: z.array(z.object({ relationId: idSchema, createdAt: timestampSchema })),
    reports: z.array(z.object({ reason: z.string(), createdAt: timestampSchema })),
});

export type AccountExport = z.infer<typeof accountExportSchema>;

export const accountRoutes = {
    exportAccount: {
        method: 'GET',
        path: '/v1/me/export',
        summary: "Export the member's own data",
        response: accountExportSchema,
    },
    deleteAccount: {
        method: 'DELETE',
        path: '/v1/me',
        summary: 'Delete the account and end all its relations',
        isRateLimitExempt: true,
    },
} as const satisfies RouteTable;
