import type { z } from 'zod';

export interface RouteDefinition {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    summary: string;
    /** The route needs no session token. */
    isPublic?: true;
    /** The route withdraws access, which a rate limit must never delay. */
    isRateLimitExempt?: true;
    /** An unknown code on this route counts toward LIMITS.failedCodeLookupsPerHour. */
    isCodeLookup?: true;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    /** Absent when the route has no JSON response. */
    response?: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;
