import type { CardSelection } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { listOwnCards, type OwnCard } from './queries.ts';

export async function getOwnCard(transaction: MemberTransaction, cardId: string): Promise<OwnCard> {
    const [card] = await listOwnCards(transaction, [cardId]);

    if (!card) {
        throw new ApiError('card_not_found', `The member has no card with cardId=${cardId}`);
    }

    return card;
}

/** `fieldIds` must have no duplicates. Their order is ignored. */
export function hasExactFields(card: OwnCard, fieldIds: string[]): boolean {
    return card.fields.length === fieldIds.length && card.fields.every((field) => fieldIds.includes(field.id));
}

/** Returns the card that the caller offers, provided that it is as they saw it. Lock the member first. */
export async function getSelectedCard(
    transaction: MemberTransaction,
    { cardId, expectedFieldIds }: CardSelection
): Promise<OwnCard> {
    const card = await getOwnCard(transaction, cardId);

    if (card.fields.length === 0) {
        throw new ApiError('card_empty', `cardId=${cardId} has no fields`);
    }

    if (!hasExactFields(card, expectedFieldIds)) {
        throw new ApiError('card_changed', `The fields of cardId=${cardId} differ from expectedFieldIds`);
    }

    return card;
}
