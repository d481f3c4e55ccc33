import { buildRouteUrl } from '@ambocard/core';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier, randomState } from 'openid-client';

/** Returns what the app makes before it opens the browser. */
export async function prepareVerification(country: string) {
    const state = randomState();
    const codeVerifier = randomPKCECodeVerifier();
    const query = { country, state, codeChallenge: await calculatePKCECodeChallenge(codeVerifier) };

    return { state, codeVerifier, startPath: buildRouteUrl('startVerification', { query }) };
}

/** Returns a function that keeps cookies, and follows redirects until a page or another origin. */
export function createUserAgent() {
    const cookies = new Map();

    return async function followRedirects(url: URL, method = 'GET'): Promise<{ url: URL; body?: string }> {
        const headers = { cookie: [...cookies.values()].join('; ') };
        const response = await fetch(url, { method, headers, redirect: 'manual' });
        const body = await response.text();

        for (const cookie of response.headers.getSetCookie()) {
            cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
        }

        const locationHeader = response.headers.get('location');

        if (locationHeader === null) {
            return { url, body };
        }

        const location = new URL(locationHeader, url);

        return location.origin === url.origin ? followRedirects(location) : { url: location };
    };
}

/** Submits `choice` on the provider's sign-in page, and returns the callback URL. An empty choice cancels. */
export async function submitSignInPage(authorizationUrl: string | URL, choice: Record<string, string>) {
    const followRedirects = createUserAgent();
    const page = await followRedirects(new URL(authorizationUrl));

    if (page.body === undefined) {
        throw new Error(`The provider refused the authorization request with ${page.url.search}`);
    }

    const callback = await followRedirects(new URL(`?${new URLSearchParams(choice)}`, page.url), 'POST');

    return callback.url;
}
