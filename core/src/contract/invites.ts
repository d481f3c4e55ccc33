import { z } from 'zod';
import { codeParamsSchema, timestampSchema } from './primitives.ts';
import { recipientPreviewSchema } from './profile.ts';
import type { RouteTable } from './routeDefinition.ts';

const inviteKindSchema = z.enum(['qr', 'link', 'reusable']);

export const inviteSchema = z.object({
    code: z.string(),
    kind: inviteKindSchema,
    url: z.string(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
});

export type InviteKind = z.infer<typeof inviteKindSchema>;
export type Invite = z.infer<typeof inviteSchema>;

export const inviteRoutes = {
    createInvite: {
        method: 'POST',
        path: '/v1/invites',
        summary: 'Create an invite; only a reusable one takes expiresAt',
        body: z.object({ kind: inviteKindSchema, expiresAt: timestampSchema.optional() }),
        response: inviteSchema,
    },
    listInvites: {
        method: 'GET',
        path: '/v1/invites',
        summary: "List the member's live invites, newest first",
        response: z.object({ invites: z.array(inviteSchema) }),
    },
    previewInvite: {
        method: 'GET',
        path: '/v1/invites/:code',
        summary: 'Preview the owner of an invite without consuming it',
        isCodeLookup: true,
        params: codeParamsSchema,
        response: recipientPreviewSchema,
    },
    revokeInvite: {
        method: 'DELETE',
        path: '/v1/invites/:code',
        summary: 'Revoke an invite',
        isRateLimitExempt: true,
        params: codeParamsSchema,
    },
} as const satisfies RouteTable;
