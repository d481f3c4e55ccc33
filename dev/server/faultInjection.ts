import { setTimeout as sleep } from 'node:timers/promises';
import { API_ERRORS, PROBLEM_CONTENT_TYPE, ROUTES, type ApiErrorCode, type RouteName } from '@ambocard/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

const faultSchema = z.strictObject({
    delayMs: z.int32().min(0).optional(),
    errorCode: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]).optional(),
    /** Closes the connection before the request is handled. */
    isRefused: z.boolean().optional(),
    /** Closes the connection after the request is handled, in place of the response. */
    isResponseDropped: z.boolean().optional(),
});

const faultsBodySchema = z.object({ faults: z.partialRecord(z.enum([...ROUTE_NAMES, '*']), faultSchema) });

/** The fault of each API route. `*` applies to the routes that have none of their own. */
type Faults = z.infer<typeof faultsBodySchema>['faults'];

export interface FaultInjection {
    /** Replaces all faults. */
    setFaults: (faults: Faults) => void;
}

export function sendApiError(reply: FastifyReply, code: ApiErrorCode, detail?: string): FastifyReply {
    const { status, title } = API_ERRORS[code];

    return reply.status(status).type(PROBLEM_CONTENT_TYPE).send({ status, title, code, detail });
}

/** Adds `PUT /dev/faults`. Pass the root instance, so that the hooks apply to every route. */
export function registerFaultInjection(server: FastifyInstance): FaultInjection {
    let faults: Faults = {};

    function findFault({ method, routeOptions }: FastifyRequest): z.infer<typeof faultSchema> | undefined {
        const name = ROUTE_NAMES.find(
            (name) => ROUTES[name].method === method && ROUTES[name].path === routeOptions.url
        );

        return name && (faults[name] ?? faults['*']);
    }

    server.addHook('preHandler', async (request, reply) => {
        const { delayMs, isRefused, errorCode } = findFault(request) ?? {};

        if (delayMs) {
            await sleep(delayMs, undefined, { ref: false });
        }

        if (isRefused) {
            reply.hijack();
            request.socket.destroy();
        } else if (errorCode) {
            await sendApiError(reply, errorCode);
        }
    });

    server.addHook('onSend', (request, _reply, payload, done) => {
        if (findFault(request)?.isResponseDropped) {
            request.socket.destroy();
        }

        done(null, payload);
    });

    server.put('/dev/faults', (request, reply) => {
        const { data, error } = faultsBodySchema.safeParse(request.body);

        if (error) {
            return sendApiError(reply, 'invalid_input', z.prettifyError(error));
        }

        faults = data.faults;

        return reply.status(204).send();
    });

    return {
        setFaults(newFaults) {
            faults = newFaults;
        },
    };
}
