const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;

/** The space after the colon distinguishes a label from a URL scheme. */
const LEADING_LABEL = /^[\p{L} -]+\.?: /u;
const ENCLOSED_TEXT = /^[<(["'“”‘’«»„](.*)[>)\]"'“”‘’«»]$/;
const SENTENCE_PUNCTUATION = /[ .,;:!?…。、]{1,4}$/;

/** Replaces the full-width letters, digits and signs of East Asian keyboards with their ASCII forms. */
export function convertFullWidthCharacters(text: string): string {
    return text.replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'));
}

/** Removes a label such as "Work: ", and the quotes or brackets that enclose the rest. */
export function unwrapValue(text: string): string {
    return text.replace(LEADING_LABEL, '').replace(ENCLOSED_TEXT, '$1').trim();
}

export function removeSentencePunctuation(text: string): string {
    return text.replace(SENTENCE_PUNCTUATION, '');
}

/** Returns null when `text` has a malformed escape sequence. */
export function decodePercentEncoding(text: string): string | null {
    try {
        return decodeURIComponent(text);
    } catch {
        return null;
    }
}
