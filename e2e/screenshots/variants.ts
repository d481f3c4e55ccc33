import path from 'node:path';

export const VARIANTS = [
    { colorScheme: 'light', viewport: { width: 390, height: 844 } },
    { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
] as const;

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output/screenshots');

export function getScreenshotPath(colorScheme: 'light' | 'dark', name: string): string {
    return path.join(OUTPUT_DIRECTORY, colorScheme, `${name}.png`);
}
