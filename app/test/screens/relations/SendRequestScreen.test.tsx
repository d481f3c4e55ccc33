import { act, screen } from '@testing-library/react-native';
import { buildProfile, buildRecipientPreview } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton, pressControl, pressSystemBack } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';

const INVITE_CODE = '7KQ4M2XD9ABC';

async function openInvite(app, previewOverrides = {}) {
    app.stub.setResponse('previewInvite', buildRecipientPreview(previewOverrides));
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

    expect(await screen.findByText('They require an address')).toBeOnTheScreen();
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

describe('a request that is made offline', () => {
    async function queueRequest() {
        const app = await renderApp();
        await app.setOnline(false);
        await openInvite(app);
        await pressButton('Send request');
        await screen.findByRole('heading', { name: 'Your request is saved' });

        return app;
    }

    test('is marked as pending sync', async () => {
        await queueRequest();

        expect(screen.getByText('pending sync')).toBeOnTheScreen();
    });

    test('is listed without a name', async () => {
        await queueRequest();

        await pressSystemBack();

        expect(await screen.findByRole('button', { name: /Name not known yet/ })).toHaveTextContent(/Not sent yet/);
    });

    test('can be opened from Pending changes after a refusal', async () => {
        const app = await queueRequest();
        await pressSystemBack();
        app.stub.setFaults({ createRelation: { errorCode: 'criteria_not_met' } });
        await app.setOnline(true);
        await screen.findByText('1 change wasn’t saved');

        await pressButton('Review changes');
        await pressButton(/^Open: /);

        expect(await screen.findByText('The request wasn’t sent')).toBeOnTheScreen();
    });

    test('returns to Relations when it is withdrawn', async () => {
        await queueRequest();

        await pressButton('Withdraw');
        await screen.findByText('Withdraw your offer?');
        await pressButton('Withdraw');

        expect(await screen.findByText('No relations yet')).toBeOnTheScreen();
    });
});

describe('a request that the server refuses', () => {
    async function sendRefusedRequest(errorCode) {
        const app = await renderApp();
        app.stub.setFaults({ createRelation: { errorCode } });
        await openInvite(app);
        await pressButton('Send request');
        await screen.findByText('The request wasn’t sent');

        return app;
    }

    test('shows the reason', async () => {
        await sendRefusedRequest('relation_exists');

        expect(screen.getByText(/You already have a relation or a request/)).toBeOnTheScreen();
    });

    test("can be made again with an override of the sender's criteria", async () => {
        const app = await sendRefusedRequest('criteria_not_met');
        app.stub.setResponse('previewInvite', buildRecipientPreview({ meetsMinAge: false }));

        await pressButton('Try again');

        expect(await screen.findByRole('checkbox', { name: 'Continue anyway' })).toBeOnTheScreen();
    });
});
