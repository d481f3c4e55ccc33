import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.tsx';
import { enterText, pressButton, pressControl, pressSystemBack } from '../../support/screenActions.ts';
import { waitForRequest } from '../../support/sentRequests.ts';
import { LABEL_INPUT, renderFromProfile } from './trustScreens.ts';

const CODE_PATTERN = /^\w{4}-\w{4}$/;

function renderShareScreen() {
    return renderFromProfile('Share trust summary');
}

test('previews the first name, country, age band and ratings, without the family name', async () => {
    await renderShareScreen();

    expect(await screen.findByRole('heading', { name: 'Alva' })).toBeVisible();
    expect(screen.getByText(/^Sweden · \d\d–\d\d$/)).toBeVisible();
    expect(screen.getByText('18 ratings')).toBeVisible();
    expect(screen.queryByText(/Lindqvist/)).toBeNull();
});

test('previews the label as it is typed', async () => {
    await renderShareScreen();

    await enterText(LABEL_INPUT, '<b>bike</b>');

    expect(await screen.findByText('Made for: <b>bike</b>')).toBeVisible();
});

test('creates a share for 24 hours by default', async () => {
    const app = await renderShareScreen();

    await pressButton('Create link');

    expect((await waitForRequest(app, 'createTrustShare')).body).toMatchObject({ durationHours: 24 });
});

test('creates a share with the chosen duration and label', async () => {
    const app = await renderShareScreen();

    await pressControl('radio', '7 days');
    await enterText(LABEL_INPUT, 'the blue bike');
    await pressButton('Create link');

    expect((await waitForRequest(app, 'createTrustShare')).body).toEqual({
        durationHours: 168,
        recipientLabel: 'the blue bike',
    });
});

test('shows the code of the new share', async () => {
    await renderShareScreen();

    await pressButton('Create link');

    expect(await screen.findByRole('button', { name: 'Share link' })).toBeVisible();
    expect(screen.getByText(CODE_PATTERN)).toBeVisible();
});

test('refuses a label of 61 characters', async () => {
    await renderShareScreen();

    await enterText(LABEL_INPUT, 'a'.repeat(61));

    expect(await screen.findByText('Use at most 60 characters.')).toBeVisible();
});

test('says that creating a link needs a connection', async () => {
    const app = await renderShareScreen();

    await app.setOnline(false);

    expect(await screen.findByText('Creating a link needs a connection')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

test('keeps the label after the server refuses the share', async () => {
    const app = await renderShareScreen();
    app.stub.setFaults({ createTrustShare: { errorCode: 'limit_exceeded' } });
    await enterText(LABEL_INPUT, 'the blue bike');

    await pressButton('Create link');
    await pressButton('OK');

    expect(await screen.findByLabelText(LABEL_INPUT)).toHaveDisplayValue('the blue bike');
});

test('asks before discarding a typed label', async () => {
    await renderShareScreen();
    await enterText(LABEL_INPUT, 'the blue bike');

    await pressSystemBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('fills in the label of a rating request link', async () => {
    await renderApp({
        prepare: ({ services }) => services.links.setInitialUrl('ambocard://rating-request?label=%C3%85sa%20%26%20co'),
    });

    expect(await screen.findByLabelText(LABEL_INPUT)).toHaveDisplayValue('Åsa & co');
});
