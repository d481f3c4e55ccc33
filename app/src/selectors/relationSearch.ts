import { normalizeSingleLineText, type Relation } from '@ambocard/core';

/** Letters with a stroke or ligature, which Unicode decomposition leaves as they are. */
const LETTER_EQUIVALENTS: Record<string, string> = {
    ø: 'o',
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ı: 'i',
};
const PHONE_QUERY = /^\+?[\d\s().-]+$/;

/** An unchanged relation keeps its identity, so its text is folded once and not on every keystroke. */
const searchTexts = new WeakMap<Relation, string>();

function foldText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[\u00df-\u0153]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

function getSearchText(relation: Relation): string {
    const { counterpart, note, fields } = relation;
    const searchText =
        searchTexts.get(relation) ??
        foldText(
            [counterpart.legalName ?? counterpart.firstName, note, ...fields.map(({ value }) => value)].join('\n')
        );
    searchTexts.set(relation, searchText);

    return searchText;
}

/** Returns the relations whose name, note and shared values hold every word of `query`, ignoring case and accents. */
export function searchRelations<Item extends Relation>(relations: Item[], query: string): Item[] {
    const text = foldText(normalizeSingleLineText(query));

    if (text === '') {
        return relations;
    }

    const words = text.split(' ');
    // A number is stored as +46701740605 and searched for as 070-174.
    const phoneDigits = PHONE_QUERY.test(text) ? text.replace(/\D/g, '').replace(/^0+/, '') : '';

    return relations.filter((relation) => {
        const searchText = getSearchText(relation);

        return (
            words.every((word) => searchText.includes(word)) || (phoneDigits !== '' && searchText.includes(phoneDigits))
        );
    });
}
