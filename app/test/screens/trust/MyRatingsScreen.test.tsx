import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { openTab, pressButton } from '../../support/screenActions.ts';
import { RATED_PROFILE, RATING_SUMMARY, renderFromProfile, UNRATED_PROFILE } from './trustScreens.ts';

test('shows the average, the count and a bar per parameter', async () => {
    await renderFromProfile('My ratings');

    expect(await screen.findByText('4.7')).toBeVisible();
    expect(screen.getByText('from 18 people')).toBeVisible();
    expect(screen.getAllByLabelText(/^(Reliability, 4.8|Honesty, 4.9|Communication, 4.4|Respect, 4.6)$/)).toHaveLength(
        4
    );
});

test('tells a member without ratings how to get one', async () => {
    await renderFromProfile('My ratings', { profile: UNRATED_PROFILE });

    expect(await screen.findByText(/People can rate you 24 hours after/)).toBeVisible();
});

test('says that a member with two ratings counts as unrated', async () => {
    const profile = buildProfile({ ratingSummary: { ...RATING_SUMMARY, ratingCount: 2 } });

    await renderFromProfile('My ratings', { profile });

    expect(await screen.findByText(/Until you have 3 ratings/)).toBeVisible();
});

test('loads the ratings that arrived since the last refresh', async () => {
    const app = await renderApp({ profile: UNRATED_PROFILE });
    await openTab('Profile');
    app.stub.account.profile = RATED_PROFILE;

    await pressButton('My ratings');

    expect(await screen.findByText('from 18 people')).toBeVisible();
});

test('keeps the cached ratings while offline', async () => {
    const app = await renderFromProfile('My ratings');

    await app.setOnline(false);

    expect(await screen.findByText(/Newer ratings will show when you reconnect/)).toBeVisible();
    expect(screen.getByText('from 18 people')).toBeVisible();
});
