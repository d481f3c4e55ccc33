/** Returns NaN unless `text` is a plain decimal number. A Swedish keypad has a comma for the decimal point. */
export function parseDecimal(text: string): number {
    const normalizedText = text.trim().replace(',', '.');

    return /^\d+\.?\d*$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Returns the value of a checklist after `item` was checked or unchecked. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
