import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile, SAMPLE_FIELDS } from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { enterText, openTab, pressButton } from '../support/screenActions.ts';

async function editEmailOffline() {
    const app = await renderApp();
    await app.setOnline(false);
    await openTab('Profile');
    await pressButton('Work, alva@example.com');
    await enterText('E-mail address', 'alva@work.example');
    await pressButton('Save');

    return app;
}

test('shows the verified identity as locked', async () => {
    await renderApp();

    await openTab('Profile');

    expect(screen.getByText('Alva Lindqvist')).toBeVisible();
    expect(screen.getByText('13 May 1992 · Sweden')).toBeVisible();
    expect(screen.getByRole('img', { name: /^Locked/ })).toBeVisible();
});

test('shows the age field without a way to edit it', async () => {
    await renderApp();

    await openTab('Profile');

    expect(screen.getByText(SAMPLE_FIELDS.age.value)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Age/ })).toBeNull();
});

test('says that the other fields are self-declared', async () => {
    await renderApp();

    await openTab('Profile');

    expect(screen.getByText(/Other details are self-declared/)).toBeVisible();
});

test('summarizes the criteria', async () => {
    await renderApp({
        profile: buildProfile({ criteria: { requiredCategories: ['phone', 'email'], minRating: 4, minAge: 21 } }),
    });

    await openTab('Profile');

    expect(screen.getByText('Requires a phone number and an e-mail address · Rating 4.0+ · Age 21+')).toBeVisible();
});

test('marks a field that was edited offline as pending', async () => {
    await editEmailOffline();

    expect(await screen.findByRole('button', { name: 'Work, alva@work.example' })).toHaveTextContent(/pending sync/);
});

test('removes the pending mark after reconnecting', async () => {
    const app = await editEmailOffline();

    await app.setOnline(true);

    await waitFor(() =>
        expect(screen.getByRole('button', { name: 'Work, alva@work.example' })).not.toHaveTextContent(/pending sync/)
    );
});

test('uses Swedish on a Swedish phone', async () => {
    await renderApp({ prepare: ({ services }) => services.deviceInfo.setLanguageTags(['sv-SE']) });

    await openTab('Profil');

    expect(screen.getByText('13 maj 1992 · Sverige')).toBeVisible();
});
