import { screen } from '@testing-library/react-native';
import { buildProfile, SAMPLE_FIELDS } from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { enterText, pressButton } from '../support/screenActions.ts';

const EMPTY_PROFILE = buildProfile({ fields: [SAMPLE_FIELDS.age], cards: [] });

async function verifyMember(profile = EMPTY_PROFILE) {
    await renderApp({ isSignedIn: false, profile });
    await screen.findByRole('button', { name: 'Verify with eID', disabled: false });
    await pressButton('Verify with eID');
}

test('opens after the verification of a member without fields', async () => {
    await verifyMember();

    expect(await screen.findByRole('heading', { name: 'How can people reach you?' })).toBeVisible();
});

test('is skipped for a returning member who has fields', async () => {
    await verifyMember(buildProfile());

    expect(await screen.findByText('No relations yet')).toBeVisible();
});

test('replaces a suggestion with the field that was added', async () => {
    await verifyMember();

    await pressButton('Add a phone number');
    await enterText('Phone number', '070-174 06 05');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Phone, +46 70 174 06 05' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add a phone number' })).toBeNull();
});

test('continues to the Relations tab', async () => {
    await verifyMember();

    await pressButton('Continue');

    expect(await screen.findByText('No relations yet')).toBeVisible();
});
