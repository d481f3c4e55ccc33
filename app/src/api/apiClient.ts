import {
    buildRouteUrl,
    getRoute,
    type RouteInput,
    type RouteName,
    type RouteResponse,
    type UrlInput,
} from '@ambocard/core';
import { updateClockOffset } from '../runtime/serverClock.ts';
import type { Services } from '../services/services.ts';
import { ApiError, NetworkError } from './errors.ts';
import { EVENT_STREAM_CONTENT_TYPE, readEventStream, type EventStreamListener } from './eventStream.ts';
import { readResult } from './responses.ts';

export const REQUEST_TIMEOUT_MS = 10_000;
/** Longer than two of the server's heartbeat intervals. */
export const STREAM_IDLE_TIMEOUT_MS = 75_000;

export type CallApi = <Name extends RouteName>(
    routeName: Name,
    input: RouteInput<Name>,
    idempotencyKey?: string
) => Promise<RouteResponse<Name>>;

interface VersionMap extends RouteResponse<'getRelationVersions'> {
    etag: string | null;
}

/** Every method rejects with an ApiError or a NetworkError. */
export interface ApiClient {
    callApi: CallApi;
    /** Returns null when the version map still has `etag`. */
    fetchVersionMap: (etag: string | null) => Promise<VersionMap | null>;
    streamEvents: (listener: EventStreamListener, controller: AbortController) => Promise<void>;
}

interface Authentication {
    token: string;
    onUnauthenticated?: () => void;
}

interface RequestOptions {
    input?: UrlInput & { body?: unknown };
    headers: Record<string, string>;
    timeoutMs?: number;
    controller?: AbortController;
}

export function createApiClient(
    { config, fetch, keyValueStorage }: Pick<Services, 'config' | 'fetch' | 'keyValueStorage'>,
    authentication?: Authentication
): ApiClient {
    async function sendRequest<Result>(
        routeName: RouteName,
        { input = {}, headers, timeoutMs = REQUEST_TIMEOUT_MS, controller = new AbortController() }: RequestOptions,
        readResponse: (response: Response, restartTimeout: () => void) => Promise<Result>
    ): Promise<Result> {
        const requestTime = Date.now();
        let timer: ReturnType<typeof setTimeout> | undefined;

        function restartTimeout(): void {
            clearTimeout(timer);
            timer = setTimeout(() => controller.abort(), timeoutMs);
        }

        try {
            restartTimeout();
            const response = await fetch(config.apiUrl + buildRouteUrl(routeName, input), {
                method: getRoute(routeName).method,
                headers: {
                    ...headers,
                    ...(authentication && { authorization: `Bearer ${authentication.token}` }),
                    ...(input.body !== undefined && { 'content-type': 'application/json' }),
                },
                body: JSON.stringify(input.body),
                signal: controller.signal,
            });
            const result = await readResponse(response, restartTimeout);
            const dateHeader = response.headers.get('date');

            // Only a validated response counts, because a captive portal's clock can be wrong too.
            if (dateHeader !== null) {
                updateClockOffset(keyValueStorage, dateHeader, requestTime);
            }

            return result;
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw new NetworkError(`routeName=${routeName} got no valid response`, { cause: error });
            }

            if (error.problem.status === 401) {
                authentication?.onUnauthenticated?.();
            }

            throw error;
        } finally {
            clearTimeout(timer);
        }
    }

    return {
        callApi: (routeName, input, idempotencyKey) =>
            sendRequest(
                routeName,
                {
                    input: input as RequestOptions['input'],
                    headers: idempotencyKey ? { 'idempotency-key': idempotencyKey } : {},
                },
                (response) => readResult(routeName, response)
            ),
        fetchVersionMap: (etag) =>
            sendRequest('getRelationVersions', { headers: etag ? { 'if-none-match': etag } : {} }, readVersionMap),
        streamEvents: (listener, controller) =>
            sendRequest(
                'streamEvents',
                { headers: { accept: EVENT_STREAM_CONTENT_TYPE }, timeoutMs: STREAM_IDLE_TIMEOUT_MS, controller },
                (response, restartTimeout) => readEventStream(response, listener, restartTimeout)
            ),
    };
}

async function readVersionMap(response: Response): Promise<VersionMap | null> {
    if (response.status === 304) {
        return null;
    }

    return { ...(await readResult('getRelationVersions', response)), etag: response.headers.get('etag') };
}
