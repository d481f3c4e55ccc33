import { screen } from '@testing-library/react-native';
import { buildRelation, SAMPLE_FIELDS } from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { enterText, openTab, pressButton, pressControl } from '../support/screenActions.ts';
import { waitForRequest } from '../support/sentRequests.ts';

async function openEditor(buttonName: string, account = {}) {
    const app = await renderApp(account);
    await openTab('Cards');
    await pressButton(buttonName);

    return app;
}

test('creates a card with the chosen terms and fields', async () => {
    const app = await openEditor('New card');

    await enterText('Card name', ' Trade fair ');
    await pressControl('radio', 'Business');
    await pressControl('radio', 'Temporary');
    await enterText('Number of days', '14');
    await pressControl('checkbox', 'Mobile');
    await pressButton('Save');

    const { body } = await waitForRequest(app, 'putCard');
    expect(body).toMatchObject({
        name: 'Trade fair',
        purpose: 'business',
        durationDays: 14,
        fieldIds: [SAMPLE_FIELDS.phone.id],
    });
});

test('refuses a card without fields', async () => {
    await openEditor('New card');

    await enterText('Card name', 'Trade fair');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one detail.');
});

test.each([
    ['  ', 'Give the card a name.'],
    ['x'.repeat(41), 'Use at most 40 characters in the name.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
    await openEditor('Social');

    await enterText('Card name', name);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each(['', '0', '366', '1.5', '1e2'])('refuses the duration "%s"', async (durationText) => {
    await openEditor('Social');

    await enterText('Number of days', durationText);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 1 to 365 whole days.');
});

test('ignores the typed duration of a permanent card', async () => {
    const app = await openEditor('Social');

    await enterText('Number of days', '999');
    await pressControl('radio', 'Permanent');
    await pressButton('Save');

    expect(await waitForRequest(app, 'putCard')).toMatchObject({ body: { durationDays: null } });
});

test('lists a field that was added from the checklist', async () => {
    await openEditor('New card');

    await pressButton('Add a detail');
    await enterText('Phone number', '070-174 06 05');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Phone' })).toBeVisible();
});

test('names who will see a change to a card in use', async () => {
    await openEditor('Business', { relations: [buildRelation()] });

    expect(screen.getByText('Erik Berg will see this change.')).toBeVisible();
});

describe('removing an agreed category', () => {
    const relation = buildRelation({ ownAgreedCategories: ['phone'] });

    async function saveWithoutPhone() {
        const app = await openEditor('Business', { relations: [relation] });
        await pressControl('checkbox', 'Mobile');
        await pressButton('Save');

        return app;
    }

    test('ends the relation once confirmed', async () => {
        const app = await saveWithoutPhone();

        await pressButton('Save and stop sharing');

        expect(await waitForRequest(app, 'putCard')).toMatchObject({ body: { endRelationIds: [relation.id] } });
    });

    test('saves nothing when cancelled', async () => {
        const app = await saveWithoutPhone();

        await pressButton('Cancel');

        await app.refresh();
        expect(app.stub.getRequests('putCard')).toEqual([]);
    });
});

test('keeps the stored name of a preset that is saved in Swedish', async () => {
    const app = await renderApp({ prepare: ({ services }) => services.deviceInfo.setLanguageTags(['sv-SE']) });

    await openTab('Kort');
    await pressButton('Dejting');
    await pressButton('Spara');

    expect(await waitForRequest(app, 'putCard')).toMatchObject({ body: { name: 'Dating' } });
});
