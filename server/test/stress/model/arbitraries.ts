import * as fc from 'fast-check';

/** A command is generated before the state that it runs in, so it names an item by an index that wraps around. */
export const indexArbitrary = fc.nat(999);

export const rareFlagArbitrary = fc.nat(9).map((value) => value === 9);

/** Few categories, so that cards often cover a request. Only the first two filter Nearby. */
export const CATEGORIES = ['phone', 'email', 'custom'];

export const categoryListArbitrary = fc.subarray([...CATEGORIES, 'age'], { maxLength: 2 });

export function selectItem(items, index) {
    return items[index % items.length];
}

/** Selects among the items that an operation normally applies to, or among all of them when `isUnfiltered` is set. */
export function selectMatchingItem(items, predicate, { index, isUnfiltered }) {
    return selectItem(isUnfiltered ? items : items.filter(predicate), index);
}

export const selectorArbitrary = fc.record({ index: indexArbitrary, isUnfiltered: rareFlagArbitrary });

export const cardChoiceArbitrary = fc.record({ selector: selectorArbitrary, isStale: rareFlagArbitrary });

/** Returns one of the member's cards, the body properties that offer it, and the reasons to refuse it. */
export function chooseCard(cards, { selector, isStale }) {
    const card = selectMatchingItem(cards, ({ fields }) => fields.length > 0, selector) ?? cards[0];
    const previewedFields = isStale ? card.fields.slice(1) : card.fields;

    return {
        card,
        body: { cardId: card.id, expectedFieldIds: previewedFields.map((field) => field.id) },
        refusals: { card_empty: card.fields.length === 0, card_changed: previewedFields.length < card.fields.length },
    };
}
