import type { Connectivity } from '@ambocard/app/services/connectivity/connectivity.ts';
import type { Fetch } from '@ambocard/app/services/fetch/fetch.ts';

/** Sends real HTTP requests. While `connectivity` is offline, new requests and open streams fail. */
export function createFakeFetch(connectivity: Connectivity): Fetch {
    let connection = new AbortController();

    connectivity.subscribe((isOnline) => {
        if (isOnline) {
            connection = new AbortController();
        } else {
            connection.abort(new TypeError('Network request failed'));
        }
    });

    return (url, init) => {
        const signals = init?.signal ? [connection.signal, init.signal] : [connection.signal];

        return fetch(url, { ...init, signal: AbortSignal.any(signals) });
    };
}
