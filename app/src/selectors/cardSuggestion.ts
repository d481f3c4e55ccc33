import {
    findMissingCategories,
    isContactCategory,
    type Card,
    type FieldCategory,
    type Profile,
    type Purpose,
} from '@ambocard/core';
import { getCardCategories } from './cards.ts';

/** Returns the card to preselect for an offer: one that suits the request and shares little. */
export function suggestCard(
    { cards, fields }: Pick<Profile, 'cards' | 'fields'>,
    requiredCategories: readonly FieldCategory[],
    purpose?: Purpose
): Card | undefined {
    function coversRequest(card: Card): boolean {
        return findMissingCategories(requiredCategories, getCardCategories(card, fields)).length === 0;
    }

    // A new account's only non-empty card is Dating, which would give a stranger the member's exact age by default.
    function isSuggestible(card: Card): boolean {
        return card.presetKey !== 'dating' || (requiredCategories.length > 0 && coversRequest(card));
    }

    const preferences: ((card: Card) => boolean)[] = [
        coversRequest,
        (card) => card.presetKey !== 'dating',
        (card) => getCardCategories(card, fields).some(isContactCategory),
        (card) => card.purpose === purpose,
    ];
    let candidates = cards.filter((card) => card.fieldIds.length > 0 && isSuggestible(card));

    // In order of importance, each preference narrows the candidates unless none of them meets it.
    for (const meetsPreference of preferences) {
        if (candidates.some(meetsPreference)) {
            candidates = candidates.filter(meetsPreference);
        }
    }

    return candidates.sort((first, second) => first.fieldIds.length - second.fieldIds.length)[0];
}
