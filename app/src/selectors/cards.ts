import {
    type Card,
    type Field,
    type FieldCategory,
    isOpenStatus,
    listCategories,
    type Relation,
    wouldEndRelation,
} from '@ambocard/core';

type CardContent = Pick<Card, 'id' | 'fieldIds'>;

export function getCardFields(card: CardContent, fields: readonly Field[]): Field[] {
    return fields.filter((field) => card.fieldIds.includes(field.id));
}

export function getCardCategories(card: CardContent | undefined, fields: readonly Field[]): FieldCategory[] {
    return card ? listCategories(getCardFields(card, fields)) : [];
}

/** Returns the pending and active relations in which the member offers or shares one of `cards`. */
export function findRelationsUsingCards(relations: readonly Relation[], cards: readonly CardContent[]): Relation[] {
    return relations.filter(
        (relation) => isOpenStatus(relation.status) && cards.some((card) => card.id === relation.ownCardId)
    );
}

/** Returns the relations that end when the member's cards and fields become `changedCards` and `fields`. */
export function findEndingRelations(
    relations: readonly Relation[],
    changedCards: readonly CardContent[],
    fields: readonly Field[]
): Relation[] {
    return changedCards.flatMap((card) => {
        const remainingCategories = getCardCategories(card, fields);

        return findRelationsUsingCards(relations, [card]).filter((relation) =>
            wouldEndRelation(relation, remainingCategories)
        );
    });
}
