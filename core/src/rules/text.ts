/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

/**
 * Soft hyphens, zero-width spaces and direction marks, which come with copied text. The joiners U+200C and U+200D are
 * absent, because Persian words and emoji need them.
 */
const FORMATTING_MARKS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** No language stacks more than 30 marks (UAX #15), and Unicode normalization sorts a stack in quadratic time. */
const EXCESSIVE_COMBINING_MARKS = /(?:^|\P{M})\p{M}{31}/u;

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
export function isStorableText(text: string): boolean {
    return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

export function countCodePoints(text: string): number {
    return [...text].length;
}

/** Returns trimmed NFC text with `\n` line breaks, or an empty string when no character is visible. */
export function normalizeMultilineText(input: string): string {
    const text = input
        .replace(LINE_BREAKS, '\n')
        .replace(CONTROL_CHARACTERS, '')
        .replace(FORMATTING_MARKS, '')
        .replace(/[^\S\n]+/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .trim();

    if (!VISIBLE_CHARACTER.test(text)) {
        return '';
    }

    return EXCESSIVE_COMBINING_MARKS.test(text) ? text : text.normalize('NFC');
}

export function normalizeSingleLineText(input: string): string {
    return normalizeMultilineText(input).replace(/\n+/g, ' ');
}
