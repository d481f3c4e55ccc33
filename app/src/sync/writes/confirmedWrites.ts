import {
    getRoute,
    isOpenStatus,
    relationSchema,
    type Relation,
    type RouteName,
    type RouteResponse,
} from '@ambocard/core';
import type { CacheState } from '../cache.ts';
import { getRecordId, type OutboxItem } from '../outbox/outboxItem.ts';
import { removeRecord, replaceRecord } from '../records.ts';
import { LOCAL_VERSION } from './localRelations.ts';
import { applyProfileWrite } from './profileWrites.ts';
import { applyRelationWrites } from './relationWrites.ts';

type RouteResult = { [Name in RouteName]: { routeName: Name; result: RouteResponse<Name> } }[RouteName];

function storeRelation(state: CacheState, relation: Relation): CacheState {
    const cached = state.relations.get(relation.id);
    // A refresh can overtake a write's response, which must not restore what the refresh closed or removed.
    const isClosedOnServer = cached && !isOpenStatus(cached.status) && cached.version !== LOCAL_VERSION;
    const isLate = !cached || (isClosedOnServer && isOpenStatus(relation.status));

    return isLate ? state : { ...state, relations: new Map(state.relations).set(relation.id, relation) };
}

function removeInvite(state: CacheState, code: string): CacheState['invites'] {
    return state.invites.filter((invite) => invite.code !== code);
}

/** Returns `state` with the record that a call of `routeName` returned, or `state` itself when it caches none. */
export function applyResult(state: CacheState, routeName: RouteName, result: unknown): CacheState {
    const call = { routeName, result } as RouteResult;
    const { profile } = state;

    switch (call.routeName) {
        case 'putField':
            return { ...state, profile: profile && { ...profile, fields: replaceRecord(profile.fields, call.result) } };
        case 'putCard':
            return { ...state, profile: profile && { ...profile, cards: replaceRecord(profile.cards, call.result) } };
        case 'createInvite':
            return { ...state, invites: [call.result, ...removeInvite(state, call.result.code)] };
        case 'createTrustShare':
            return { ...state, trustShares: [call.result, ...removeRecord(state.trustShares, call.result.id)] };
        default:
            return getRoute(routeName).response === relationSchema ? storeRelation(state, result as Relation) : state;
    }
}

function applyExpectedEffect(state: CacheState, item: OutboxItem): CacheState {
    switch (item.routeName) {
        case 'revokeInvite':
            return { ...state, invites: removeInvite(state, getRecordId(item)) };
        case 'revokeTrustShare':
            return { ...state, trustShares: removeRecord(state.trustShares, getRecordId(item)) };
        default:
            return {
                ...state,
                profile: state.profile && applyProfileWrite(state.profile, item),
                relations: applyRelationWrites(state.relations, [item], state.profile?.cards ?? []),
            };
    }
}

/**
 * Returns `state` after the server has applied `item`. A `result` holds at most one record, so the expected effect
 * covers the others until the next refresh.
 */
export function applyConfirmedWrite(state: CacheState, item: OutboxItem, result: unknown): CacheState {
    const expectedState = applyExpectedEffect(state, item);

    return result === undefined ? expectedState : applyResult(expectedState, item.routeName, result);
}
