import { normalizeSingleLineText } from '@ambocard/core';
import { parseDigits } from 'libphonenumber-js/max';

/** The comma of a Swedish keypad, and the Arabic decimal separator. */
const DECIMAL_SEPARATOR = /[,\u066b]/;

/** Three decimals are refused, because "1,000" may mean one thousand. */
const DECIMAL_NUMBER = /^\d+(\.\d{0,2})?$/;

/** Returns NaN unless `text` is a plain decimal number. A keypad types the digits of the phone's language. */
export function parseDecimal(text: string): number {
    const asciiText = normalizeSingleLineText(text)
        .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit)
        .replace(DECIMAL_SEPARATOR, '.');

    return DECIMAL_NUMBER.test(asciiText) ? Number(asciiText) : NaN;
}

/** Returns the value of a checklist after `item` was checked or unchecked. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
