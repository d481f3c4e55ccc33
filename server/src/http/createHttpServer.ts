import { LIMITS } from '@ambocard/core';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { rejectUnknownRoute, sendProblem } from './errorHandler.ts';
import { addJsonBodyParser } from './jsonBody.ts';
import { CompletionLogController, createLoggerOptions, type LogSettings } from './logging.ts';

/** A code parameter can be a whole pasted link. */
const MAX_PARAMETER_LENGTH = 2_000;

export interface HttpSettings {
    log: LogSettings;
    trustProxy: FastifyServerOptions['trustProxy'];
}

/** Returns a server with validation, problem responses, redacted logs and an OpenAPI document, but no API route. */
export async function createHttpServer({ log, trustProxy }: HttpSettings): Promise<FastifyInstance> {
    const server = Fastify({
        logger: createLoggerOptions(log),
        logController: new CompletionLogController(),
        trustProxy,
        bodyLimit: LIMITS.requestBodyBytes,
        routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH, ignoreTrailingSlash: true },
        frameworkErrors: sendProblem,
    });

    addJsonBodyParser(server);
    server.setValidatorCompiler(validatorCompiler);
    // Clients and tests validate each response against its schema, so the server does not spend time on it too.
    server.setSerializerCompiler(() => JSON.stringify);
    server.setErrorHandler(sendProblem);
    server.setNotFoundHandler(rejectUnknownRoute);

    await server.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Ambocard API', version: '1' },
            components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
        },
        transform: jsonSchemaTransform,
    });
    server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

    return server;
}
