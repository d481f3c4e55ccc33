import { formatCode } from '@ambocard/core';
import { screen } from '@testing-library/react-native';
import { setClockTime } from '../../support/clock.ts';
import { buildInvite } from '../../support/factories.ts';
import { renderNearbyTab } from '../../support/nearbyTab.ts';
import { pressButton } from '../../support/screenActions.ts';

const ANY_CODE = /^\w{4}-\w{4}-\w{4}$/;
const OFFLINE = { prepare: ({ services }) => services.connectivity.setOnline(false) };

test('shows a single-use QR code with the time until it renews', async () => {
    await renderNearbyTab();

    expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
    expect(screen.getByText(/^One use · renews in \d+:\d\d$/)).toBeOnTheScreen();
});

test('reuses a live code instead of creating another', async () => {
    const invite = buildInvite({ kind: 'qr' });

    const app = await renderNearbyTab({ invites: [invite] });
    await app.refresh();

    expect(screen.getByText(formatCode(invite.code))).toBeOnTheScreen();
    expect(app.stub.getRequests('createInvite')).toEqual([]);
});

test('renews the code when someone has used it', async () => {
    const usedInvite = buildInvite({ kind: 'qr' });
    const app = await renderNearbyTab({ invites: [usedInvite] });

    app.stub.account.invites = [];
    await app.refresh();

    expect(await screen.findByText(ANY_CODE)).not.toHaveTextContent(formatCode(usedInvite.code));
});

test('renews the code when it expires', async () => {
    const expiringInvite = buildInvite({ kind: 'qr' });
    const app = await renderNearbyTab({ invites: [expiringInvite] });

    setClockTime(Date.parse(expiringInvite.expiresAt));
    await app.refresh();

    expect(await screen.findByText(ANY_CODE)).not.toHaveTextContent(formatCode(expiringInvite.code));
});

test("counts down by the server's clock when the phone's is an hour ahead", async () => {
    const invite = buildInvite({ kind: 'qr', expiresAt: new Date(Date.now() - 55 * 60_000).toISOString() });

    await renderNearbyTab({
        prepare({ stub }) {
            stub.setClockOffset(-60 * 60_000);
            stub.setResponse('createInvite', invite);
        },
    });

    expect(await screen.findByText(/renews in [3-5]:\d\d$/)).toBeOnTheScreen();
});

test('creates the code on a retry after a server error', async () => {
    const app = await renderNearbyTab({
        prepare: ({ stub }) => stub.setFaults({ createInvite: { errorCode: 'internal_error' } }),
    });
    await screen.findByRole('heading', { name: 'Couldn’t create your code' });

    app.stub.setFaults({});
    await pressButton('Try again');

    expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
});

test('says that the code needs a connection', async () => {
    await renderNearbyTab(OFFLINE);

    expect(await screen.findByRole('heading', { name: 'Your code needs a connection' })).toBeOnTheScreen();
});

test('creates the code when the connection returns', async () => {
    const app = await renderNearbyTab(OFFLINE);

    await app.setOnline(true);
    await app.refresh();

    expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
});

test('shows a reusable code while offline', async () => {
    const invite = buildInvite({ kind: 'reusable' });

    await renderNearbyTab({ ...OFFLINE, invites: [invite] });

    expect(await screen.findByText(formatCode(invite.code))).toBeOnTheScreen();
});
