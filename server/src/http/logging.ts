import {
    LogController,
    type FastifyError,
    type FastifyReply,
    type FastifyRequest,
    type FastifyServerOptions,
} from 'fastify';
import pg from 'pg';

export interface LogSettings {
    level: string;
    /** Standard output when absent. */
    stream?: { write(line: string): void };
}

/** Logs the route pattern instead of the URL, whose path and query can hold a code. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
    return { method: request.method, route: request.routeOptions.url };
}

/** Drops an error's other properties, which can hold a response or a row. PostgreSQL also quotes values in messages. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
    const message =
        error instanceof pg.DatabaseError
            ? `sqlState=${error.code} routine=${error.routine} constraint=${error.constraint}`
            : error.message;
    const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));

    return { type: error.constructor.name, message, stack: frames.join('\n') };
}

/** Logs a request once, when it completes. Fastify's default is a second line when it arrives. */
export class CompletionLogController extends LogController {
    override incomingRequest(): void {}

    override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
        const entry = { req: request, res: reply, responseTime: reply.elapsedTime };

        if (error) {
            reply.log.error({ ...entry, err: error }, 'Sending the response failed');
        } else {
            reply.log.info(entry, 'Request completed');
        }
    }
}

export function createLoggerOptions(settings: LogSettings): FastifyServerOptions['logger'] {
    return { ...settings, serializers: { req: serializeRequest, err: serializeError } };
}
