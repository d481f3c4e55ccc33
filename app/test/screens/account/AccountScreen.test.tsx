import { act, screen, waitFor } from '@testing-library/react-native';
import { findWelcomeButton, openAccount } from '../../support/accountScreen.ts';
import { renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton } from '../../support/screenActions.ts';

test.each([
    ['Privacy policy', '/privacy'],
    ['Terms of use', '/terms'],
])('%s opens the public page %s', async (rowTitle, path) => {
    const { services } = await renderApp();

    await openAccount(rowTitle);

    expect(services.links.getOpenedUrls()).toEqual([services.config.linkUrl + path]);
});

describe('Notifications', () => {
    test('asks for the permission', async () => {
        const { services } = await renderApp();

        await openAccount('Notifications');

        expect(await services.push.getPermission()).toBe('granted');
    });

    test('opens the system settings when the permission is blocked', async () => {
        const app = await renderApp({ prepare: ({ services }) => services.push.setPermission('blocked') });

        await openAccount('Notifications');

        expect(app.services.links.getOpenedUrls()).toEqual(['app-settings:']);
    });
});

describe('Export my data', () => {
    test("shares the server's export as a JSON file", async () => {
        const { services, stub } = await renderApp();

        await openAccount('Export my data');

        await waitFor(() => expect(services.sharing.getSharedFiles()).toMatchObject([{ name: 'ambocard-data.json' }]));
        expect(JSON.parse(services.sharing.getSharedFiles()[0].content)).toMatchObject(stub.account.profile);
    });

    test('offers a retry without a connection', async () => {
        const app = await renderApp();
        await openAccount();
        await app.setOnline(false);

        await pressButton('Export my data');

        expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    });
});

describe('Sign out', () => {
    test('returns to Welcome after a confirmation', async () => {
        await renderApp();
        await openAccount('Sign out');

        await pressButton('Sign out');

        expect(await findWelcomeButton()).toBeOnTheScreen();
    });

    test('keeps the session when it is cancelled', async () => {
        const { stub } = await renderApp();
        await openAccount('Sign out');

        await pressButton('Cancel');

        expect(stub.getRequests('deleteSession')).toEqual([]);
    });

    test('reaches the server when the connection returns', async () => {
        const app = await renderApp();
        await app.setOnline(false);
        await openAccount('Sign out');
        await pressButton('Sign out');
        await screen.findByText('Verification needs a connection');

        await app.setOnline(true);
        await findWelcomeButton();

        await waitFor(() => expect(app.stub.getRequests('deleteSession')).toHaveLength(1));
    });

    test('warns about an unsent change', async () => {
        const app = await renderApp();
        await app.setOnline(false);
        await act(() => app.runtime.enqueueWrite('putCriteria', { body: app.stub.account.profile.criteria }));

        await openAccount('Sign out');

        expect(await screen.findByText(/^1 change hasn’t been sent yet, and will be lost/)).toBeOnTheScreen();
    });

    test("removes the shared values from the phone's contacts", async () => {
        const app = await renderWithContacts();
        await openAccount('Sign out');

        await pressButton('Sign out');
        await findWelcomeButton();

        await waitForContactValues(app, [[]]);
    });

    test('removes them at the next launch when the permission was withdrawn', async () => {
        const app = await renderWithContacts();
        await openAccount('Sign out');
        app.services.addressBook.setPermission('blocked');
        await pressButton('Sign out');
        await findWelcomeButton();
        app.services.addressBook.setPermission('granted');

        await app.restart();
        await findWelcomeButton();

        await waitForContactValues(app, [[]]);
    });
});
