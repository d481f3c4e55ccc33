import { getRoute, PROBLEM_CONTENT_TYPE, problemSchema, type RouteName, type RouteResponse } from '@ambocard/core';
import { ApiError, NetworkError } from './errors.ts';

export function hasContentType(response: Response, contentType: string): boolean {
    return response.headers.get('content-type')?.startsWith(contentType) ?? false;
}

/** Returns the error of an unexpected response. One from a captive portal or proxy is a NetworkError, even a 401. */
export async function readError(response: Response): Promise<ApiError | NetworkError> {
    const body: unknown = hasContentType(response, PROBLEM_CONTENT_TYPE) ? await response.json() : null;
    const { data: problem } = problemSchema.safeParse(body);

    if (problem?.status !== response.status) {
        return new NetworkError(`The response with status=${response.status} is not from the API`);
    }

    const retryAfterSeconds = Number(response.headers.get('retry-after'));

    return new ApiError(retryAfterSeconds > 0 ? { ...problem, retryAfterSeconds } : problem);
}

/** Returns the validated result of a route, or throws. */
export async function readResult<Name extends RouteName>(
    routeName: Name,
    response: Response
): Promise<RouteResponse<Name>> {
    const schema = getRoute(routeName).response;
    // A captive portal answers every request with 200, so only 204 confirms a route that has no result.
    const isSuccess = schema ? response.ok : response.status === 204;

    if (!isSuccess) {
        throw await readError(response);
    }

    return schema?.parse(await response.json()) as RouteResponse<Name>;
}
