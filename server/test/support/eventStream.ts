import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished } from 'vitest';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Opens GET /v1/events on a real connection, which stays open until the test finishes. */
export async function openEventStream(serverUrl, { token }) {
    const request = get(`${serverUrl}/v1/events`, { headers: { authorization: `Bearer ${token}` } });
    const [response] = await once(request, 'response');
    let text = '';

    response.on('data', (chunk) => (text += chunk));
    onTestFinished(() => request.destroy());

    const getEventCount = () => text.split('event: refresh\n').length - 1;

    return {
        response,
        getText: () => text,
        getEventCount,
        waitForEventCount: (count) => expect.poll(getEventCount, POLL_OPTIONS).toBe(count),
        waitForEnd: () => expect.poll(() => response.readableEnded, POLL_OPTIONS).toBe(true),
    };
}
