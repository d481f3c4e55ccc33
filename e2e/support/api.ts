import { buildRouteUrl, getRoute, type UrlInput } from '@ambocard/core';
import type { ApiCaller } from '@ambocard/dev/server/seed/seedMember.ts';
import type { TestIdentity } from '@ambocard/dev/server/testLogins.ts';

async function sendRequest<Result>(method: string, path: string, body?: object, token?: string): Promise<Result> {
    const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
        method,
        headers: {
            ...(body && { 'content-type': 'application/json' }),
            ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
    });

    if (!response.ok) {
        throw new Error(`${method} ${path} returned status=${response.status}: ${await response.text()}`);
    }

    return response.status === 204 ? (undefined as Result) : response.json();
}

/** Signs `identity` in, and returns a function that calls the API as that member. */
export async function signInToApi(identity: TestIdentity, deviceName?: string): Promise<ApiCaller> {
    const { token } = await sendRequest<{ token: string }>('POST', '/dev/sessions', { ...identity, deviceName });

    return (name, input) => {
        const { body, ...urlInput } = input as UrlInput & { body?: object };

        return sendRequest(getRoute(name).method, buildRouteUrl(name, urlInput), body, token);
    };
}
