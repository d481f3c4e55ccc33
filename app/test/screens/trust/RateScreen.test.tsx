import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { formatDateTime } from '../../../src/formatting/dates.ts';
import { buildRelation, getTimeAfterDays } from '../../support/factories.ts';
import { SAMPLE_RATING } from '../../support/phoneActions.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton, pressControl, pressSystemBack } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';

async function renderRateScreen(relation = buildRelation(), options = {}) {
    const app = await renderApp({ relations: [relation], ...options });

    if (relation.status === 'ended') {
        await pressButton(/^Past/);
    }

    await pressButton(/Erik Berg/);
    await pressButton('Rate');

    return app;
}

async function submitSampleRating() {
    for (const name of ['Reliability: 4 stars', 'Honesty: 5 stars', 'Communication: 3 stars', 'Respect: 4 stars']) {
        await pressControl('radio', name);
    }

    await pressButton('Save rating');
}

function getEndedState() {
    return { status: 'ended', endedAt: getTimeAfterDays(0), endedBy: 'counterpart', fields: [], ownCardId: null };
}

test('says when rating opens for a relation that is under 24 hours old', async () => {
    const acceptedAt = getTimeAfterDays(-0.5);

    await renderRateScreen(buildRelation({ acceptedAt }));

    expect(await screen.findByText(`Rating opens ${formatDateTime(addHours(acceptedAt, 24))}`)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save rating' })).toBeNull();
});

test("keeps rating closed when only the phone's clock has passed the 24 hours", async () => {
    const relation = buildRelation({ acceptedAt: getTimeAfterDays(-1.5) });

    await renderRateScreen(relation, { prepare: ({ stub }) => stub.setClockOffset(-hoursToMilliseconds(24)) });

    expect(await screen.findByText(/^Rating opens/)).toBeVisible();
});

test('says that a relation cannot be rated once it has ended within 24 hours', async () => {
    const relation = buildRelation({ acceptedAt: getTimeAfterDays(-0.5) });
    const app = await renderRateScreen(relation);

    app.stub.account.relations = [{ ...relation, ...getEndedState() }];
    await app.refresh();

    expect(await screen.findByText('This relation can’t be rated')).toBeVisible();
});

test('warns that the other person may work the rating out', async () => {
    await renderRateScreen();

    expect(await screen.findByText(/may still be able to work out your rating/)).toBeVisible();
});

test.each([
    ['an active relation', {}],
    ['a relation in the Past list', getEndedState()],
])('sends the four parameters for %s', async (_description, overrides) => {
    const relation = buildRelation(overrides);
    const app = await renderRateScreen(relation);

    await submitSampleRating();

    expect(await waitForRequest(app, 'putRating')).toMatchObject({ params: { id: relation.id }, body: SAMPLE_RATING });
});

test('shows an error under each parameter without stars', async () => {
    await renderRateScreen();

    await pressControl('radio', 'Honesty: 5 stars');
    await pressButton('Save rating');

    expect(await screen.findAllByText('Choose 1 to 5 stars.')).toHaveLength(3);
});

test('edits one parameter of an earlier rating', async () => {
    const app = await renderRateScreen(buildRelation({ ownRating: SAMPLE_RATING }));

    await pressControl('radio', 'Respect: 1 star');
    await pressButton('Save rating');

    expect((await waitForRequest(app, 'putRating')).body).toEqual({ ...SAMPLE_RATING, respect: 1 });
});

test('shows an offline rating as pending', async () => {
    const app = await renderRateScreen();
    await app.setOnline(false);

    await submitSampleRating();
    await pressButton('Rate');

    expect(await screen.findByRole('radio', { name: 'Honesty: 5 stars' })).toBeChecked();
    expect(screen.getByText('pending sync')).toBeVisible();
});

test('sends an offline rating after reconnecting', async () => {
    const app = await renderRateScreen();
    await app.setOnline(false);
    await submitSampleRating();

    await app.setOnline(true);

    expect((await waitForRequest(app, 'putRating')).body).toEqual(SAMPLE_RATING);
});

test('asks before discarding chosen stars', async () => {
    await renderRateScreen();
    await pressControl('radio', 'Honesty: 5 stars');

    await pressSystemBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
