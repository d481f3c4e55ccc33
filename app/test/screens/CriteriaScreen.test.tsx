import { screen } from '@testing-library/react-native';
import { buildProfile } from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { enterText, openTab, pressButton, pressControl } from '../support/screenActions.ts';
import { waitForRequest } from '../support/sentRequests.ts';

const PROFILE_WITH_MINIMUMS = buildProfile({ criteria: { requiredCategories: [], minRating: 4, minAge: 21 } });

async function openCriteria(profile = buildProfile()) {
    const app = await renderApp({ profile });
    await openTab('Profile');
    await pressButton('Criteria');

    return app;
}

test('saves a required category', async () => {
    const app = await openCriteria();

    await pressControl('switch', 'Phone');
    await pressButton('Save');

    const { body } = await waitForRequest(app, 'putCriteria');
    expect(body).toEqual({ requiredCategories: ['phone'], minRating: null, minAge: null });
});

test('accepts a decimal comma in the minimum rating', async () => {
    const app = await openCriteria();

    await pressControl('switch', 'Minimum rating');
    await enterText('Lowest average', '4,3');
    await pressButton('Save');

    expect(await waitForRequest(app, 'putCriteria')).toMatchObject({ body: { minRating: 4.3 } });
});

test('saves null for a minimum that is switched off', async () => {
    const app = await openCriteria(PROFILE_WITH_MINIMUMS);

    await pressControl('switch', 'Minimum age');
    await pressButton('Save');

    expect(await waitForRequest(app, 'putCriteria')).toMatchObject({ body: { minRating: 4, minAge: null } });
});

test.each(['0.9', '5.1', '4.25', ''])('refuses the minimum rating "%s"', async (ratingText) => {
    await openCriteria(PROFILE_WITH_MINIMUMS);

    await enterText('Lowest average', ratingText);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/from 1\.0 to 5\.0/);
});

test.each(['12', '100', '18.5'])('refuses the minimum age "%s"', async (ageText) => {
    await openCriteria(PROFILE_WITH_MINIMUMS);

    await enterText('Age in years', ageText);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter an age from 13 to 99.');
});
