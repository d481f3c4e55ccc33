import type { FastifyInstance } from 'fastify';
import { addReadRoute, addWriteRoute } from '../../http/routing.ts';
import { previewInvite } from '../relations/previewService.ts';
import { createInvite, getInvite, listInvites, revokeInvite } from './service.ts';

export function addInviteRoutes(server: FastifyInstance, publicUrl: string): void {
    addWriteRoute(server, 'createInvite', {
        write: (transaction, { body }, inviteId) => createInvite(transaction, inviteId, body),
        read: (transaction, _input, inviteId) => getInvite(transaction, inviteId, publicUrl),
    });

    addReadRoute(server, 'listInvites', async (transaction) => ({
        invites: await listInvites(transaction, publicUrl),
    }));

    addReadRoute(server, 'previewInvite', (transaction, { params }) => previewInvite(transaction, params.code));

    addWriteRoute(server, 'revokeInvite', {
        write: (transaction, { params }) => revokeInvite(transaction, params.code),
    });
}
