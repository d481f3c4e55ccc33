import { REFRESH_EVENT_NAME, refreshEventSchema, type RefreshScope } from '@ambocard/core';
import { createParser } from 'eventsource-parser';
import { hasContentType, readError } from './responses.ts';

export const EVENT_STREAM_CONTENT_TYPE = 'text/event-stream';

export interface EventStreamListener {
    onOpen: () => void;
    onRefresh: (scope: RefreshScope) => void;
}

/** Reads server-sent events until the stream ends. `onChunk` is called for heartbeats too. */
export async function readEventStream(
    response: Response,
    listener: EventStreamListener,
    onChunk: () => void
): Promise<void> {
    if (!response.body || !hasContentType(response, EVENT_STREAM_CONTENT_TYPE)) {
        throw await readError(response);
    }

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
        onEvent({ event, data }) {
            if (event === REFRESH_EVENT_NAME) {
                listener.onRefresh(refreshEventSchema.parse(JSON.parse(data)).scope);
            }
        },
    });

    listener.onOpen();

    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        onChunk();
        parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
}
