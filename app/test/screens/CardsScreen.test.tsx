import { screen } from '@testing-library/react-native';
import {
    buildCard,
    buildOutgoingRequest,
    buildProfile,
    buildRelation,
    SAMPLE_CARDS,
    SAMPLE_FIELDS,
} from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { openTab, pressButton } from '../support/screenActions.ts';
import { waitForRequest } from '../support/sentRequests.ts';

const CUSTOM_CARD = buildCard({ name: 'Conference' });
const EMPTY_PRESET = { ...SAMPLE_CARDS.social, fieldIds: [] };

async function openCards(account = {}) {
    const app = await renderApp({ profile: buildProfile({ cards: [SAMPLE_CARDS.business, CUSTOM_CARD] }), ...account });
    await openTab('Cards');

    return app;
}

test('counts the pending and active relations of a card', async () => {
    await openCards({ relations: [buildRelation(), buildOutgoingRequest(), buildRelation({ status: 'ended' })] });

    expect(screen.getByRole('button', { name: 'Business' })).toHaveTextContent(/In 2 relations/);
});

test('duplicates a preset as a new card with the same fields', async () => {
    const app = await openCards();

    await pressButton('Options for Business');
    await pressButton('Duplicate');
    await pressButton('Save');

    const { params, body } = await waitForRequest(app, 'putCard');
    expect(params.id).not.toBe(SAMPLE_CARDS.business.id);
    expect(body).toMatchObject({ name: 'Copy of Business', fieldIds: SAMPLE_CARDS.business.fieldIds });
});

test('deletes an unused card after a confirmation', async () => {
    const app = await openCards();

    await pressButton('Options for Conference');
    await pressButton('Delete');
    await pressButton('Delete card');

    expect(await waitForRequest(app, 'deleteCard')).toMatchObject({ params: { id: CUSTOM_CARD.id } });
});

test('names the relations that keep a card from being deleted', async () => {
    await openCards({ relations: [buildRelation({ ownCardId: CUSTOM_CARD.id })] });

    await pressButton('Options for Conference');
    await pressButton('Delete');

    expect(await screen.findByText(/You use this card with Erik Berg/)).toBeVisible();
});

test('does not offer to delete a preset', async () => {
    await openCards();

    await pressButton('Options for Business');

    await screen.findByRole('button', { name: 'Duplicate' });
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('prompts for a field when no field suits an empty preset', async () => {
    await openCards({ profile: buildProfile({ cards: [EMPTY_PRESET], fields: [SAMPLE_FIELDS.age] }) });

    await pressButton('Social');

    expect(screen.getByLabelText('Phone number')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Social' })).toBeChecked();
});

test('opens the checklist when a field suits an empty preset', async () => {
    await openCards({ profile: buildProfile({ cards: [EMPTY_PRESET] }) });

    await pressButton('Social');

    expect(screen.getByRole('checkbox', { name: 'Mobile' })).not.toBeChecked();
});
