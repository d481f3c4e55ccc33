import { SETTINGS_URL } from '@ambocard/dev/fakes/fakeLinks.ts';
import { act, screen } from '@testing-library/react-native';
import { buildInvite, buildTrustShare } from '../support/factories.ts';
import { renderNearbyTab, submitRequestForm } from '../support/nearbyTab.ts';
import { pressButton } from '../support/screenActions.ts';

async function renderScanner({ permission = 'granted', invites = [] } = {}) {
    const app = await renderNearbyTab({
        invites,
        prepare: ({ services }) => services.scanner.setPermission(permission),
    });

    await pressButton('Scan a code');

    return app;
}

async function scanCode(app, text) {
    await screen.findByRole('button', { name: 'Turn the torch on' });
    await act(async () => app.services.scanner.scanCode(text));
}

test('says why it needs the camera before asking', async () => {
    const app = await renderScanner({ permission: 'undetermined' });

    await screen.findByText(/uses the camera only to read QR codes/);

    expect(await app.services.scanner.getPermission()).toBe('undetermined');
});

test('starts the camera once the permission is granted', async () => {
    await renderScanner({ permission: 'undetermined' });

    await pressButton('Continue');

    expect(await screen.findByText(/^Point the camera/)).toBeOnTheScreen();
});

test('offers the system settings when the camera is blocked', async () => {
    const app = await renderScanner({ permission: 'blocked' });

    await pressButton('Open settings');

    expect(app.services.links.getOpenedUrls()).toEqual([SETTINGS_URL]);
});

test('turns the torch on', async () => {
    await renderScanner();

    await pressButton('Turn the torch on');

    expect(screen.getByRole('button', { name: 'Turn the torch off' })).toBeOnTheScreen();
});

test('opens a request to the owner of a scanned invite', async () => {
    const app = await renderScanner();
    const invite = buildInvite();

    await scanCode(app, invite.url);

    expect(await submitRequestForm(app)).toEqual({ inviteCode: invite.code });
});

test('looks a code up once although the camera reports it repeatedly', async () => {
    const app = await renderScanner();

    await scanCode(app, buildInvite().url);
    await screen.findByRole('button', { name: 'Send request' });

    expect(app.stub.getRequests('previewInvite')).toHaveLength(1);
});

test('opens a request while offline', async () => {
    const app = await renderScanner();
    await app.setOnline(false);

    await scanCode(app, buildInvite().url);

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

test('opens a scanned trust summary', async () => {
    const app = await renderScanner();
    const trustShare = buildTrustShare();

    await scanCode(app, trustShare.url);
    await screen.findByText('Erik');

    expect(app.stub.getRequests('getTrustSummary')).toMatchObject([{ params: { code: trustShare.code } }]);
});

test.each(['https://example.com/menu', 'WIFI:S:Guest;T:WPA;P:secret;;', '123456789012'])(
    'refuses the foreign code %s',
    async (text) => {
        const app = await renderScanner();

        await scanCode(app, text);

        expect(screen.getByText('That isn’t an Ambocard code')).toBeOnTheScreen();
    }
);

test('keeps scanning after a foreign code', async () => {
    const app = await renderScanner();
    await scanCode(app, 'https://example.com/menu');

    await scanCode(app, buildInvite().url);

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

test("refuses the member's own code", async () => {
    const invite = buildInvite();
    const app = await renderScanner({ invites: [invite] });

    await scanCode(app, invite.url);

    expect(screen.getByText('That’s your own code')).toBeOnTheScreen();
});
