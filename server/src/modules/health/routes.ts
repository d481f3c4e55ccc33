import type { FastifyInstance } from 'fastify';
import type { PersistentConnection } from '../../database/reconnection.ts';
import { ApiError } from '../../http/apiError.ts';

const HEALTHY = { status: 'ok' };

export function addHealthRoutes(server: FastifyInstance, changeListener: PersistentConnection): void {
    // Probes arrive every few seconds, so only their failures are logged.
    const logLevel = 'warn';

    server.get('/health/live', { logLevel, schema: { summary: 'Check that the process answers' } }, () => HEALTHY);

    server.get('/health/ready', { logLevel, schema: { summary: 'Check that the database is usable' } }, () => {
        if (!changeListener.isConnected()) {
            throw new ApiError('service_unavailable', 'The change listener has no database connection');
        }

        return server.database.runTransaction(() => Promise.resolve(HEALTHY));
    });
}
