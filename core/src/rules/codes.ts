import { MAX_LENGTHS } from '../contract/limits.ts';
import { normalizeSingleLineText } from './text.ts';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CODE_FORMATS = {
    invite: { length: 12, pathSegment: 'i' },
    trust: { length: 8, pathSegment: 't' },
} as const;

export type CodeKind = keyof typeof CODE_FORMATS;

/** Returns a random code. 256 is a multiple of the alphabet's length, so every character is equally likely. */
export function generateCode(kind: CodeKind, getRandomBytes: (byteCount: number) => Uint8Array): string {
    const bytes = getRandomBytes(CODE_FORMATS[kind].length);

    return Array.from(bytes, (byte) => CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length)).join('');
}

/** Returns the canonical form of a typed code, or of the code in a pasted link or message. Null when there is none. */
export function parseCode(kind: CodeKind, input: string): string | null {
    // Unicode normalization takes quadratic time on a long run of combining marks.
    if (input.length > MAX_LENGTHS.value) {
        return null;
    }

    const { length, pathSegment } = CODE_FORMATS[kind];
    const text = normalizeSingleLineText(input).normalize('NFKC');
    const linkedCode = new RegExp(`/${pathSegment}/([0-9a-z-]+)`, 'i').exec(text)?.[1];
    const code = (linkedCode ?? text)
        .toUpperCase()
        .replace(/[\s\u2010-\u2015\u2212-]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
    const isValid = code.length === length && [...code].every((character) => CROCKFORD_ALPHABET.includes(character));

    return isValid ? code : null;
}

/** Returns the code in groups of four characters, for display. */
export function formatCode(code: string): string {
    return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function buildCodeUrl(kind: CodeKind, publicUrl: string, code: string): string {
    return `${publicUrl}/${CODE_FORMATS[kind].pathSegment}/${code}`;
}
