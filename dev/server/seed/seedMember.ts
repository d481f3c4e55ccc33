import { randomUUID } from 'node:crypto';
import {
    buildRouteUrl,
    getRoute,
    PRESETS,
    type Card,
    type CardInput,
    type Field,
    type FieldCategory,
    type FieldInput,
    type RouteInput,
    type RouteName,
    type RouteResponse,
    type UrlInput,
} from '@ambocard/core';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { TestIdentity } from '../testLogins.ts';

export interface SeedPerson {
    identity: TestIdentity;
    fields: FieldInput[];
    customCards?: (Omit<CardInput, 'fieldIds'> & { categories: FieldCategory[] })[];
}

export type ApiCaller = <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteResponse<Name>>;

export interface SeedMember {
    call: ApiCaller;
    cards: Card[];
}

async function injectRequest<Body>(server: FastifyInstance, request: InjectOptions & { url: string }): Promise<Body> {
    const response = await server.inject(request);

    if (response.statusCode >= 400) {
        throw new Error(`The seed request ${request.method} ${request.url} failed: ${response.body}`);
    }

    return (response.body === '' ? undefined : response.json()) as Body;
}

export async function signInPerson(server: FastifyInstance, { identity }: SeedPerson): Promise<ApiCaller> {
    const sessionRequest = {
        method: 'POST',
        url: '/dev/sessions',
        body: { ...identity, deviceName: 'Old phone' },
    } as const;
    const { token } = await injectRequest<{ token: string }>(server, sessionRequest);
    const headers = { authorization: `Bearer ${token}` };

    return (name, input) => {
        const { body, ...urlInput } = input as UrlInput & { body?: object };

        return injectRequest(server, {
            method: getRoute(name).method,
            url: buildRouteUrl(name, urlInput),
            headers,
            body,
        });
    };
}

function selectFieldIds(fields: Field[], categories: FieldCategory[]): string[] {
    return fields.filter((field) => categories.includes(field.category)).map((field) => field.id);
}

/** Creates the person's fields through the API, and fills each card with the fields of its categories. */
export async function fillAccount(call: ApiCaller, person: SeedPerson): Promise<SeedMember> {
    for (const field of person.fields) {
        await call('putField', { params: { id: randomUUID() }, body: field });
    }

    const { fields, cards: presets } = await call('getProfile', {});
    const cards: Card[] = [];

    for (const { id, version, presetKey, ...preset } of presets) {
        const fieldIds = selectFieldIds(fields, presetKey ? PRESETS[presetKey].categories : []);
        cards.push(await call('putCard', { params: { id }, body: { ...preset, fieldIds, baseVersion: version } }));
    }

    for (const { categories, ...card } of person.customCards ?? []) {
        const fieldIds = selectFieldIds(fields, categories);
        cards.push(await call('putCard', { params: { id: randomUUID() }, body: { ...card, fieldIds } }));
    }

    return { call, cards };
}

export async function createSeedMember(server: FastifyInstance, person: SeedPerson): Promise<SeedMember> {
    return fillAccount(await signInPerson(server, person), person);
}
