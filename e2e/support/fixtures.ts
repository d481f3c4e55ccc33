import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

/** `tab` is a new page in one shared window, which opens several times faster than the window of Playwright's `page`. */
export const test = baseTest.extend<{ tab: Page }, { sharedContext: BrowserContext }>({
    sharedContext: [
        async ({ browser }, use, { project }) => {
            await using context = await browser.newContext(project.use);
            // The window closes with its last page, so one stays open.
            await context.newPage();
            await use(context);
        },
        { scope: 'worker' },
    ],
    async tab({ sharedContext }, use) {
        await using tab = await sharedContext.newPage();
        await use(tab);
    },
});
