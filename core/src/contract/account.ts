import { z } from 'zod';
import type { RouteTable } from './routeDefinition.ts';

export const accountRoutes = {
    exportAccount: {
        method: 'GET',
        path: '/v1/me/export',
        summary: "Export the member's own data",
        response: z.looseObject({}),
    },
    deleteAccount: {
        method: 'DELETE',
        path: '/v1/me',
        summary: 'Delete the account and end all its relations',
        isRateLimitExempt: true,
    },
} as const satisfies RouteTable;
