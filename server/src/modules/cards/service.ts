import type { Card, RouteBody } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError, assertBelowLimit } from '../../http/apiError.ts';
import { lockOwnMember } from '../members/service.ts';
import { enqueueCardNotification, enqueueChangeNotification } from '../notifications/enqueue.ts';
import { applyCardEdits } from '../relations/cardChangeService.ts';
import { lockOpenRelations } from '../relations/service.ts';
import { getOwnCard, hasExactFields } from './cardSelection.ts';
import { deleteCard, insertCard, listOwnCards, replaceCardFields, updateCard, type OwnCard } from './queries.ts';

type CardBody = RouteBody<'putCard'>;

function createCardResponse({ fields, ...card }: OwnCard): Card {
    return { ...card, fieldIds: fields.map((field) => field.id), preset: card.presetKey !== null };
}

export async function getCard(transaction: MemberTransaction, cardId: string): Promise<Card> {
    return createCardResponse(await getOwnCard(transaction, cardId));
}

export async function listCards(transaction: MemberTransaction): Promise<Card[]> {
    const cards = await listOwnCards(transaction);

    return cards.map(createCardResponse);
}

async function setCardFields(transaction: MemberTransaction, cardId: string, fieldIds: string[]): Promise<void> {
    const fieldCount = await replaceCardFields(transaction, cardId, fieldIds);

    if (fieldCount !== fieldIds.length) {
        throw new ApiError('field_not_found', `The member owns ${fieldCount} of ${fieldIds.length} fieldIds`);
    }
}

async function createCard(transaction: MemberTransaction, cardId: string, body: CardBody): Promise<void> {
    const { name, purpose, durationDays, fieldIds } = body;
    const cards = await listOwnCards(transaction);

    if (cards.some((card) => card.id === cardId)) {
        throw new ApiError('version_conflict', `cardId=${cardId} exists and baseVersion is missing`);
    }

    assertBelowLimit('cardsPerMember', cards.length);

    if (!(await insertCard(transaction, { id: cardId, name, purpose, durationDays, presetKey: null }))) {
        throw new ApiError('card_not_found', `cardId=${cardId} belongs to another member`);
    }

    await setCardFields(transaction, cardId, fieldIds);
    await enqueueChangeNotification(transaction);
}

async function editCard(transaction: MemberTransaction, cardId: string, body: CardBody): Promise<void> {
    const card = await getOwnCard(transaction, cardId);

    if (card.version !== body.baseVersion) {
        throw new ApiError('version_conflict', `cardId=${cardId} has version=${card.version}, not ${body.baseVersion}`);
    }

    await updateCard(transaction, cardId, body);
    await setCardFields(transaction, cardId, body.fieldIds);
    await applyCardEdits(transaction, await listOwnCards(transaction, [cardId]), body.endRelationIds);
    await enqueueCardNotification(transaction, hasExactFields(card, body.fieldIds) ? [] : [cardId]);
}

export async function saveCard(transaction: MemberTransaction, cardId: string, body: CardBody): Promise<void> {
    await lockOwnMember(transaction);

    if (body.baseVersion === undefined) {
        await createCard(transaction, cardId, body);
    } else {
        await editCard(transaction, cardId, body);
    }
}

export async function removeCard(transaction: MemberTransaction, cardId: string): Promise<void> {
    await lockOwnMember(transaction);

    const card = await getOwnCard(transaction, cardId);

    if (card.presetKey !== null) {
        throw new ApiError('preset_locked', `cardId=${cardId} has presetKey=${card.presetKey}`);
    }

    const relations = await lockOpenRelations(transaction, [cardId]);

    if (relations.length > 0) {
        const relationIds = relations.map((relation) => relation.id);

        throw new ApiError('card_in_use', `cardId=${cardId} is on ${relations.length} open relations`, { relationIds });
    }

    await deleteCard(transaction, cardId);
    await enqueueChangeNotification(transaction);
}
