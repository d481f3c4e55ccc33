import { act, screen } from '@testing-library/react-native';
import { buildIncomingRequest, buildOutgoingRequest, buildProfile, SAMPLE_FIELDS } from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { pressButton } from '../support/screenActions.ts';
import { waitForRequest } from '../support/sentRequests.ts';

const INVITE_CODE = 'ABCD1234EFGH';
const INVITE_URL = `https://ambocard.example/i/${INVITE_CODE}`;

describe('an invite link', () => {
    async function signUpAfterInviteAndRestart() {
        const app = await renderApp({
            isSignedIn: false,
            profile: buildProfile({ fields: [SAMPLE_FIELDS.age], cards: [] }),
        });
        await act(async () => app.services.links.receiveUrl(INVITE_URL));
        await screen.findByText(/Your link is saved/);
        await app.restart();
        await screen.findByRole('button', { name: 'Verify with eID', disabled: false });
        await pressButton('Verify with eID');
        await pressButton('Continue');

        return app;
    }

    test('opens the request when it launches the app', async () => {
        const app = await renderApp({ prepare: ({ services }) => services.links.setInitialUrl(INVITE_URL) });

        expect(await waitForRequest(app, 'previewInvite')).toMatchObject({ params: { code: INVITE_CODE } });
    });

    test('survives a restart and the sign-up', async () => {
        const app = await signUpAfterInviteAndRestart();

        expect(await waitForRequest(app, 'previewInvite')).toMatchObject({ params: { code: INVITE_CODE } });
    });

    test('does not open again at the next launch', async () => {
        const app = await signUpAfterInviteAndRestart();
        await waitForRequest(app, 'previewInvite');

        await app.restart();

        expect(screen.getByText('No relations yet')).toBeVisible();
    });
});

test('opens a trust link without a session', async () => {
    const app = await renderApp({ isSignedIn: false });

    await act(async () => app.services.links.receiveUrl('ambocard://t/7KQ4M2XD'));

    expect(await waitForRequest(app, 'getTrustSummary')).toMatchObject({ params: { code: '7KQ4M2XD' } });
});

test('fills in the label of a rating request link', async () => {
    const app = await renderApp();

    await act(async () => app.services.links.receiveUrl('ambocard://rating-request?label=City+bike'));

    expect(await screen.findByDisplayValue('City bike')).toBeVisible();
});

test('opens the request of the notification that launched the app', async () => {
    const request = buildIncomingRequest();

    await renderApp({
        relations: [request],
        prepare: ({ services }) => services.push.tapNotification({ kind: 'request', relationId: request.id }),
    });

    expect(await screen.findByRole('button', { name: 'Decline' })).toBeVisible();
});

describe('the badge of the Relations tab', () => {
    test('counts the requests that wait for an answer from the member', async () => {
        await renderApp({ relations: [buildIncomingRequest(), buildIncomingRequest(), buildOutgoingRequest()] });

        expect(screen.getByLabelText('Relations, 2 waiting')).toBeVisible();
    });

    test('leaves out a request that is below the criteria', async () => {
        const profile = buildProfile({ criteria: { requiredCategories: ['address'], minRating: null, minAge: null } });

        await renderApp({ profile, relations: [buildIncomingRequest()] });

        expect(screen.queryByLabelText(/waiting$/)).toBeNull();
    });
});
