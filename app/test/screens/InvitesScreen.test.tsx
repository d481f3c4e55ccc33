import { formatCode } from '@ambocard/core';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { buildInvite } from '../support/factories.ts';
import { renderNearbyTab } from '../support/nearbyTab.ts';
import { pressButton } from '../support/screenActions.ts';

async function renderInvites(invites = []) {
    const app = await renderNearbyTab({ invites: [...invites, buildInvite({ kind: 'qr' })] });

    await pressButton('Invite by link');

    return app;
}

function openInvite(invite) {
    return pressButton(new RegExp(formatCode(invite.code)));
}

async function revokeInvite(invite) {
    await openInvite(invite);
    await pressButton('Revoke');
    await screen.findByText('Revoke this invite?');
    await pressButton('Revoke');
}

test('leaves the code of the Nearby tab out of the list', async () => {
    await renderInvites();

    expect(await screen.findByRole('heading', { name: 'No open invites' })).toBeOnTheScreen();
});

test('creates a single-use link and opens the share sheet with it', async () => {
    const app = await renderInvites();

    await pressButton('Share a new link');
    await screen.findByRole('button', { name: /^One use/ });

    const link = app.stub.account.invites.find((invite) => invite.kind === 'link');
    await waitFor(() => expect(app.services.sharing.getSharedTexts()).toEqual([expect.stringContaining(link.url)]));
});

test('creates a reusable code that works until the end of the chosen day', async () => {
    const lastDay = addDays(new Date(), 5);
    const app = await renderInvites();

    await pressButton('New reusable code');
    await pressButton(/^Works until/);
    await pressButton(format(lastDay, 'yyyy-MM-dd'));
    await pressButton('Create code');
    await screen.findByRole('button', { name: 'Share link' });

    expect(app.stub.getRequests('createInvite')).toMatchObject([
        { body: { kind: 'reusable', expiresAt: endOfDay(lastDay).toISOString() } },
    ]);
});

test('cannot create an invite while offline', async () => {
    const app = await renderInvites();

    await app.setOnline(false);

    expect(screen.getByText('A new invite needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share a new link' })).toBeDisabled();
});

test('shows a reusable code while offline', async () => {
    const invite = buildInvite({ kind: 'reusable' });
    const app = await renderInvites([invite]);
    await app.setOnline(false);

    await openInvite(invite);

    expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
});

test('copies the link of an invite', async () => {
    const invite = buildInvite();
    const app = await renderInvites([invite]);
    await openInvite(invite);

    await pressButton('Copy link');

    expect(app.services.clipboard.getText()).toBe(invite.url);
});

test('says that an open invite is closed once it has been used', async () => {
    const invite = buildInvite();
    const app = await renderInvites([invite]);
    await openInvite(invite);

    app.stub.account.invites = [];
    await app.refresh();

    expect(screen.getByRole('heading', { name: 'This invite is closed' })).toBeOnTheScreen();
});

test('revokes an invite after a confirmation', async () => {
    const invite = buildInvite();
    const app = await renderInvites([invite]);

    await revokeInvite(invite);
    await screen.findByRole('heading', { name: 'No open invites' });

    expect(app.stub.getRequests('revokeInvite')).toMatchObject([{ params: { code: invite.code } }]);
});

test('says that an invite still works while its revocation is queued', async () => {
    const invite = buildInvite();
    const app = await renderInvites([invite]);
    await app.setOnline(false);

    await revokeInvite(invite);

    expect(await screen.findByText('Still works until this phone has synced')).toBeOnTheScreen();
    expect(screen.getByText('pending sync')).toBeOnTheScreen();
});
