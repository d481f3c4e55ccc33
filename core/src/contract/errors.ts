import { z } from 'zod';

/** The HTTP status and public description of each error code. The app uses the code as its translation key. */
export const API_ERRORS = {
    invalid_input: { status: 400, title: 'The input is invalid' },
    verification_invalid: { status: 400, title: 'The verification result is unknown, used or expired' },
    unauthenticated: { status: 401, title: 'The session token is missing, unknown or expired' },
    member_suspended: { status: 403, title: 'The account is suspended' },
    field_locked: { status: 403, title: 'A verified field cannot be created, edited or deleted' },
    preset_locked: { status: 403, title: 'A preset card cannot be deleted' },
    member_not_responder: { status: 403, title: 'Only the other member can answer this request' },
    not_found: { status: 404, title: 'The resource does not exist' },
    field_not_found: { status: 404, title: 'The field does not exist' },
    card_not_found: { status: 404, title: 'The card does not exist' },
    relation_not_found: { status: 404, title: 'The relation does not exist' },
    target_not_found: { status: 404, title: 'The member cannot be reached through this target' },
    code_expired: { status: 404, title: 'Code expired' },
    trust_summary_unavailable: { status: 404, title: 'This summary is no longer available.' },
    version_conflict: { status: 409, title: 'The stored version differs from baseVersion' },
    category_immutable: { status: 409, title: 'The category of a field cannot change' },
    card_in_use: { status: 409, title: 'A pending or active relation uses the card' },
    card_empty: { status: 409, title: 'A card without fields cannot be offered' },
    card_changed: { status: 409, title: 'The fields of the card differ from expectedFieldIds' },
    card_mismatch: { status: 409, title: 'The card does not cover the requested categories' },
    terms_changed: { status: 409, title: 'The offer has changed since termsVersion' },
    criteria_not_met: {
        status: 409,
        title: 'The other member is below your criteria, and overrideCriteria is not set',
    },
    counter_offer_exists: { status: 409, title: 'A request allows only one counter-offer' },
    own_invite: { status: 409, title: 'A member cannot redeem their own invite' },
    request_cooldown: { status: 409, title: 'A new request to this member needs a new invite, or a wait of 7 days' },
    relation_exists: { status: 409, title: 'The pair already has a pending or active relation' },
    relation_id_taken: { status: 409, title: 'A relation with this ID already exists' },
    relation_not_pending: { status: 409, title: 'The relation is not pending' },
    relation_not_active: { status: 409, title: 'The relation is not active' },
    relation_end_confirmation_required: { status: 409, title: 'The change would end relations outside endRelationIds' },
    rating_not_open: { status: 409, title: 'A rating needs a relation that lasted at least 24 hours' },
    nearby_not_visible: { status: 409, title: 'Nearby needs visibility and a stored position' },
    limit_exceeded: { status: 409, title: 'A limit has been reached' },
    body_too_large: { status: 413, title: 'The request body is larger than 256 KB' },
    rate_limited: { status: 429, title: 'Too many requests' },
    internal_error: { status: 500, title: 'The server failed to handle the request' },
    service_unavailable: { status: 503, title: 'The server is temporarily unavailable' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export function isApiErrorCode(code: string): code is ApiErrorCode {
    return Object.hasOwn(API_ERRORS, code);
}

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z.object({
    status: z.int(),
    /** A string rather than an enum, because an installed app must accept codes that a later server adds. */
    code: z.string(),
    title: z.string(),
    detail: z.string().optional(),
    issues: z.array(z.object({ path: z.string(), code: z.string(), message: z.string() })).optional(),
    limit: z.object({ name: z.string(), value: z.number() }).optional(),
    retryAfterSeconds: z.int().optional(),
    relationId: z.string().optional(),
    relationIds: z.array(z.string()).optional(),
});

export type Problem = z.infer<typeof problemSchema>;
