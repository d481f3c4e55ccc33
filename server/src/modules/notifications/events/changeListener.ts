import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import { keepConnected, type Connection, type PersistentConnection } from '../../../database/reconnection.ts';
import { listCardHolderIds, type Audience } from '../audience.ts';
import { REFRESH_CHANNEL } from '../enqueue.ts';
import type { EventStreams, SessionKey } from './eventStreams.ts';

/** A trigger on the session table notifies this channel. */
const SESSION_ENDED_CHANNEL = 'session_ended';

/** The connection sends nothing after LISTEN, so only TCP keepalive probes can detect a vanished server. */
const CLIENT_OPTIONS: pg.ClientConfig = {
    application_name: 'ambocard_change_listener',
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
};

async function listenToChannels(
    connectionString: string,
    onNotification: (notification: pg.Notification) => void
): Promise<Connection> {
    const client = new pg.Client({ connectionString, ...CLIENT_OPTIONS });
    const ended = new Promise((resolve) => client.once('end', () => resolve(undefined)));

    client.on('error', () => void client.end());
    client.on('notification', onNotification);

    try {
        await client.connect();
        await client.query(`listen ${REFRESH_CHANNEL}; listen ${SESSION_ENDED_CHANNEL}`);
    } catch (error) {
        await client.end();
        throw error;
    }

    return { ended, close: () => client.end() };
}

/** Forwards the changes that any server process commits to this process's streams, over one database connection. */
export function startChangeListener(
    { database, log }: FastifyInstance,
    databaseUrl: string,
    streams: EventStreams
): Promise<PersistentConnection> {
    async function refreshAudience({ memberIds, cardHolders }: Audience): Promise<void> {
        streams.refreshMembers(memberIds, 'all');

        if (cardHolders && !streams.isEmpty) {
            const holderIds = await database.runTransaction((transaction) =>
                listCardHolderIds(transaction, cardHolders)
            );

            streams.refreshMembers(holderIds, 'relations');
        }
    }

    async function forwardNotification({ channel, payload = '' }: pg.Notification): Promise<void> {
        if (channel === SESSION_ENDED_CHANNEL) {
            streams.closeSessionStreams(JSON.parse(payload) as SessionKey);
        } else {
            await refreshAudience(JSON.parse(payload) as Audience);
        }
    }

    return keepConnected(async () => {
        const connection = await listenToChannels(databaseUrl, (notification) => {
            forwardNotification(notification).catch((error: unknown) => {
                log.error({ err: error }, `Forwarding a notification from channel=${notification.channel} failed`);
            });
        });

        // PostgreSQL does not resend what was notified while no connection was listening.
        streams.refreshAllMembers();

        return connection;
    }, log);
}
