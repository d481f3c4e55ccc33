import { screen } from '@testing-library/react-native';
import { buildTrustShare } from '../../support/factories.ts';
import { pressButton } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';
import { renderFromProfile } from './trustScreens.ts';

// The PNG comes from the native SVG view, which Jest does not have.
jest.mock('react-native-qrcode-svg', () => ({ value, getRef }) => {
    getRef?.({ toDataURL: (callback) => callback(`PNG of ${value}`) });

    return null;
});

const TRUST_SHARE = buildTrustShare({ code: '7KQ4M2XD', recipientLabel: 'the blue bike' });

async function renderDetailScreen() {
    const app = await renderFromProfile('Share trust summary', { trustShares: [TRUST_SHARE] });

    await pressButton(/the blue bike/);

    return app;
}

async function answerRevokeDialog(buttonName) {
    await pressButton('Revoke');
    await screen.findByText('Revoke this link?');
    await pressButton(buttonName);
}

test.each([
    ['Copy code', '7KQ4-M2XD'],
    ['Copy link', TRUST_SHARE.url],
])('"%s" copies %s', async (buttonName, expected) => {
    const { services } = await renderDetailScreen();

    await pressButton(buttonName);

    expect(services.clipboard.getText()).toBe(expected);
});

test('shares the link as text', async () => {
    const { services } = await renderDetailScreen();

    await pressButton('Share link');

    expect(services.sharing.getSharedTexts()).toEqual([expect.stringContaining(TRUST_SHARE.url)]);
});

test('shares the link as a QR image', async () => {
    const { services } = await renderDetailScreen();

    await pressButton('QR code');
    await pressButton('Share as image');

    expect(services.sharing.getSharedFiles()).toMatchObject([
        { mimeType: 'image/png', content: `PNG of ${TRUST_SHARE.url}` },
    ]);
});

test('revokes the share after a confirmation', async () => {
    const app = await renderDetailScreen();

    await answerRevokeDialog('Revoke');

    expect((await waitForRequest(app, 'revokeTrustShare')).params).toEqual({ id: TRUST_SHARE.id });
});

test('keeps the share when the confirmation is cancelled', async () => {
    await renderDetailScreen();

    await answerRevokeDialog('Cancel');

    expect(await screen.findByText('7KQ4-M2XD')).toBeVisible();
});

test('says that a link revoked offline still works', async () => {
    const app = await renderDetailScreen();
    await app.setOnline(false);

    await answerRevokeDialog('Revoke');

    expect(await screen.findByText('This link keeps working until your phone is online.')).toBeVisible();
});

test('says that the link no longer works after another device revokes it', async () => {
    const app = await renderDetailScreen();

    app.stub.account.trustShares = [];
    await app.refresh();

    expect(await screen.findByText('This link no longer works')).toBeVisible();
});
