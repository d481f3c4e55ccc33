import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEidVerifier } from '../../src/services/verification/eidVerifier.tsx';
import { writeAttempt } from '../../src/services/verification/verificationAttempt.ts';
import { buildResultLink } from '../services/verification/setUpVerifier.tsx';
import { findWebViewUrl, requestLoad } from '../services/verification/webViewDouble.tsx';
import { renderApp } from '../support/renderApp.tsx';

jest.mock('react-native-webview', () => jest.requireActual('../services/verification/webViewDouble.tsx'));

function renderWelcome(prepare?) {
    return renderApp({ isSignedIn: false, prepare });
}

async function pressEnabledButton(name: string | RegExp) {
    await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

function findProfileTab() {
    return screen.findByLabelText('Profile');
}

describe('the country picker', () => {
    test.each([
        ["the device's region", 'DK', 'Country, Denmark · MitID'],
        ['the first configured country when the region has no eID', 'US', 'Country, Sweden · BankID'],
    ])('preselects %s', async (_description, regionCode, name) => {
        await renderWelcome(({ services }) =>
            jest.spyOn(services.deviceInfo, 'getRegionCode').mockReturnValue(regionCode)
        );

        expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    });

    test('lists the configured countries by name', async () => {
        await renderWelcome();

        await pressEnabledButton(/^Country/);

        expect(screen.getAllByRole('radio')).toEqual(
            ['Denmark', 'Sweden'].map((name) => screen.getByRole('radio', { name }))
        );
    });

    test('decides which eID is opened', async () => {
        const verifyIdentity = jest.fn().mockResolvedValue({ status: 'pending' });
        await renderWelcome(({ services }) => Object.assign(services.idVerifier, { verifyIdentity }));

        await pressEnabledButton(/^Country/);
        await fireEvent.press(screen.getByRole('radio', { name: 'Denmark' }));
        await pressEnabledButton('Verify with eID');

        expect(verifyIdentity).toHaveBeenCalledWith(expect.objectContaining({ country: 'DK' }));
    });
});

describe('a verification', () => {
    test.each([
        ['cancelled', /was cancelled/],
        ['failed', /couldn’t confirm your identity/],
        ['provider_unavailable', /eID service isn’t responding/],
        ['underage', /at least 13 years old/],
        ['suspended', /account is suspended/],
        ['unreachable', /needs a connection/],
    ])('that ends as %s shows its cause', async (failure, message) => {
        await renderWelcome(({ services }) => services.idVerifier.setFailure(failure));

        await pressEnabledButton('Verify with eID');

        expect(await screen.findByRole('heading', { name: 'Verification not completed' })).toBeOnTheScreen();
        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    test('can be retried', async () => {
        const app = await renderWelcome(({ services }) => services.idVerifier.setFailure('cancelled'));
        await pressEnabledButton('Verify with eID');
        app.services.idVerifier.setFailure(null);

        await pressEnabledButton('Try again');

        expect(await findProfileTab()).toBeOnTheScreen();
    });

    test('that is still open in the browser says where to finish', async () => {
        await renderWelcome(({ services }) =>
            jest.spyOn(services.idVerifier, 'verifyIdentity').mockResolvedValue({ status: 'pending' })
        );

        await pressEnabledButton('Verify with eID');

        expect(await screen.findByText('Finish in your browser')).toBeOnTheScreen();
    });
});

describe('the real verifier', () => {
    const attempt = { state: 'stored-state', codeVerifier: 'a'.repeat(43) };
    const resultLink = `ambocard://verified?code=one-time-code&state=${attempt.state}`;

    /** The stored attempt is that of a process which the system has killed. */
    function renderWithStoredAttempt(initialUrl = null) {
        return renderWelcome(async ({ services }) => {
            services.idVerifier = createEidVerifier(services);
            services.links.setInitialUrl(initialUrl);
            await writeAttempt(services.secureStorage, attempt);
        });
    }

    test('signs in through the WebView', async () => {
        await renderWithStoredAttempt();

        await pressEnabledButton('Verify with eID');
        await requestLoad(buildResultLink(await findWebViewUrl()));

        expect(await findProfileTab()).toBeOnTheScreen();
    });

    test('signs in when the result link launches the app', async () => {
        await renderWithStoredAttempt(resultLink);

        expect(await findProfileTab()).toBeOnTheScreen();
    });

    test('signs in when the result link arrives after the launch', async () => {
        const app = await renderWithStoredAttempt();

        await act(async () => app.services.links.receiveUrl(resultLink));

        expect(await findProfileTab()).toBeOnTheScreen();
    });
});

describe('without the API', () => {
    test('an offline phone says that verification needs a connection', async () => {
        await renderWelcome(({ services }) => services.connectivity.setOnline(false));

        expect(await screen.findByText('Verification needs a connection')).toBeOnTheScreen();
    });

    test('verification is offered once the connection returns', async () => {
        const app = await renderWelcome(({ services }) => services.connectivity.setOnline(false));

        await app.setOnline(true);

        expect(await screen.findByRole('button', { name: 'Verify with eID', disabled: false })).toBeOnTheScreen();
    });

    test('a server error offers a retry', async () => {
        const app = await renderWelcome(({ stub }) =>
            stub.setFaults({ listEidCountries: { errorCode: 'internal_error' } })
        );
        await screen.findByText('Verification isn’t available');
        app.stub.setFaults({});

        await pressEnabledButton('Try again');

        expect(await screen.findByRole('button', { name: /^Country/ })).toBeOnTheScreen();
    });
});

test('a remote sign-out is explained', async () => {
    const app = await renderApp();
    app.stub.setFaults({ getProfile: { errorCode: 'unauthenticated' } });

    await app.refresh();

    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
});

test('a trust code can be checked without an account', async () => {
    await renderWelcome();

    await pressEnabledButton('Check a trust code');

    expect(await screen.findByLabelText('Code or link')).toBeOnTheScreen();
});

test.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
])('%s opens %s', async (name, path) => {
    const { services } = await renderWelcome();

    await pressEnabledButton(name);

    expect(services.links.getOpenedUrls()).toEqual([services.config.linkUrl + path]);
});
