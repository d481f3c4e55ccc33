import type { FastifyInstance } from 'fastify';

/** Accepts an empty body too, because many clients send `Content-Type: application/json` with every request. */
export function addJsonBodyParser(server: FastifyInstance): void {
    const parseJson = server.getDefaultJsonParser('error', 'error');

    server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, undefined) : parseJson(request, body, done)
    );
}
