import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sends `json` with its ETag, or 304 when the client holds that version. */
export function sendJsonWithEtag(reply: FastifyReply, json: string): FastifyReply {
    const etag = `"${hash('sha256', json, 'base64url')}"`;
    reply.header('etag', etag);

    // `includes` also matches the weak form, to which a compressing proxy rewrites the tag.
    if (reply.request.headers['if-none-match']?.includes(etag)) {
        return reply.status(304).send();
    }

    return reply.type('application/json').send(json);
}
