import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { findWelcomeButton, openAccount } from '../../support/accountScreen.ts';
import { renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { getTimeAfterDays } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton } from '../../support/screenActions.ts';

function buildSession(overrides) {
    return {
        id: randomUUID(),
        createdAt: getTimeAfterDays(-30),
        lastUsedAt: getTimeAfterDays(-2),
        isCurrent: false,
        ...overrides,
    };
}

const currentSession = buildSession({ deviceName: 'iPhone 17', isCurrent: true });
const otherSession = buildSession({ deviceName: 'Pixel 10', lastUsedAt: getTimeAfterDays(-1) });

async function openDevices({ sessions = [currentSession, otherSession], faults = {} } = {}) {
    const app = await renderApp();
    app.stub.setResponse('listSessions', { sessions });
    app.stub.setFaults(faults);
    await openAccount('Devices');

    return app;
}

test('lists this phone first, and then the most recently used', async () => {
    await openDevices({ sessions: [buildSession({ deviceName: '' }), otherSession, currentSession] });

    const names = await screen.findAllByText(/^(iPhone 17|Pixel 10|Unnamed device)$/);

    expect(names.map((name) => name.props.children)).toEqual(['iPhone 17', 'Pixel 10', 'Unnamed device']);
});

test('offers remote sign-out only for other devices', async () => {
    await openDevices();

    expect(await screen.findByRole('button', { name: /^Sign out/ })).toHaveAccessibleName('Sign out Pixel 10');
});

test('deletes the session of the chosen device after a confirmation', async () => {
    const { stub } = await openDevices();
    await pressButton('Sign out Pixel 10');

    await pressButton('Sign out');

    await screen.findByText('Pixel 10 was signed out');
    expect(stub.getRequests('deleteSession')).toMatchObject([{ params: { id: otherSession.id } }]);
});

test('removes a signed-out device from the list', async () => {
    const { stub } = await openDevices();
    await pressButton('Sign out Pixel 10');
    stub.setResponse('listSessions', { sessions: [currentSession] });

    await pressButton('Sign out');

    expect(await screen.findByText('You’re not signed in on any other device.')).toBeOnTheScreen();
});

test('loads on a retry after a network error', async () => {
    const { stub } = await openDevices({ faults: { listSessions: { isRefused: true } } });
    await screen.findByText('This list needs a connection');
    stub.setFaults({});

    await pressButton('Try again');

    expect(await screen.findByText('Pixel 10')).toBeOnTheScreen();
});

test('a phone that was signed out remotely has no shared value in its contacts after its next call', async () => {
    const app = await renderWithContacts();
    await waitForContactValues(app, [['+46707654321']]);
    app.stub.setFaults({ getProfile: { errorCode: 'unauthenticated' } });

    await app.refresh();
    await findWelcomeButton();

    await waitForContactValues(app, [[]]);
});
