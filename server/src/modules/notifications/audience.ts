import { anyOf } from '../../database/expressions.ts';
import type { Transaction } from '../../database/transaction.ts';

/** Stands for every member who has one of the owner's `cardIds` in an active relation. */
export interface CardHolders {
    ownerId: string;
    cardIds: string[];
}

/** The members whom a change concerns. */
export interface Audience {
    memberIds: string[];
    cardHolders?: CardHolders;
}

export async function listCardHolderIds({ db }: Transaction, { ownerId, cardIds }: CardHolders): Promise<string[]> {
    const sides = await db
        .selectFrom('relationSide')
        .select('counterpartId')
        .where('memberId', '=', ownerId)
        .where('ownCardId', '=', anyOf(cardIds))
        .where('status', '=', 'active')
        .execute();

    return sides.flatMap((side) => side.counterpartId ?? []);
}
