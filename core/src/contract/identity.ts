import { z } from 'zod';
import { MAX_LENGTHS } from './limits.ts';
import { countrySchema, createTextSchema, idParamsSchema, idSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './routeDefinition.ts';

/** The app link at which every verification ends. A request cannot name another. */
export const RESULT_LINK_URL = 'ambocard://verified';

/** The values of the `error` parameter on RESULT_LINK_URL. */
export const VERIFICATION_ERRORS = ['cancelled', 'failed', 'provider_unavailable', 'underage', 'suspended'] as const;

export const eidCountrySchema = z.object({
    country: countrySchema,
    eidName: z.string(),
    browserMode: z.enum(['webview', 'system']),
    /** A page in the WebView can open another app only with a URL that starts with one of these. */
    appSwitchPrefixes: z.array(z.string()).default([]),
});

export const sessionSchema = z.object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema,
    isCurrent: z.boolean(),
});

export type VerificationError = (typeof VERIFICATION_ERRORS)[number];
export type EidCountry = z.infer<typeof eidCountrySchema>;
export type Session = z.infer<typeof sessionSchema>;

export const identityRoutes = {
    listEidCountries: {
        method: 'GET',
        path: '/v1/eid/countries',
        summary: 'List the countries with a configured eID',
        isPublic: true,
        response: z.object({ countries: z.array(eidCountrySchema) }),
    },
    startVerification: {
        method: 'GET',
        path: '/v1/eid/start',
        summary: 'Redirect to the eID provider of a country',
        isPublic: true,
        query: z.object({
            country: countrySchema,
            /** The base64url SHA-256 of the codeVerifier that createSession must present (RFC 7636). */
            codeChallenge: z.string().regex(/^[\w-]{43}$/),
            state: z.string().regex(/^[\w-]{16,128}$/),
        }),
    },
    completeVerification: {
        method: 'GET',
        path: '/v1/eid/callback',
        summary: 'Redirect to the app link, with `state` and either a one-time `code` or an `error`',
        isPublic: true,
    },
    createSession: {
        method: 'POST',
        path: '/v1/sessions',
        summary: 'Exchange the one-time code of a verification for a session token',
        isPublic: true,
        body: z.object({
            exchangeCode: z.string().regex(/^[\w-]{1,128}$/),
            codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
            deviceName: createTextSchema({
                maxLength: MAX_LENGTHS.deviceName,
                tooLongCode: 'device_name_too_long',
            }).default(''),
        }),
        response: z.object({ token: z.string(), memberId: idSchema }),
    },
    listSessions: {
        method: 'GET',
        path: '/v1/sessions',
        summary: 'List the signed-in devices',
        response: z.object({ sessions: z.array(sessionSchema) }),
    },
    deleteSession: {
        method: 'DELETE',
        path: '/v1/sessions/:id',
        summary: 'Sign out a device; the ID `current` names the calling session',
        isRateLimitExempt: true,
        params: idParamsSchema.extend({ id: idSchema.or(z.literal('current')) }),
    },
} as const satisfies RouteTable;
