/** Uses the browser's own fetch, so that the panel works while the fake phone is offline. */
export async function callDevRoute(method: 'POST' | 'PUT', url: string, body: object): Promise<Response> {
    const response = await fetch(url, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });

    if (!response.ok) {
        throw new Error(`${method} ${url} returned status=${response.status}`);
    }

    return response;
}
