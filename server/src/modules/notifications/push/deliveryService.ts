import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../../database/database.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { splitIntoBatches } from '../batches.ts';
import { RECEIPTS_PER_REQUEST, type PushGateway } from './pushGateway.ts';
import { createPushMessage } from './pushMessage.ts';
import { enqueueDeliveries } from './service.ts';
import {
    deleteTickets,
    deleteTicketsBefore,
    insertTickets,
    listTicketsBefore,
    type PushDelivery,
    type StoredTicket,
} from './ticketQueries.ts';
import { deleteTokens, listTokens } from './tokenQueries.ts';

export const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;

export interface PushContext {
    database: Database;
    pushGateway: PushGateway;
    log: FastifyBaseLogger;
}

interface DeliveryResult {
    delivery: PushDelivery;
    outcome: ExpoPushTicket | ExpoPushReceipt | undefined;
}

/** Omits a delivery whose token has been removed since it was enqueued. */
async function createMessages(
    transaction: Transaction,
    deliveries: PushDelivery[]
): Promise<{ delivery: PushDelivery; message: ExpoPushMessage }[]> {
    const pushTokenIds = deliveries.map((delivery) => delivery.pushTokenId);
    const tokens = await listTokens(transaction, pushTokenIds);

    return deliveries.flatMap((delivery) => {
        const row = tokens.find(({ id }) => id === delivery.pushTokenId);

        return row ? { delivery, message: createPushMessage(row.token, row.language, delivery.data) } : [];
    });
}

/** Deletes unregistered tokens, logs the errors that need the operator, and returns the deliveries to repeat. */
async function handleErrors(
    transaction: Transaction,
    results: DeliveryResult[],
    log: FastifyBaseLogger
): Promise<PushDelivery[]> {
    const unregisteredTokenIds: string[] = [];
    const throttledDeliveries: PushDelivery[] = [];

    for (const { delivery, outcome } of results) {
        const errorCode = outcome?.status === 'error' ? (outcome.details?.error ?? 'Unknown') : undefined;

        if (errorCode === 'DeviceNotRegistered') {
            unregisteredTokenIds.push(delivery.pushTokenId);
        } else if (errorCode === 'MessageRateExceeded') {
            throttledDeliveries.push(delivery);
        } else if (errorCode !== undefined) {
            log.error({ errorCode }, 'The push service could not deliver a message');
        }
    }

    await deleteTokens(transaction, unregisteredTokenIds);

    return throttledDeliveries;
}

/** Sends one request to the push service, outside any transaction. Returns the deliveries that were throttled. */
export async function sendPush(context: PushContext, deliveries: PushDelivery[]): Promise<PushDelivery[]> {
    const { database, pushGateway, log } = context;
    const entries = await database.runTransaction((transaction) => createMessages(transaction, deliveries));

    if (entries.length === 0) {
        return [];
    }

    const tickets = await pushGateway.sendMessages(entries.map((entry) => entry.message));
    const results = entries.map(({ delivery }, index) => ({ delivery, outcome: tickets[index] }));
    const acceptedTickets = results.flatMap(({ delivery, outcome }) =>
        outcome?.status === 'ok' ? { id: outcome.id, ...delivery } : []
    );

    return database.runTransaction(async (transaction) => {
        await insertTickets(transaction, acceptedTickets);

        return handleErrors(transaction, results, log);
    });
}

async function checkReceiptBatch({ database, pushGateway, log }: PushContext, tickets: StoredTicket[]): Promise<void> {
    const receipts = await pushGateway.getReceipts(tickets.map((ticket) => ticket.id));
    const results = tickets.map(({ id, ...delivery }) => ({ delivery, outcome: receipts[id] }));

    await database.runTransaction(async (transaction) => {
        await enqueueDeliveries(transaction, await handleErrors(transaction, results, log));
        await deleteTickets(transaction, Object.keys(receipts));
    });
}

/** A ticket whose receipt is not ready stays stored, until the push service no longer keeps receipts that old. */
export async function checkPushReceipts(context: PushContext): Promise<void> {
    const tickets = await context.database.runTransaction(async (transaction) => {
        await deleteTicketsBefore(transaction, subHours(transaction.now, RECEIPT_RETENTION_HOURS));

        return listTicketsBefore(transaction, subMinutes(transaction.now, RECEIPT_DELAY_MINUTES));
    });

    for (const batch of splitIntoBatches(tickets, RECEIPTS_PER_REQUEST)) {
        await checkReceiptBatch(context, batch);
    }
}
