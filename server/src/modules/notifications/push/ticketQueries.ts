import type { PushData } from '@ambocard/core';
import { sql } from 'kysely';
import { anyOf } from '../../../database/expressions.ts';
import type { Transaction } from '../../../database/transaction.ts';

/** One message for one phone. */
export interface PushDelivery {
    pushTokenId: string;
    data: PushData;
}

export interface StoredTicket extends PushDelivery {
    id: string;
}

export async function insertTickets({ db }: Transaction, tickets: StoredTicket[]): Promise<void> {
    await sql`
        insert into push_ticket (id, push_token_id, data)
        select * from jsonb_to_recordset(${JSON.stringify(tickets)}) as (id text, "pushTokenId" uuid, data jsonb)
    `.execute(db);
}

export function listTicketsBefore({ db }: Transaction, createdBefore: Date): Promise<StoredTicket[]> {
    return db
        .selectFrom('pushTicket')
        .select(['id', 'pushTokenId', 'data'])
        .where('createdAt', '<=', createdBefore.toISOString())
        .execute();
}

export async function deleteTicketsBefore({ db }: Transaction, createdBefore: Date): Promise<void> {
    await db.deleteFrom('pushTicket').where('createdAt', '<=', createdBefore.toISOString()).execute();
}

export async function deleteTickets({ db }: Transaction, ticketIds: string[]): Promise<void> {
    await db.deleteFrom('pushTicket').where('id', '=', anyOf(ticketIds)).execute();
}
