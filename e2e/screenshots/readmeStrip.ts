import path from 'node:path';
import sharp from 'sharp';
import { getScreenshotPath, VARIANTS } from './variants.ts';

const SCENE_NAMES = ['relations', 'request', 'relation', 'nearby', 'trust-share'];
const STRIP_PATH = path.join(import.meta.dirname, '../../docs/images/screens.png');
const BACKGROUND_COLOR = '#DED8F7';
const CORNER_RADIUS = 24;
const GAP = 32;

const { width, height } = VARIANTS[0].viewport;
const CORNER_MASK = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`
);

function loadRoundedScreen(sceneName: string): Promise<Buffer> {
    return sharp(getScreenshotPath('light', sceneName))
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer();
}

/** Joins five of the captured screens into the picture that the README shows. */
export async function writeReadmeStrip(): Promise<void> {
    const screens = await Promise.all(SCENE_NAMES.map(loadRoundedScreen));
    const row = await sharp(screens, { join: { across: screens.length, shim: GAP, background: BACKGROUND_COLOR } })
        .png()
        .toBuffer();

    await sharp(row)
        .flatten({ background: BACKGROUND_COLOR })
        .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: BACKGROUND_COLOR })
        .png({ palette: true, dither: 0 })
        .toFile(STRIP_PATH);
}
