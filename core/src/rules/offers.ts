import type { Card } from '../contract/cards.ts';
import type { Purpose } from '../contract/primitives.ts';
import type { Offer } from '../contract/relations.ts';
import { findMissingCategories, listCategories, sortCategories, type FieldCategory } from './categories.ts';

export function createOffer(
    card: Pick<Card, 'purpose' | 'durationDays'>,
    cardFields: readonly { category: FieldCategory }[]
): Offer {
    const categories = listCategories(cardFields).map((category) => ({
        category,
        fieldCount: cardFields.filter((field) => field.category === category).length,
    }));

    return { categories, purpose: card.purpose, durationDays: card.durationDays };
}

function serializeOffer({ categories, purpose, durationDays }: Offer): string {
    return [purpose, durationDays, ...categories.map(({ category, fieldCount }) => `${category}=${fieldCount}`)].join();
}

export function areOffersEqual(first: Offer, second: Offer): boolean {
    return serializeOffer(first) === serializeOffer(second);
}

/** A relation is for business only when every card on it is. A null entry is a side without a card. */
export function getRelationPurpose(cards: readonly ({ purpose: Purpose } | null)[]): Purpose {
    return cards.some((card) => card?.purpose === 'personal') ? 'personal' : 'business';
}

/** Returns the categories that a side commits to at activation: those that were asked of it and that it supplied. */
export function getAgreedCategories(requestedCategories: readonly FieldCategory[], offer: Offer): FieldCategory[] {
    const offeredCategories = listCategories(offer.categories);

    return sortCategories(requestedCategories).filter((category) => offeredCategories.includes(category));
}

/**
 * Returns whether a pending or active relation ends when the member's side is left with `remainingCategories`.
 * Editing a card, changing the card and deleting a field all use this rule.
 */
export function wouldEndRelation(
    relation: { ownAgreedCategories: readonly FieldCategory[] },
    remainingCategories: readonly FieldCategory[]
): boolean {
    return (
        remainingCategories.length === 0 ||
        findMissingCategories(relation.ownAgreedCategories, remainingCategories).length > 0
    );
}
