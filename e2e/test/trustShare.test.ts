import { expect, test } from '@playwright/test';
import { PreviewPhone } from '../support/previewPhone.ts';

test('check 10: the link of a revoked trust share says that it is no longer available', async ({ page, context }) => {
    const maja = new PreviewPhone(page);
    await maja.openApp('maja');
    await maja.openTab('Profile');
    await maja.pressButtons('Share trust summary');
    await maja.getControl('radio', '24 hours').click();
    await maja.pressButtons('Create link', 'Share link');

    const verifierPage = await context.newPage();
    await verifierPage.goto(await maja.readSharedUrl());
    await expect(verifierPage.getByRole('heading', { name: 'Maja' })).toBeVisible();

    const revocation = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await maja.pressButtons('Revoke');
    await expect(maja.getText('Revoke this link?')).toBeVisible();
    await maja.pressButtons('Revoke');
    await revocation;
    await verifierPage.reload();

    await expect(verifierPage.getByRole('heading', { name: 'This summary is no longer available.' })).toBeVisible();
});
