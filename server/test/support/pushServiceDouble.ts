import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

function createErrorOutcome(token, error) {
    return { status: 'error', message: `Cannot deliver to "${token}"`, details: { error, expoPushToken: token } };
}

/** Serves Expo's two push endpoints on loopback. Like the real service, it quotes tokens in its error messages. */
export async function startPushServiceDouble() {
    const tokensByTicketId = new Map();
    const service = {
        /** `{ headers, messages }` of each accepted send request. */
        sendRequests: [],
        /** The token of each ticket whose receipt has been requested. */
        receiptLookups: [],
        /** An error code by token, for that token's next ticket. */
        nextTicketErrors: new Map(),
        /** An error code by token, or `pending` for a receipt that is not ready. */
        receiptStates: new Map(),
        /** HTTP statuses with which the next requests fail. */
        nextFailureStatuses: [],
    };

    function createTicket({ to: token }) {
        const error = service.nextTicketErrors.get(token);
        const id = randomUUID();

        service.nextTicketErrors.delete(token);
        tokensByTicketId.set(id, token);

        return error ? createErrorOutcome(token, error) : { status: 'ok', id };
    }

    function createReceipt(ticketId) {
        const token = tokensByTicketId.get(ticketId);
        const state = service.receiptStates.get(token);
        service.receiptLookups.push(token);

        if (state === 'pending') {
            return undefined;
        }

        return state ? createErrorOutcome(token, state) : { status: 'ok' };
    }

    const server = createServer(async (request, response) => {
        const { url, headers } = request;
        const body = await json(headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
        response.statusCode = service.nextFailureStatuses.shift() ?? 200;

        if (response.statusCode !== 200) {
            response.end(JSON.stringify({ errors: [{ code: 'REQUEST_FAILED', message: JSON.stringify(body) }] }));
        } else if (url === '/--/api/v2/push/send') {
            service.sendRequests.push({ headers, messages: body });
            response.end(JSON.stringify({ data: body.map(createTicket) }));
        } else {
            response.end(JSON.stringify({ data: Object.fromEntries(body.ids.map((id) => [id, createReceipt(id)])) }));
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return { ...service, url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
