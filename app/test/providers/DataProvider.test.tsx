import { createCredentials } from '@ambocard/dev/stubApi/accountHandlers.ts';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.tsx';
import { pressButton } from '../support/screenActions.ts';

test('returns to Welcome after a 401', async () => {
    const app = await renderApp();
    app.stub.setFaults({ getProfile: { errorCode: 'unauthenticated' } });

    await app.refresh();

    expect(await screen.findByRole('button', { name: 'Verify with eID' })).toBeOnTheScreen();
});

test('offers a retry when the profile cannot be loaded after a verification', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.stub.setFaults({ getProfile: { isRefused: true } });
    await act(() => app.runtime.signIn(createCredentials(app.stub.account)));
    app.stub.setFaults({});

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'No relations yet' })).toBeOnTheScreen();
});

test('opens the account once the keychain has been unlocked', async () => {
    const { services } = await renderApp({
        prepare({ services }) {
            services.appState.setForeground(false);
            services.secureStorage.setLocked(true);
        },
    });
    expect(screen.getByRole('heading', { name: 'Your account couldn’t be opened' })).toBeOnTheScreen();

    services.secureStorage.setLocked(false);
    await act(() => services.appState.setForeground(true));

    expect(await screen.findByRole('heading', { name: 'No relations yet' })).toBeOnTheScreen();
});

test('shows an unexpected error in a dialog, without its technical message', async () => {
    const app = await renderApp();

    await act(() => app.runtime.showError(new Error('SQLITE_FULL')));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.queryByText(/SQLITE_FULL/)).toBeNull();
});

test('closes the error dialog on OK', async () => {
    const app = await renderApp();
    await act(() => app.runtime.showError(new Error('SQLITE_FULL')));

    await pressButton('OK');

    expect(await screen.findByRole('heading', { name: 'No relations yet' })).toBeOnTheScreen();
});
