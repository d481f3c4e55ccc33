import { buildRouteUrl, getRoute, problemSchema } from '@ambocard/core';
import { expect } from 'vitest';

/** A client of the route table. `send` returns the raw response; `call` returns the body or throws the problem. */
export function createApiClient(server, token) {
    function sendRequest(routeName, input = {}, headers = {}) {
        return server.inject({
            method: getRoute(routeName).method,
            url: buildRouteUrl(routeName, input),
            body: input.body,
            headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        });
    }

    async function callRoute(routeName, input, headers) {
        const response = await sendRequest(routeName, input, headers);

        if (response.statusCode >= 400) {
            const problem = problemSchema.parse(response.json());

            throw Object.assign(new Error(`${routeName} failed with code=${problem.code}`), problem);
        }

        const body = response.body === '' ? undefined : response.json();
        // Parsing strips unknown properties, so equality also shows that the response holds nothing extra.
        expect(getRoute(routeName).response?.parse(body)).toEqual(body);

        return body;
    }

    return { send: sendRequest, call: callRoute };
}

export function expectProblem(promise, code, properties = {}) {
    return expect(promise).rejects.toMatchObject({ code, ...properties });
}
