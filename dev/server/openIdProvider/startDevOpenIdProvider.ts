import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRedirectUri } from '@ambocard/server/modules/identity/routes.ts';
import type { IdentitySettings } from '@ambocard/server/modules/identity/settings.ts';
import { createOpenIdProvider } from './createOpenIdProvider.ts';
import { createDevIdentitySettings, DEV_CLIENT } from './devClient.ts';

interface Options {
    /** The address to listen on. */
    host: string;
    /** The URL of the dev API. The issuer takes its hostname, so that a phone that reaches one reaches both. */
    publicUrl: string;
}

export interface DevOpenIdProvider {
    issuer: string;
    /** The settings with which the dev API verifies people at this provider. */
    identity: IdentitySettings;
    close(): Promise<void>;
}

/** Starts the provider on a free port. */
export async function startDevOpenIdProvider({ host, publicUrl }: Options): Promise<DevOpenIdProvider> {
    const server = createServer().listen(0, host);
    await once(server, 'listening');

    const issuer = `http://${new URL(publicUrl).hostname}:${(server.address() as AddressInfo).port}`;
    const client = { ...DEV_CLIENT, redirect_uris: [getRedirectUri(publicUrl)] };
    const handleRequest = createOpenIdProvider(issuer, { clients: [client] }).callback();
    server.on('request', (request, response) => void handleRequest(request, response));

    return {
        issuer,
        identity: createDevIdentitySettings(issuer),
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
