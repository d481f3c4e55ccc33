import type { FastifyInstance } from 'fastify';
import type { IdentitySettings } from './settings.ts';

export async function addIdentityRoutes(
    _server: FastifyInstance,
    _publicUrl: string,
    _settings: IdentitySettings
): Promise<void> {}
