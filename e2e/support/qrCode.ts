import { readFileSync } from 'node:fs';
import type { Locator } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without wasmBinary, the library downloads its WebAssembly file from a CDN.
const wasmFile = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: wasmFile.buffer } });

/** Reads the QR code from the pixels of `image`, as a camera does. */
export async function decodeQrCode(image: Locator): Promise<string> {
    const [qrCode] = await readBarcodes(await image.screenshot(), { formats: ['QRCode'] });

    if (!qrCode) {
        throw new Error('The image has no readable QR code');
    }

    return qrCode.text;
}
