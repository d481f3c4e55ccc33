import { expect, test } from '@playwright/test';
import { PreviewPhone } from '../support/previewPhone.ts';
import { decodeQrCode } from '../support/qrCode.ts';

const JONAS_PHONE_NUMBER = '+46 70 174 06 10';
const INGRID_PHONE_NUMBER = '+46 70 174 06 20';

async function signUp(phone: PreviewPhone, legalName: string, phoneNumber: string, email: string) {
    await phone.openApp();
    await phone.pressButtons('Verify with eID', legalName, 'Add a phone number');
    await phone.enterText('Phone number', phoneNumber);
    await phone.pressButtons('Save', 'Add an e-mail address');
    await phone.enterText('E-mail address', email);
    await phone.pressButtons('Save', 'Continue');
    await expect(phone.getText('No relations yet')).toBeVisible();
}

async function createWorkCard(phone: PreviewPhone) {
    await phone.openTab('Cards');
    await phone.pressButtons('New card');
    await phone.enterText('Card name', 'Work');
    await phone.getControl('checkbox', 'Phone').click();
    await phone.getControl('checkbox', 'E-mail').click();
    await phone.pressButtons('Save');
}

async function chooseCard(phone: PreviewPhone, cardName: string) {
    await phone.pressButtons('Change your card');
    await phone.getControl('radio', cardName).click();
}

test('two members verify, swap cards by QR code and stop sharing', async ({ context }) => {
    const jonas = new PreviewPhone(await context.newPage());
    const ingrid = new PreviewPhone(await context.newPage());

    await test.step('both verify and fill in their profiles', async () => {
        await signUp(jonas, 'Jonas Nyberg', JONAS_PHONE_NUMBER, 'jonas@nyberg.example');
        await createWorkCard(jonas);
        await signUp(ingrid, 'Ingrid Solheim', INGRID_PHONE_NUMBER, 'ingrid@solheim.example');
    });

    await test.step("Jonas scans Ingrid's code and offers his Work card", async () => {
        await ingrid.pressButtons('Show my code');
        await jonas.openTab('Relations');
        await jonas.pressButtons('Add someone', 'Scan a code', 'Continue');
        await jonas.showToCamera(await decodeQrCode(ingrid.getControl('img', 'Your QR code')));
        await chooseCard(jonas, 'Work');
        await jonas.pressButtons('Send request');
    });

    await test.step('Ingrid accepts with her Social card', async () => {
        await ingrid.pressButtons(/Jonas Nyberg/);
        await chooseCard(ingrid, 'Social');
        await ingrid.pressButtons('Accept');
    });

    await test.step("each sees only the other's carded fields", async () => {
        await expect(ingrid.getText(JONAS_PHONE_NUMBER)).toBeVisible();
        await expect(ingrid.getText('jonas@nyberg.example')).toBeVisible();
        await expect(jonas.getText(INGRID_PHONE_NUMBER)).toBeVisible();
        await expect(jonas.getText('ingrid@solheim.example')).toBeHidden();
    });

    await test.step('Ingrid stops sharing, which ends it for both', async () => {
        await ingrid.pressButtons('Stop sharing');
        await expect(ingrid.getText('Stop sharing with Jonas?')).toBeVisible();
        await ingrid.pressButtons('Stop sharing');

        await expect(jonas.getText(/^Sharing has ended/)).toBeVisible();
        await expect(jonas.getText(INGRID_PHONE_NUMBER)).toBeHidden();
        await expect(ingrid.getText(JONAS_PHONE_NUMBER)).toBeHidden();
    });
});
