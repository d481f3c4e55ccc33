import type { z } from 'zod';
import { accountRoutes } from './account.ts';
import { cardRoutes } from './cards.ts';
import { fieldRoutes } from './fields.ts';
import { identityRoutes } from './identity.ts';
import { inviteRoutes } from './invites.ts';
import { moderationRoutes } from './moderation.ts';
import { nearbyRoutes } from './nearby.ts';
import { notificationRoutes } from './notifications.ts';
import { profileRoutes } from './profile.ts';
import { relationRoutes } from './relationRoutes.ts';
import type { RouteDefinition } from './routeDefinition.ts';
import { trustShareRoutes } from './trustShares.ts';

/** The one definition of the HTTP API, from which the server, the clients and the OpenAPI document derive. */
export const ROUTES = {
    ...identityRoutes,
    ...profileRoutes,
    ...accountRoutes,
    ...fieldRoutes,
    ...cardRoutes,
    ...inviteRoutes,
    ...relationRoutes,
    ...moderationRoutes,
    ...nearbyRoutes,
    ...trustShareRoutes,
    ...notificationRoutes,
};

type Routes = typeof ROUTES;
type InputPart<Name extends RouteName> = keyof Routes[Name] & ('params' | 'query' | 'body');

export type RouteName = keyof Routes;

/** The `params`, `query` and `body` that a client sends. */
export type RouteInput<Name extends RouteName> = { [Part in InputPart<Name>]: z.input<Routes[Name][Part]> };

/** The same parts after validation, normalization and defaults. */
export type ParsedRouteInput<Name extends RouteName> = { [Part in InputPart<Name>]: z.output<Routes[Name][Part]> };

export type RouteBody<Name extends RouteName> = Routes[Name] extends { body: infer Schema } ? z.output<Schema> : never;

export type RouteResponse<Name extends RouteName> = Routes[Name] extends { response: infer Schema }
    ? z.output<Schema>
    : void;

export interface UrlInput {
    params?: Record<string, string>;
    query?: Record<string, string | string[] | undefined>;
}

export function getRoute(name: RouteName): RouteDefinition {
    return ROUTES[name];
}

/** Returns the path and query string of a route. A list in `query` is comma-separated. */
export function buildRouteUrl(name: RouteName, { params = {}, query = {} }: UrlInput = {}): string {
    const path = ROUTES[name].path.replace(/:(\w+)/g, (_match, key: string) => encodeURIComponent(params[key] ?? ''));
    const queryString = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
        .join('&');

    return queryString === '' ? path : `${path}?${queryString}`;
}
