import { buildCodeUrl, parseCode, type CodeKind } from '@ambocard/core';

export interface ScannedCode {
    kind: CodeKind;
    code: string;
}

const CODE_KINDS: CodeKind[] = ['invite', 'trust'];

/** Accepts only a link, because the text of a foreign QR code, such as a serial number, can look like a bare code. */
export function parseScannedCode(text: string): ScannedCode | null {
    for (const kind of CODE_KINDS) {
        const code = parseCode(kind, text);

        if (code !== null && text.endsWith(buildCodeUrl(kind, '', code))) {
            return { kind, code };
        }
    }

    return null;
}
