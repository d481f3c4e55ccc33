import { DEFAULT_POSITION } from '@ambocard/dev/fakes/fakeLocation.ts';
import { SETTINGS_URL } from '@ambocard/dev/fakes/fakeLinks.ts';
import { act, screen } from '@testing-library/react-native';
import { setClockTime } from '../../support/clock.ts';
import { renderNearbyTab, submitRequestForm } from '../../support/nearbyTab.ts';
import { openTab, pressButton, pressControl } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';

const SWITCH_NAME = 'Visible for 15 min';
const DENIED_MESSAGE = 'Nearby needs location; you can still use QR';

const SOFIA = {
    nearbyHandle: '5f0c2f0e-6a0b-4f55-9c58-0d6a5d0f7a11',
    firstName: 'Sofia',
    ageBand: '25–34',
    ratingSummary: { ratingCount: 5, average: 4.8, reliability: 4.8, honesty: 4.8, communication: 4.8, respect: 4.8 },
    requiredCategories: [],
};

function renderWithPermission(permission) {
    return renderNearbyTab({ prepare: ({ services }) => services.location.setPermission(permission) });
}

async function renderVisible(prepare) {
    const app = await renderNearbyTab({ prepare });

    await pressControl('switch', SWITCH_NAME);
    await screen.findByRole('switch', { name: SWITCH_NAME, checked: true });

    return app;
}

async function renderBesideSofia() {
    const app = await renderVisible(({ stub }) => stub.setResponse('listNearbyMembers', { members: [SOFIA] }));

    await screen.findByRole('button', { name: /Sofia/ });

    return app;
}

describe('visibility', () => {
    test('does not ask for location before the switch is turned on', async () => {
        const app = await renderNearbyTab();

        await screen.findByText(/^Become visible to see/);

        expect(await app.services.location.getPermission()).toBe('undetermined');
    });

    test('shows the time left', async () => {
        await renderVisible();

        expect(screen.getByText('15 min left')).toBeOnTheScreen();
    });

    test("sends the position when the phone's clock is an hour ahead", async () => {
        const app = await renderVisible(({ stub }) => {
            stub.setClockOffset(-60 * 60_000);
            stub.setResponse('startNearbyVisibility', {
                visibleUntil: new Date(Date.now() - 45 * 60_000).toISOString(),
            });
        });

        await screen.findByRole('heading', { name: 'No one nearby yet' });

        expect(app.stub.getRequests('sendNearbyPing')).toHaveLength(1);
    });

    test("sends the phone's position", async () => {
        const app = await renderBesideSofia();

        expect(app.stub.getRequests('sendNearbyPing')[0].body).toEqual(DEFAULT_POSITION);
    });

    test('ends on the server and hides the list when the switch is turned off', async () => {
        const app = await renderBesideSofia();

        await pressControl('switch', SWITCH_NAME);
        await screen.findByRole('switch', { name: SWITCH_NAME, checked: false });

        expect(await waitForRequest(app, 'endNearbyVisibility')).toBeDefined();
        expect(screen.queryByText('Sofia')).toBeNull();
    });

    describe('that is turned off while offline', () => {
        async function turnOffWhileOffline() {
            const app = await renderBesideSofia();
            await app.setOnline(false);
            await pressControl('switch', SWITCH_NAME);
            await screen.findByRole('switch', { name: SWITCH_NAME, checked: false });

            return app;
        }

        test('says that others may still see the member', async () => {
            await turnOffWhileOffline();

            expect(screen.getByText(/^Others may still see you/)).toBeOnTheScreen();
        });

        test('ends on the server after a reconnect', async () => {
            const app = await turnOffWhileOffline();

            await app.setOnline(true);
            await app.refresh();

            expect(await waitForRequest(app, 'endNearbyVisibility')).toBeDefined();
        });
    });

    test('is still on after a restart', async () => {
        const app = await renderBesideSofia();

        await app.restart();
        await openTab('Nearby');

        expect(await screen.findByRole('switch', { name: SWITCH_NAME, checked: true })).toBeOnTheScreen();
    });

    test('is off after 15 minutes in the background', async () => {
        const app = await renderBesideSofia();
        await act(async () => app.services.appState.setForeground(false));

        setClockTime(Date.now() + 15 * 60_000);
        await act(async () => app.services.appState.setForeground(true));

        expect(await screen.findByRole('switch', { name: SWITCH_NAME, checked: false })).toBeOnTheScreen();
    });
});

describe('the list', () => {
    test('shows a first name, an age band and an average rating', async () => {
        await renderBesideSofia();

        expect(screen.getByRole('button', { name: /Sofia/ })).toHaveTextContent(/Sofia.*4\.8.*25–34/);
    });

    test('opens a request to the tapped member', async () => {
        const app = await renderBesideSofia();

        await pressButton(/Sofia/);

        expect(await submitRequestForm(app)).toEqual({ nearbyHandle: SOFIA.nearbyHandle });
    });

    test('says so when no one is in range', async () => {
        await renderVisible();

        expect(await screen.findByRole('heading', { name: 'No one nearby yet' })).toBeOnTheScreen();
    });

    test('says so when the phone has no fix', async () => {
        await renderVisible(({ services }) => services.location.setPosition(null));

        expect(await screen.findByText('Can’t find your location yet')).toBeOnTheScreen();
    });

    test('loads on a retry after a server error', async () => {
        const app = await renderVisible(({ stub }) =>
            stub.setFaults({ listNearbyMembers: { errorCode: 'internal_error' } })
        );
        await screen.findByText('Couldn’t load who’s nearby');

        app.stub.setFaults({});
        await pressButton('Try again');

        expect(await screen.findByRole('heading', { name: 'No one nearby yet' })).toBeOnTheScreen();
    });

    test('is replaced by a notice while offline', async () => {
        const app = await renderBesideSofia();

        await app.setOnline(false);

        expect(screen.getByText('Nearby needs a connection')).toBeOnTheScreen();
        expect(screen.queryByText('Sofia')).toBeNull();
    });
});

describe('the location permission', () => {
    test('keeps the QR code and hides the list when it is denied', async () => {
        await renderWithPermission('denied');

        expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
        expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
        expect(screen.queryByRole('heading', { name: 'Within 100 m' })).toBeNull();
    });

    test('leaves the member hidden when they refuse the prompt', async () => {
        const app = await renderNearbyTab({ prepare: ({ services }) => services.location.setPromptResult('blocked') });

        await pressControl('switch', SWITCH_NAME);
        await screen.findByText(DENIED_MESSAGE);

        expect(app.stub.getRequests('startNearbyVisibility')).toEqual([]);
    });

    test('asks for precise location when it is approximate', async () => {
        await renderWithPermission('approximate');

        expect(await screen.findByText('Nearby needs precise location; you can still use QR')).toBeOnTheScreen();
    });

    test('offers the system settings when it is blocked', async () => {
        const app = await renderWithPermission('blocked');

        await pressButton('Open settings');

        expect(app.services.links.getOpenedUrls()).toEqual([SETTINGS_URL]);
    });

    test('is read again on the return from the system settings', async () => {
        const { services } = await renderWithPermission('blocked');
        await screen.findByText(DENIED_MESSAGE);

        await act(async () => services.appState.setForeground(false));
        services.location.setPermission('granted');
        await act(async () => services.appState.setForeground(true));

        expect(await screen.findByRole('heading', { name: 'Within 100 m' })).toBeOnTheScreen();
    });
});
