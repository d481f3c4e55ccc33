import type { FastifyInstance } from 'fastify';
import { addReadRoute, addWriteRoute } from '../../http/routing.ts';
import { deleteAccount, exportAccount } from './service.ts';

export function addAccountRoutes(server: FastifyInstance): void {
    addReadRoute(server, 'exportAccount', exportAccount);

    addWriteRoute(server, 'deleteAccount', { write: deleteAccount });
}
