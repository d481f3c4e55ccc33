import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.tsx';
import { enterText, pressButton, pressSystemBack } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';
import { renderFromProfile } from './trustScreens.ts';

const UNAVAILABLE_FAULT = { getTrustSummary: { errorCode: 'trust_summary_unavailable' } };

async function renderSignedOutViewer(faults = {}) {
    const app = await renderApp({ isSignedIn: false });

    app.stub.setFaults(faults);
    await pressButton('Check a trust code');

    return app;
}

async function submitCode(text = '7KQ4M2XD') {
    await enterText('Code or link', text);
    await pressButton('Show summary');
}

test.each([
    ['before sign-in', () => renderSignedOutViewer()],
    ['from Profile', () => renderFromProfile('Check a trust code')],
])('shows the summary of a typed code %s', async (_description, renderViewer) => {
    await renderViewer();

    await submitCode();

    expect(await screen.findByRole('heading', { name: 'Erik' })).toBeVisible();
    expect(screen.getByText('Sweden · 35–44')).toBeVisible();
    expect(screen.getByText('12 ratings')).toBeVisible();
});

test('opens a trust link without a session', async () => {
    await renderApp({
        isSignedIn: false,
        prepare: ({ services }) => services.links.setInitialUrl('https://ambocard.example/t/7KQ4M2XD'),
    });

    expect(await screen.findByText('12 ratings')).toBeVisible();
});

test.each(['7kq4-m2ol', 'See https://ambocard.example/t/7KQ4M201'])('reads the code from %j', async (text) => {
    const app = await renderSignedOutViewer();

    await submitCode(text);

    expect((await waitForRequest(app, 'getTrustSummary')).params).toEqual({ code: '7KQ4M201' });
});

test('explains the format of a malformed code', async () => {
    await renderSignedOutViewer();

    await submitCode('7KQ4');

    expect(await screen.findByText(/A trust code has 8 letters and digits/)).toBeVisible();
});

test('says that a revoked summary is no longer available', async () => {
    await renderSignedOutViewer(UNAVAILABLE_FAULT);

    await submitCode();

    expect(await screen.findByText('This summary is no longer available.')).toBeVisible();
});

test('keeps an unavailable code for correction', async () => {
    await renderSignedOutViewer(UNAVAILABLE_FAULT);
    await submitCode();

    await pressButton('Change the code');

    expect(await screen.findByLabelText('Code or link')).toHaveDisplayValue('7KQ4-M2XD');
});

test('loads the summary when the connection returns', async () => {
    const app = await renderSignedOutViewer();
    await app.setOnline(false);
    await submitCode();
    await screen.findByText('Checking a code needs a connection');

    await app.setOnline(true);

    expect(await screen.findByText('12 ratings')).toBeVisible();
});

test('offers a retry after a server error', async () => {
    const app = await renderSignedOutViewer({ getTrustSummary: { errorCode: 'internal_error' } });
    await submitCode();
    await screen.findByText('The code couldn’t be checked');
    app.stub.setFaults({});

    await pressButton('Try again');

    expect(await screen.findByText('12 ratings')).toBeVisible();
});

test('closes a shown summary without a question', async () => {
    await renderSignedOutViewer();
    await submitCode();
    await screen.findByText('12 ratings');

    await pressSystemBack();

    expect(await screen.findByRole('button', { name: 'Verify with eID' })).toBeVisible();
});
