import type { FastifyBaseLogger } from 'fastify';

const RECONNECT_DELAY_MS = 500;

export interface Connection {
    /** Resolves when the connection has ended, for any reason. */
    ended: Promise<unknown>;
    close: () => Promise<void>;
}

export interface PersistentConnection {
    isConnected: () => boolean;
    close: () => Promise<void>;
}

/** Calls `connect`, and calls it again whenever the connection ends. Only a failure of the first attempt rejects. */
export async function keepConnected(
    connect: () => Promise<Connection>,
    log: FastifyBaseLogger
): Promise<PersistentConnection> {
    let connection: Connection | undefined;
    let reconnectTimer: NodeJS.Timeout | undefined;
    let currentAttempt: Promise<void> | undefined;
    let isClosed = false;

    function scheduleReconnect(): void {
        if (connection && !isClosed) {
            log.warn('The database connection was lost');
        }

        connection = undefined;

        if (!isClosed) {
            reconnectTimer = setTimeout(() => {
                currentAttempt = openConnection().catch(scheduleReconnect);
            }, RECONNECT_DELAY_MS);
        }
    }

    async function openConnection(): Promise<void> {
        connection = await connect();
        connection.ended.then(scheduleReconnect, scheduleReconnect);
    }

    await openConnection();

    return {
        isConnected: () => connection !== undefined,
        async close() {
            isClosed = true;
            clearTimeout(reconnectTimer);
            await currentAttempt;
            await connection?.close();
        },
    };
}
