import { screen } from '@testing-library/react-native';
import { renderNearbyTab, submitRequestForm } from '../support/nearbyTab.ts';
import { enterText, pressButton } from '../support/screenActions.ts';

const CODE = '7KQ4M2XD01AB';

async function submitCode(text) {
    await pressButton('Scan a code');
    await pressButton('Enter a code');
    await enterText('Invite code', text);
    await pressButton('Continue');
}

test.each([
    ['a loosely typed code', '7kq4 m2xd-olab'],
    ['a pasted message', `Let’s swap cards: https://ambocard.example/i/${CODE}`],
])('opens a request from %s', async (_description, text) => {
    const app = await renderNearbyTab();

    await submitCode(text);

    expect(await submitRequestForm(app)).toEqual({ inviteCode: CODE });
});

test('names the length of a code when the text is too short', async () => {
    await renderNearbyTab();

    await submitCode('7KQ4');

    expect(await screen.findByText(/^An invite code has 12 letters and digits/)).toBeOnTheScreen();
});

test('shows "Code expired" and keeps the typed text', async () => {
    await renderNearbyTab({ prepare: ({ stub }) => stub.setFaults({ previewInvite: { errorCode: 'code_expired' } }) });

    await submitCode(CODE);

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(CODE);
});

test('opens a request while offline', async () => {
    await renderNearbyTab({ prepare: ({ services }) => services.connectivity.setOnline(false) });

    await submitCode(CODE);

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});
