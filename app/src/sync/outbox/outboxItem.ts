import {
    getRoute,
    memberPreviewSchema,
    type Card,
    type Field,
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
    'endNearbyVisibility',
] as const;

const recipientSchema = memberPreviewSchema.omit({ requiredCategories: true });

export type QueuedRouteName = (typeof QUEUED_ROUTE_NAMES)[number];
type Recipient = z.infer<typeof recipientSchema>;

/** What the app needs to display an item, beyond its input. */
export interface DisplayData {
    recipient?: Recipient;
    deletedField?: Field;
    deletedCard?: Card;
}

interface Envelope extends DisplayData {
    /** Also the idempotency key. */
    id: string;
    sequence: number;
    createdAt: string;
    /** Set once the server has rejected the item. */
    problem?: Problem;
    /** A discarded edit is hidden and never sent. It stays until the next confirmed write of its record. */
    isDiscarded?: boolean;
}

export type OutboxItem<Name extends QueuedRouteName = QueuedRouteName> = {
    [Key in Name]: Envelope & { routeName: Key; input: ParsedRouteInput<Key> };
}[Name];

/** A rejected item, kept until the member dismisses it. */
export type Notice = OutboxItem & { problem: Problem };

/** Resolves once the write is stored. `recipient` describes the row of a `createRelation` write. */
export type EnqueueWrite<Result = void> = <Name extends QueuedRouteName>(
    routeName: Name,
    input: RouteInput<Name>,
    recipient?: Recipient
) => Promise<Result>;

/**
 * Does not check `input` against its route again. A later release can tighten a rule, and the server's refusal then
 * shows the member the typed value and the reason.
 */
export const storedItemSchema = z
    .looseObject({
        id: z.string(),
        sequence: z.int(),
        createdAt: z.string(),
        routeName: z.enum(QUEUED_ROUTE_NAMES),
        input: z.object({ params: z.unknown(), query: z.unknown(), body: z.unknown() }).partial(),
    })
    .transform((item) => item as OutboxItem);

/** Returns a new item with its input normalized by its route's schemas. Throws for an invalid input. */
export function parseNewItem(item: Envelope & { routeName: QueuedRouteName; input: unknown }): OutboxItem {
    const route = getRoute(item.routeName);
    const { params, query, body } = item.input as Record<string, unknown>;
    const input = {
        params: route.params?.parse(params),
        query: route.query?.parse(query),
        body: route.body?.parse(body),
    };

    return { ...item, input, recipient: recipientSchema.optional().parse(item.recipient) } as OutboxItem;
}

export function isNotice(item: OutboxItem): item is Notice {
    return item.problem !== undefined;
}

export const CRITERIA_RECORD_ID = 'criteria';
const VISIBILITY_RECORD_ID = 'nearbyVisibility';

/** Returns the ID of the record that `item` writes. An invite's ID is its code. */
export function getRecordId(item: OutboxItem): string {
    switch (item.routeName) {
        case 'putCriteria':
            return CRITERIA_RECORD_ID;
        case 'endNearbyVisibility':
            return VISIBILITY_RECORD_ID;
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
