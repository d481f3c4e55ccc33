import { EMPTY_RATING_SUMMARY } from '@ambocard/core';
import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton, pressControl } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';

const INVITE_CODE = '7KQ4M2XD9ABC';
const PREVIEW = {
    firstName: 'Sofia',
    ageBand: '25–34',
    ratingSummary: EMPTY_RATING_SUMMARY,
    requiredCategories: [],
    meetsMinAge: true,
};

async function openInvite(app, previewOverrides = {}) {
    app.stub.setResponse('previewInvite', { ...PREVIEW, ...previewOverrides });
    await act(async () => app.services.links.receiveUrl(`ambocard://i/${INVITE_CODE}`));
}

test("says that the recipient will see the sender's legal name", async () => {
    await openInvite(await renderApp());

    expect(await screen.findByText(/shows your full name, Alva Lindqvist/)).toBeOnTheScreen();
});

test("asks for the chosen categories and the sender's required ones", async () => {
    const app = await renderApp({
        profile: buildProfile({ criteria: { requiredCategories: ['phone'], minRating: null, minAge: null } }),
    });
    await openInvite(app);

    await pressButton(/^You ask for/);
    await pressControl('checkbox', 'Address');
    await pressButton('Done');
    await pressButton('Send request');

    const { body } = await waitForRequest(app, 'createRelation');
    expect(body).toMatchObject({ target: { inviteCode: INVITE_CODE }, requestedCategories: ['phone', 'address'] });
});

test('warns when the card lacks a category that the recipient requires', async () => {
    await openInvite(await renderApp(), { requiredCategories: ['address'] });

    expect(await screen.findByText('They require address')).toBeOnTheScreen();
});

test("is disabled for a recipient below the sender's criteria", async () => {
    await openInvite(await renderApp(), { meetsMinAge: false });

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('shows "Code expired" for a code that no longer works', async () => {
    const app = await renderApp();
    app.stub.setFaults({ previewInvite: { errorCode: 'code_expired' } });

    await openInvite(app);

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
});

test('queues the request offline, marked as pending sync', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await openInvite(app);

    await pressButton('Send request');

    expect(await screen.findByText('pending sync')).toBeOnTheScreen();
});

test('shows why the server refused the request', async () => {
    const app = await renderApp();
    app.stub.setFaults({ createRelation: { errorCode: 'relation_exists' } });
    await openInvite(app);

    await pressButton('Send request');

    expect(await screen.findByText(/You already have a relation or a request/)).toBeOnTheScreen();
});
