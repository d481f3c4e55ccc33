import { screen } from '@testing-library/react-native';
import {
    buildClosure,
    buildField,
    buildProfile,
    buildRecipientPreview,
    buildRelation,
    getTimeAfterDays,
    SAMPLE_CARDS,
} from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { enterText, pressButton, pressControl } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';

async function openRelation(overrides, profile) {
    const relation = buildRelation(overrides);
    const app = await renderApp({ profile, relations: [relation] });

    if (relation.status !== 'active') {
        await pressButton('Past');
    }

    await pressButton(/Erik Berg/);

    return { app, relation };
}

async function confirmAction(name) {
    await pressButton(name);
    await screen.findByRole('button', { name: 'Cancel' });
    await pressButton(name);
}

describe('a shared value', () => {
    test('is shown as self-declared', async () => {
        await openRelation({ fields: [buildField()] });

        expect(await screen.findByText(/Other details are self-declared/)).toBeOnTheScreen();
    });

    test('shows the time of its last update', async () => {
        await openRelation({ fields: [buildField({ label: 'Mobile', updatedAt: getTimeAfterDays(-3 / 24) })] });

        expect(await screen.findByText('Mobile · updated 3 h ago')).toBeOnTheScreen();
    });

    test.each([
        ['Call', { category: 'phone', value: '+46707654321' }, 'tel:+46707654321'],
        ['E-mail', { category: 'email', value: 'a?cc=b@example.com' }, 'mailto:a%3Fcc%3Db@example.com'],
        [
            /social\.example/,
            { category: 'social', value: 'https://social.example/erik' },
            'https://social.example/erik',
        ],
    ])('opens from the button %s', async (buttonName, field, expectedUrl) => {
        const { app } = await openRelation({ fields: [buildField(field)] });

        await pressButton(buttonName);

        expect(app.services.links.getOpenedUrls()).toEqual([expectedUrl]);
    });

    test('can be copied', async () => {
        const { app } = await openRelation();

        await pressButton(/^Copy/);

        expect(app.services.clipboard.getText()).toBe('+46707654321');
    });
});

describe('Stop sharing', () => {
    test('ends the relation after a confirmation', async () => {
        const { app, relation } = await openRelation();

        await confirmAction('Stop sharing');

        expect(await waitForRequest(app, 'endRelation')).toMatchObject({ params: { id: relation.id } });
    });

    test('offline removes the values at once, and says that the counterpart still has access', async () => {
        const { app } = await openRelation();
        await app.setOnline(false);

        await confirmAction('Stop sharing');

        expect(await screen.findByText('Erik still has access')).toBeOnTheScreen();
        expect(screen.queryByText('+46 70 765 43 21')).toBeNull();
    });
});

describe('Change my card', () => {
    test('sends the chosen card with the fields that were shown', async () => {
        const { app } = await openRelation();

        await pressButton('Change my card');
        await pressControl('radio', 'Social');
        await pressButton('Share this card');

        const { body } = await waitForRequest(app, 'changeRelationCard');
        expect(body).toEqual({
            cardId: SAMPLE_CARDS.social.id,
            expectedFieldIds: SAMPLE_CARDS.social.fieldIds,
            endRelationIds: [],
        });
    });

    test('asks before a card without an agreed category ends the relation', async () => {
        const { app, relation } = await openRelation({ ownAgreedCategories: ['email'] });
        await pressButton('Change my card');
        await pressControl('radio', 'Social');

        await pressButton('Share this card');
        await pressButton(/^Save/);

        expect(await waitForRequest(app, 'changeRelationCard')).toMatchObject({
            body: { endRelationIds: [relation.id] },
        });
    });

    test("is reached from the counterpart's offer of more time", async () => {
        const expiresAt = getTimeAfterDays(3);
        await openRelation({ expiresAt, recipientExpiresAt: expiresAt, requesterExpiresAt: null });

        await pressButton('Extend sharing');

        expect(await screen.findByText(/Sharing has no end date/)).toBeOnTheScreen();
    });
});

test('a saved note shows on the relation', async () => {
    await openRelation();

    await pressButton('Private note');
    await enterText('Note', 'Met at the cycling fair');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Private note' })).toHaveTextContent(/Met at the cycling fair/);
});

test('Block ends the relation and says so', async () => {
    await openRelation();
    await pressButton('More options');

    await confirmAction('Block');

    expect(await screen.findByText(/You have blocked this person/)).toBeOnTheScreen();
});

test('a past relation can be reported', async () => {
    const { app } = await openRelation(buildClosure());

    await pressButton('More options');
    await pressButton('Report');
    await enterText('What happened?', 'Never paid');
    await pressButton('Send report');

    expect(await waitForRequest(app, 'reportCounterpart')).toMatchObject({ body: { reason: 'Never paid' } });
});

test('an expired relation can be requested again', async () => {
    const { app, relation } = await openRelation(buildClosure('expired'));

    await pressButton('Request again');
    await pressButton('Send request');

    expect(await waitForRequest(app, 'createRelation')).toMatchObject({
        body: { target: { relationId: relation.id } },
    });
});

test.each([true, false])(
    "Request again follows the server's meetsMinAge=%s within an age band",
    async (meetsMinAge) => {
        const profile = buildProfile({ criteria: { requiredCategories: [], minRating: null, minAge: 40 } });
        const { app } = await openRelation(buildClosure('expired'), profile);
        app.stub.setResponse('previewCounterpart', buildRecipientPreview({ meetsMinAge }));

        await pressButton('Request again');

        expect(await screen.findByRole('button', { name: 'Send request', disabled: !meetsMinAge })).toBeOnTheScreen();
    }
);

test('an ended relation cannot be requested again', async () => {
    await openRelation(buildClosure());

    await screen.findByText(/Sharing has ended/);

    expect(screen.queryByRole('button', { name: 'Request again' })).toBeNull();
});
