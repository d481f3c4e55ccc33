import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { createTrustSummaryUrl } from '../support/links.ts';
import { PUBLIC_PAGES } from '../support/publicPages.ts';

for (const { name, getUrl } of PUBLIC_PAGES) {
    test(`the ${name} page loads nothing from another host`, async ({ tab, baseURL }) => {
        const requestedOrigins = new Set<string>();
        tab.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

        await tab.goto(await getUrl());
        await tab.evaluate(() => document.fonts.ready);

        expect([...requestedOrigins]).toEqual([baseURL]);
    });

    for (const colorScheme of ['light', 'dark'] as const) {
        test(`the ${name} page has no serious axe violation in the ${colorScheme} theme`, async ({ tab }) => {
            await tab.emulateMedia({ colorScheme });
            await tab.goto(await getUrl());

            const { violations } = await new AxeBuilder({ page: tab }).analyze();

            expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
        });
    }
}

test.describe('without script', () => {
    test.use({ javaScriptEnabled: false });

    for (const { name, getUrl, heading } of PUBLIC_PAGES) {
        test(`the ${name} page shows its content`, async ({ page }) => {
            await page.goto(await getUrl());

            await expect(page.getByRole('heading', { level: 1 })).toContainText(heading);
        });
    }

    test('the code entry form leads to the trust summary', async ({ page }) => {
        await page.goto('/t');

        await page.getByLabel('Code or link').fill(await createTrustSummaryUrl());
        await page.getByRole('button', { name: 'Show summary' }).click();

        await expect(page.getByRole('heading', { name: 'Maja' })).toBeVisible();
    });
});
