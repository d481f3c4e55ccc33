import { buildRouteUrl, getRoute } from '@ambocard/core';
import { z } from 'zod';
import { JSON_FRAGMENTS, URL_FRAGMENTS } from './fragments.ts';

const MARKER = 'MUTATION_MARKER';

/** Returns the path of every node of a JSON Schema, including optional properties and each branch of a union. */
function listSchemaPaths({ properties = {}, items, anyOf = [] }, path) {
    return [
        path,
        ...Object.entries(properties).flatMap(([key, property]) => listSchemaPaths(property, [...path, key])),
        ...(items ? listSchemaPaths(items, [...path, 0]) : []),
        ...anyOf.flatMap((branch) => listSchemaPaths(branch, path).slice(1)),
    ];
}

/** `part` is `params`, `query` or `body`. Each path starts with it, and the first path is the part itself. */
export function listInputPaths(routeName, part) {
    const schema = getRoute(routeName)[part];

    return schema ? listSchemaPaths(z.toJSONSchema(schema, { io: 'input' }), [part]) : [];
}

export function getValueAtPath(input, path) {
    return path.reduce((parent, key) => parent?.[key], input);
}

export function replaceValueAtPath(parent, [key, ...remainingPath], value) {
    if (key === undefined) {
        return value;
    }

    const child = replaceValueAtPath(parent?.[key], remainingPath, value);

    return key === 0 ? [child] : { ...parent, [key]: child };
}

function serializeInput(routeName, input) {
    return { url: buildRouteUrl(routeName, input), body: JSON.stringify(input.body) };
}

/** A mutation replaces one value of a valid input. `createRequest` takes that input and returns `{ url, body }`. */
function listMutations(routeName, paths, fragments) {
    return paths.flatMap((path) =>
        Object.entries(fragments).map(([fragmentName, fragment]) => ({
            description: `${path.join('.')}: ${fragmentName}`,
            createRequest(input) {
                const { url, body } = serializeInput(routeName, replaceValueAtPath(input, path, MARKER));

                return { url: url.replace(MARKER, () => fragment), body: body?.replace(`"${MARKER}"`, () => fragment) };
            },
        }))
    );
}

export function listBodyMutations(routeName) {
    return listMutations(routeName, listInputPaths(routeName, 'body'), JSON_FRAGMENTS);
}

export function listUrlMutations(routeName) {
    const paths = ['params', 'query'].flatMap((part) => listInputPaths(routeName, part).slice(1));

    return listMutations(routeName, paths, URL_FRAGMENTS);
}
