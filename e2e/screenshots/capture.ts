import { expect, type Locator, type Page, type PageScreenshotOptions } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { PreviewPhone } from '../support/previewPhone.ts';
import { PUBLIC_PAGES } from '../support/publicPages.ts';
import { writeReadmeStrip } from './readmeStrip.ts';
import type { Scene } from './scene.ts';
import { ACCOUNT_SCENES } from './scenes/accountScenes.ts';
import { NEARBY_SCENES } from './scenes/nearbyScenes.ts';
import { PROFILE_SCENES } from './scenes/profileScenes.ts';
import { RELATION_SCENES } from './scenes/relationScenes.ts';
import { TRUST_SCENES } from './scenes/trustScenes.ts';
import { WELCOME_SCENES } from './scenes/welcomeScenes.ts';
import { getScreenshotPath, VARIANTS } from './variants.ts';

/** The scenes run in this order on one database, so each sees what the earlier ones have sent to the server. */
const SCENES = [WELCOME_SCENES, PROFILE_SCENES, RELATION_SCENES, NEARBY_SCENES, TRUST_SCENES, ACCOUNT_SCENES].flat();

/** Shows once Relations, Profile setup or Welcome has its data. */
const LOADED_TEXT = /^(Active relations|How can people reach you|Sweden)/;

/** Hides what a phone does not have: the device panel's handle and the browser's focus ring. */
const PREVIEW_STYLE = '.panel-handle { display: none } * { outline: none !important }';

/** Runs the scene's steps, and returns the element that has its `expectedText`. */
async function openScene(phone: PreviewPhone, scene: Scene): Promise<Locator> {
    const { loginName = 'maja', steps, expectedText, isLoading } = scene;
    const subject = phone.getText(expectedText).first();

    await phone.openApp(loginName ?? undefined);
    // A step that goes offline must not interrupt the first refresh.
    await phone.getText(LOADED_TEXT).first().waitFor();

    for (const step of steps) {
        await (typeof step === 'function' ? step(phone) : phone.pressButtons(step));
    }

    await subject.waitFor();
    await expect(phone.screen.getByRole('progressbar')).toHaveCount(isLoading ? 1 : 0);
    // Outside the viewport, the pointer causes no hover effect.
    await phone.page.mouse.move(-1, -1);

    return subject;
}

/** The app animates in JavaScript, which Playwright cannot skip, so this repeats until two captures are equal. */
async function captureWhenStable(page: Page, options: PageScreenshotOptions): Promise<void> {
    let previousImage = await page.screenshot(options);

    await expect(async () => {
        const image = await page.screenshot(options);
        const isStable = image.equals(previousImage);
        previousImage = image;

        expect(isStable).toBe(true);
    }).toPass({ intervals: [100] });
}

/** Captures the page of `subject` in each variant, scrolled so that `subject` shows. */
async function captureVariants(subject: Locator, name: string, options: PageScreenshotOptions): Promise<void> {
    const page = subject.page();

    for (const { colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        await subject.scrollIntoViewIfNeeded();
        await captureWhenStable(page, {
            ...options,
            animations: 'disabled',
            path: getScreenshotPath(colorScheme, name),
        });
    }
}

for (const scene of SCENES) {
    test(scene.name, async ({ tab }) => {
        const subject = await openScene(new PreviewPhone(tab), scene);
        await captureVariants(subject, scene.name, { style: PREVIEW_STYLE });

        expect(await tab.pageErrors()).toEqual([]);
    });
}

for (const { name, getUrl } of PUBLIC_PAGES) {
    test(`page-${name}`, async ({ tab }) => {
        await tab.goto(await getUrl());
        await captureVariants(tab.getByRole('heading', { level: 1 }), `page-${name}`, { fullPage: true });
    });
}

test('readme-strip', writeReadmeStrip);
