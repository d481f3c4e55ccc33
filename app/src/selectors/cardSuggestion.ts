import {
    findMissingCategories,
    isContactCategory,
    listCategories,
    type Card,
    type FieldCategory,
    type Profile,
    type Purpose,
} from '@ambocard/core';
import { getCardFields } from './cards.ts';

/** Returns the card to preselect for an offer: one that suits the request and shares little. */
export function suggestCard(
    { cards, fields }: Pick<Profile, 'cards' | 'fields'>,
    requiredCategories: readonly FieldCategory[],
    purpose?: Purpose
): Card | undefined {
    const getCategories = (card: Card): FieldCategory[] => listCategories(getCardFields(card, fields));
    const preferences: ((card: Card) => boolean)[] = [
        (card) => findMissingCategories(requiredCategories, getCategories(card)).length === 0,
        (card) => getCategories(card).some(isContactCategory),
        (card) => card.purpose === purpose,
    ];
    let candidates = cards.filter((card) => card.fieldIds.length > 0);

    // In order of importance, each preference narrows the candidates unless none of them meets it.
    for (const meetsPreference of preferences) {
        if (candidates.some(meetsPreference)) {
            candidates = candidates.filter(meetsPreference);
        }
    }

    return candidates.sort((first, second) => first.fieldIds.length - second.fieldIds.length)[0];
}
