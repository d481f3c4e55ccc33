import { act, screen, waitFor } from '@testing-library/react-native';
import { buildRelation, SAMPLE_CARDS, SAMPLE_FIELDS, SAMPLE_MEMBER } from '../support/factories.ts';
import { CARD_SELECTION, editField, SAMPLE_RATING } from '../support/phoneActions.ts';
import { renderApp } from '../support/renderApp.tsx';
import { pressButton } from '../support/screenActions.ts';

const relation = buildRelation();
const params = { id: relation.id };

async function renderOfflineApp() {
    const app = await renderApp({ relations: [relation] });
    await app.setOnline(false);

    return app;
}

async function renderAppWithQueuedEdit() {
    const app = await renderOfflineApp();
    await act(() => editField(app, 'new@example.com'));

    return app;
}

async function renderAppWithRejectedEdit() {
    const app = await renderAppWithQueuedEdit();
    app.stub.setFaults({ putField: { errorCode: 'version_conflict' } });
    await app.setOnline(true);
    await screen.findByText('1 change wasn’t saved');
}

describe('the status banner', () => {
    test('says that the app is offline, and counts the waiting changes', async () => {
        await renderAppWithQueuedEdit();

        expect(screen.getByRole('alert', { name: /You’re offline/ })).toHaveTextContent(
            /1 change is waiting to be sent/
        );
    });

    test('says when the server fails to take a change', async () => {
        const app = await renderApp();
        app.stub.setFaults({ putField: { errorCode: 'internal_error' } });

        await act(() => editField(app, 'new@example.com'));

        expect(await screen.findByText('Ambocard can’t be reached')).toBeOnTheScreen();
    });

    test('says when a stored change is damaged', async () => {
        await renderApp({
            prepare: ({ services }) =>
                services.keyValueStorage.setItems([[`member/${SAMPLE_MEMBER.id}/v1/outbox/1`, '{']]),
        });

        expect(screen.getByRole('alert', { name: /1 change wasn’t saved/ })).toHaveTextContent(/damaged/);
    });

    test('goes away after a reconnect', async () => {
        const app = await renderAppWithQueuedEdit();

        await app.setOnline(true);

        await waitFor(() => expect(screen.queryByRole('alert', { name: /offline|can’t be reached/ })).toBeNull());
    });
});

test.each([
    ['deleteField', { params: SAMPLE_FIELDS.email, query: {} }, 'Delete a detail', 'Work · alva@example.com'],
    [
        'putCard',
        { params: SAMPLE_CARDS.social, body: { ...SAMPLE_CARDS.social, baseVersion: 1 } },
        'Change card: Social',
        'Personal · 7 days · Mobile',
    ],
    [
        'putCriteria',
        { body: { requiredCategories: ['phone'], minRating: null, minAge: 18 } },
        'Change your criteria',
        'Requires a phone number · Age 18+',
    ],
    ['changeRelationCard', { params, body: CARD_SELECTION }, 'Change your card for Erik Berg', 'Card: Social'],
    ['putRating', { params, body: SAMPLE_RATING }, 'Rate Erik Berg', /Honesty 5/],
    ['endRelation', { params }, 'Stop sharing with Erik Berg', /still has access/],
])("describes a queued %s in the member's words", async (routeName, input, title, detail) => {
    const app = await renderOfflineApp();
    await act(() => app.runtime.enqueueWrite(routeName, input));

    await pressButton('Review changes');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
});

test('discards a change after a confirmation', async () => {
    await renderAppWithQueuedEdit();
    await pressButton('Review changes');

    await pressButton('Discard: Change detail: Work');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Nothing is waiting' })).toBeOnTheScreen();
});

test('keeps a change when the confirmation is cancelled', async () => {
    await renderAppWithQueuedEdit();
    await pressButton('Review changes');

    await pressButton('Discard: Change detail: Work');
    await pressButton('Cancel');

    expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('shows the reason and the typed value of a rejected change', async () => {
    await renderAppWithRejectedEdit();

    await pressButton('Review changes');

    expect(await screen.findByText(/changed on another of your devices/)).toBeOnTheScreen();
    expect(screen.getByText('new@example.com')).toBeOnTheScreen();
});

test('dismisses a notice', async () => {
    await renderAppWithRejectedEdit();
    await pressButton('Review changes');

    await pressButton('Dismiss: Change detail: Work');

    expect(await screen.findByRole('heading', { name: 'Nothing is waiting' })).toBeOnTheScreen();
});
