import { randomUUID } from 'node:crypto';
import {
    addFullDays,
    REQUEST_LIFETIME_DAYS,
    type Counterpart,
    type RecipientPreview,
    type Relation,
} from '@ambocard/core';
import { buildField, SAMPLE_CARDS } from './sampleProfile.ts';

const RELATION_AGE_DAYS = 2;

/** A negative `dayCount` gives a time in the past. */
export function getTimeAfterDays(dayCount: number): string {
    return addFullDays(new Date(), dayCount).toISOString();
}

export function buildCounterpart(overrides: Partial<Counterpart> = {}): Counterpart {
    return {
        firstName: 'Erik',
        legalName: 'Erik Berg',
        contactKey: randomUUID(),
        ageBand: '35–44',
        ratingSummary: {
            ratingCount: 12,
            average: 4.6,
            reliability: 4.7,
            honesty: 4.8,
            communication: 4.3,
            respect: 4.6,
        },
        meetsMinAge: true,
        isDeleted: false,
        isBlocked: false,
        ...overrides,
    };
}

/** Returns a permanent relation that has been active for two days. */
export function buildRelation(overrides: Partial<Relation> = {}): Relation {
    const createdAt = getTimeAfterDays(-RELATION_AGE_DAYS);

    return {
        id: randomUUID(),
        version: 'sample',
        status: 'active',
        direction: 'incoming',
        purpose: 'business',
        counterpart: buildCounterpart(),
        fields: [buildField({ value: '+46707654321', updatedAt: createdAt })],
        termsVersion: 1,
        responder: null,
        requestedCategories: [],
        counterpartOffer: null,
        ownCardId: SAMPLE_CARDS.business.id,
        ownAgreedCategories: [],
        createdAt,
        lapsesAt: getTimeAfterDays(REQUEST_LIFETIME_DAYS - RELATION_AGE_DAYS),
        acceptedAt: createdAt,
        expiresAt: null,
        requesterExpiresAt: null,
        recipientExpiresAt: null,
        endedAt: null,
        endedBy: null,
        note: '',
        contactSyncEnabled: true,
        ownRating: null,
        ...overrides,
    };
}

/** Returns a request that offers one phone number for 30 days. */
export function buildIncomingRequest(overrides: Partial<Relation> = {}): Relation {
    return buildRelation({
        status: 'pending',
        counterpart: buildCounterpart({ contactKey: null }),
        fields: [],
        responder: 'self',
        counterpartOffer: { categories: [{ category: 'phone', fieldCount: 1 }], purpose: 'business', durationDays: 30 },
        ownCardId: null,
        acceptedAt: null,
        ...overrides,
    });
}

export function buildOutgoingRequest(overrides: Partial<Relation> = {}): Relation {
    return buildRelation({
        status: 'pending',
        direction: 'outgoing',
        counterpart: buildCounterpart({ legalName: null, contactKey: null }),
        fields: [],
        responder: 'counterpart',
        acceptedAt: null,
        ...overrides,
    });
}

export function buildRecipientPreview(overrides: Partial<RecipientPreview> = {}): RecipientPreview {
    const { firstName, ratingSummary } = buildCounterpart();

    return { firstName, ageBand: '35–44', ratingSummary, requiredCategories: [], meetsMinAge: true, ...overrides };
}
