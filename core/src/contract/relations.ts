import { z } from 'zod';
import { fieldSchema } from './fields.ts';
import {
    ageBandSchema,
    categorySchema,
    idSchema,
    purposeSchema,
    timestampSchema,
    versionSchema,
} from './primitives.ts';
import { ratingSchema, ratingSummarySchema } from './ratings.ts';

const relationStatusSchema = z.enum(['pending', 'active', 'declined', 'ended', 'expired']);
const partySchema = z.enum(['self', 'counterpart']);

/** A card as the other side sees it before activation: no name, label or value. */
const offerSchema = z.object({
    categories: z.array(z.object({ category: categorySchema, fieldCount: z.int() })),
    purpose: purposeSchema,
    durationDays: z.int().nullable(),
});

const counterpartSchema = z.object({
    firstName: z.string().nullable(),
    /** Null for the recipient of a request that was never accepted, and for a deleted member. */
    legalName: z.string().nullable(),
    /** Opaque and stable for the pair. Null until activation. */
    contactKey: z.string().nullable(),
    /** Null for a deleted member. */
    ageBand: ageBandSchema.nullable(),
    ratingSummary: ratingSummarySchema,
    /** False only while the relation is pending and the counterpart is younger than the viewer's minAge. */
    meetsMinAge: z.boolean(),
    isDeleted: z.boolean(),
    /** Whether the viewer blocks the counterpart. The reverse is never exposed. */
    isBlocked: z.boolean(),
});

/** A relation as one of its two members, the viewer, sees it. */
export const relationSchema = z.object({
    id: idSchema,
    /** Opaque and unordered. It changes exactly when another property does. */
    version: z.string(),
    status: relationStatusSchema,
    direction: z.enum(['incoming', 'outgoing']),
    purpose: purposeSchema,
    counterpart: counterpartSchema,
    /** The counterpart's fields. Empty unless the relation is active. */
    fields: z.array(fieldSchema),

    termsVersion: versionSchema,
    /** Who can accept or decline. Null unless the relation is pending. */
    responder: partySchema.nullable(),
    /** What the requester asked of the recipient. */
    requestedCategories: z.array(categorySchema),
    /** The request or counter-offer that the counterpart has made. Null unless the relation is pending. */
    counterpartOffer: offerSchema.nullable(),
    /** Null until the viewer has offered a card, and after the relation has closed. */
    ownCardId: idSchema.nullable(),
    /** The categories that the viewer's card must keep, or the relation ends. */
    ownAgreedCategories: z.array(categorySchema),

    createdAt: timestampSchema,
    /** When the request expires if it is still pending. */
    lapsesAt: timestampSchema,
    acceptedAt: timestampSchema.nullable(),
    /** The earlier of requesterExpiresAt and recipientExpiresAt. Null means permanent, or never accepted. */
    expiresAt: timestampSchema.nullable(),
    requesterExpiresAt: timestampSchema.nullable(),
    recipientExpiresAt: timestampSchema.nullable(),
    /** When the relation was declined, ended or expired. */
    endedAt: timestampSchema.nullable(),
    endedBy: partySchema.nullable(),

    note: z.string(),
    contactSyncEnabled: z.boolean(),
    /** The viewer's rating of the counterpart, which all relations of the pair share. */
    ownRating: ratingSchema.nullable(),
});

export type RelationStatus = z.infer<typeof relationStatusSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type Counterpart = z.infer<typeof counterpartSchema>;
export type Relation = z.infer<typeof relationSchema>;
