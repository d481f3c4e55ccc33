import type {
    ApiErrorCode,
    Invite,
    ParsedRouteInput,
    Profile,
    Relation,
    RouteName,
    RouteResponse,
    TrustShare,
} from '@ambocard/core';

export interface StubAccount {
    profile: Profile;
    relations: Relation[];
    invites: Invite[];
    trustShares: TrustShare[];
}

export type StubHandler<Name extends RouteName> = (
    input: ParsedRouteInput<Name>
) => RouteResponse<Name> | Promise<RouteResponse<Name>>;

export type StubHandlers = { [Name in RouteName]?: StubHandler<Name> };

/** Makes a handler respond with the problem of `code`. */
export class StubApiError extends Error {
    readonly code: ApiErrorCode;

    constructor(code: ApiErrorCode) {
        super(`The stub API responds with code=${code}`);
        this.code = code;
    }
}

/** Returns `records` with `record` in place of the one with its ID, or else appended. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
    return [...new Map([...records, record].map((item) => [item.id, item])).values()];
}
