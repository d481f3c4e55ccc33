import { screen } from '@testing-library/react-native';
import { formatDate } from '../../../src/formatting/dates.ts';
import {
    buildCounterpart,
    buildIncomingRequest,
    buildOutgoingRequest,
    buildProfile,
    getTimeAfterDays,
    SAMPLE_CARDS,
} from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton, pressControl } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';

async function openRequest(request = buildIncomingRequest()) {
    const app = await renderApp({ relations: [request] });
    await pressButton(/Erik/);

    return app;
}

test('Accept sends the chosen card with the terms that were shown', async () => {
    const app = await openRequest(buildIncomingRequest({ termsVersion: 4 }));
    await pressButton('Change your card');
    await pressControl('radio', 'Social');

    await pressButton('Accept');

    const { body } = await waitForRequest(app, 'acceptRelation');
    expect(body).toEqual({
        cardId: SAMPLE_CARDS.social.id,
        expectedFieldIds: SAMPLE_CARDS.social.fieldIds,
        termsVersion: 4,
        overrideCriteria: false,
    });
});

test('the resulting expiry shows before accepting', async () => {
    await openRequest();

    expect(
        await screen.findByText(`Sharing ends on ${formatDate(getTimeAfterDays(30))}`, { exact: false })
    ).toBeOnTheScreen();
});

test('a refused acceptance shows its reason on the request', async () => {
    const app = await openRequest();
    app.stub.setFaults({ acceptRelation: { errorCode: 'terms_changed' } });

    await pressButton('Accept');

    expect(await screen.findByText(/They changed their offer/)).toBeOnTheScreen();
});

test('a card that lacks a requested category shows the mismatch warning and disables Accept', async () => {
    await openRequest(buildIncomingRequest({ requestedCategories: ['address'] }));

    expect(await screen.findByText('Your card doesn’t match the request')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('a card that lacks a requested category can be sent as a counter-offer', async () => {
    await openRequest(buildIncomingRequest({ requestedCategories: ['address'] }));

    await pressButton('Counter-offer');
    await pressButton('Send counter-offer');

    expect(await screen.findByText('Waiting for Erik to answer your counter-offer')).toBeOnTheScreen();
});

test('a counter-offer is accepted with the card already offered', async () => {
    const { counterpartOffer } = buildIncomingRequest();
    const ownCardId = SAMPLE_CARDS.dating.id;
    const app = await openRequest(
        buildOutgoingRequest({ responder: 'self', requestedCategories: ['email'], counterpartOffer, ownCardId })
    );

    await pressButton('Accept');

    expect(await waitForRequest(app, 'acceptRelation')).toMatchObject({ body: { cardId: ownCardId } });
});

test('a request below the criteria can be accepted with the override', async () => {
    const profile = buildProfile({ criteria: { requiredCategories: [], minRating: 5, minAge: null } });
    const app = await renderApp({ profile, relations: [buildIncomingRequest()] });
    await pressButton(/Below your criteria/);
    await pressButton(/Erik/);

    await pressControl('checkbox', 'Continue anyway');
    await pressButton('Accept');

    expect(await waitForRequest(app, 'acceptRelation')).toMatchObject({ body: { overrideCriteria: true } });
});

test('a request from a minor shows a warning', async () => {
    await openRequest(buildIncomingRequest({ counterpart: buildCounterpart({ ageBand: '13–17' }) }));

    expect(await screen.findByText('This person is under 18')).toBeOnTheScreen();
});

test.each([
    ['Decline', buildIncomingRequest(), 'declineRelation'],
    ['Withdraw', buildOutgoingRequest(), 'endRelation'],
])('%s closes the request after a confirmation', async (buttonName, request, routeName) => {
    const app = await openRequest(request);

    await pressButton(buttonName);
    await pressButton(buttonName);

    expect(await waitForRequest(app, routeName)).toMatchObject({ params: { id: request.id } });
});
