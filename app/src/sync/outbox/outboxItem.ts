import {
    cardSchema,
    fieldSchema,
    getRoute,
    memberPreviewSchema,
    problemSchema,
    type ParsedRouteInput,
    type Problem,
    type RouteInput,
} from '@ambocard/core';
import { z } from 'zod';

const QUEUED_ROUTE_NAMES = [
    'putField',
    'deleteField',
    'putCard',
    'deleteCard',
    'putCriteria',
    'createRelation',
    'acceptRelation',
    'sendCounterOffer',
    'declineRelation',
    'endRelation',
    'changeRelationCard',
    'updateRelationSettings',
    'putRating',
    'blockCounterpart',
    'reportCounterpart',
    'revokeInvite',
    'revokeTrustShare',
] as const;

const recipientSchema = memberPreviewSchema.omit({ requiredCategories: true });

/** What the app needs to display an item, beyond its input. */
const displayDataSchema = z.object({
    recipient: recipientSchema.optional(),
    deletedField: fieldSchema.optional(),
    deletedCard: cardSchema.optional(),
});

const envelopeSchema = displayDataSchema.extend({
    /** Also the idempotency key. */
    id: z.string(),
    sequence: z.int(),
    createdAt: z.string(),
    /** Set once the server has rejected the item. */
    problem: problemSchema.optional(),
});

export type QueuedRouteName = (typeof QUEUED_ROUTE_NAMES)[number];
export type Recipient = z.infer<typeof recipientSchema>;
export type DisplayData = z.infer<typeof displayDataSchema>;

export type OutboxItem<Name extends QueuedRouteName = QueuedRouteName> = {
    [Key in Name]: z.infer<typeof envelopeSchema> & { routeName: Key; input: ParsedRouteInput<Key> };
}[Name];

/** A rejected item, kept until the member dismisses it. */
export type Notice = OutboxItem & { problem: Problem };

/** Resolves once the write is stored. `recipient` describes the row of a `createRelation` write. */
export type Enqueue<Result = void> = <Name extends QueuedRouteName>(
    routeName: Name,
    input: RouteInput<Name>,
    recipient?: Recipient
) => Promise<Result>;

export const outboxItemSchema = envelopeSchema
    .extend({ routeName: z.enum(QUEUED_ROUTE_NAMES), input: z.record(z.string(), z.unknown()) })
    .transform((item) => {
        const { params, query, body } = getRoute(item.routeName);
        const input = {
            params: params?.parse(item.input.params),
            query: query?.parse(item.input.query),
            body: body?.parse(item.input.body),
        };

        return { ...item, input } as OutboxItem;
    });

export function isNotice(item: OutboxItem): item is Notice {
    return item.problem !== undefined;
}

export const CRITERIA_RECORD_ID = 'criteria';

/** Returns the ID of the record that `item` writes. An invite's ID is its code. */
export function getRecordId(item: OutboxItem): string {
    switch (item.routeName) {
        case 'putCriteria':
            return CRITERIA_RECORD_ID;
        case 'createRelation':
            return item.input.body.id;
        case 'revokeInvite':
            return item.input.params.code;
        default:
            return item.input.params.id;
    }
}

/** Returns the relations that the member agreed to end as a consequence of `item`. */
export function getEndRelationIds(item: OutboxItem): string[] {
    switch (item.routeName) {
        case 'putCard':
        case 'changeRelationCard':
            return item.input.body.endRelationIds;
        case 'deleteField':
            return item.input.query.endRelationIds ?? [];
        default:
            return [];
    }
}
