import { screen } from '@testing-library/react-native';
import {
    buildClosure,
    buildCounterpart,
    buildIncomingRequest,
    buildProfile,
    buildRelation,
    getTimeAfterDays,
} from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { enterText, pressButton, pressControl } from '../../support/screenActions.ts';

const ERIK = buildRelation();
const ASA = buildRelation({
    purpose: 'personal',
    counterpart: buildCounterpart({ firstName: 'Åsa', legalName: 'Åsa Öberg' }),
});

function queryRow(name) {
    return screen.queryByRole('button', { name });
}

test('the empty state leads to the own code', async () => {
    await renderApp();
    expect(screen.getByText('No relations yet')).toBeOnTheScreen();

    await pressButton('Show my code');

    expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
});

test('a row shows the name, the own card, the expiry and the average rating', async () => {
    await renderApp({ relations: [buildRelation({ expiresAt: '2099-02-06T12:00:00.000Z' })] });

    expect(queryRow(/Erik Berg/)).toHaveTextContent(/4\.6.*Business · until 6 Feb 2099/);
});

test('a relation that ends tomorrow is marked', async () => {
    await renderApp({ relations: [buildRelation({ expiresAt: getTimeAfterDays(1) })] });

    expect(queryRow(/Erik Berg/)).toHaveTextContent(/ends tomorrow/);
});

test('an incoming request shows the offered purpose and duration', async () => {
    await renderApp({ relations: [buildIncomingRequest()] });

    expect(queryRow(/Erik Berg/)).toHaveTextContent(/Wants to connect · 5 days left Business · 30 days/);
});

test('search keeps only the matching relations', async () => {
    await renderApp({ relations: [ERIK, ASA] });

    await enterText('Search', 'oberg');

    expect(queryRow(/Åsa Öberg/)).toBeOnTheScreen();
    expect(queryRow(/Erik Berg/)).toBeNull();
});

test('the filter keeps only one purpose', async () => {
    await renderApp({ relations: [ERIK, ASA] });

    await pressControl('radio', 'Business');

    expect(queryRow(/Erik Berg/)).toBeOnTheScreen();
    expect(queryRow(/Åsa Öberg/)).toBeNull();
});

test('a request below the criteria is hidden until its group is expanded', async () => {
    const profile = buildProfile({ criteria: { requiredCategories: ['email'], minRating: null, minAge: null } });
    await renderApp({ profile, relations: [buildIncomingRequest()] });
    expect(queryRow(/Erik Berg/)).toBeNull();

    await pressButton('Below your criteria (1)');

    expect(queryRow(/Erik Berg/)).toBeOnTheScreen();
});

test('an ended relation is only in the Past list', async () => {
    await renderApp({ relations: [buildRelation(buildClosure())] });
    expect(queryRow(/Erik Berg/)).toBeNull();

    await pressButton('Past');

    expect(await screen.findByRole('button', { name: /Erik Berg/ })).toHaveTextContent(/Ended/);
});

test('turning on notifications asks for the permission', async () => {
    const app = await renderApp({ relations: [ERIK] });

    await pressButton('Turn on notifications');

    expect(await app.services.push.getPermission()).toBe('granted');
});
