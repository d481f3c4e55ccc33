import { screen } from '@testing-library/react-native';
import { findWelcomeButton, openAccount } from '../../support/accountScreen.ts';
import { renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { pressButton } from '../../support/screenActions.ts';

async function openDeletionDialog() {
    const app = await renderWithContacts();
    await openAccount('Delete account');
    await pressButton('Delete my account');

    return app;
}

test('deletes the account and returns to Welcome after a confirmation', async () => {
    const { stub } = await openDeletionDialog();

    await pressButton('Delete for good');

    await findWelcomeButton();
    expect(stub.getRequests('deleteAccount')).toHaveLength(1);
});

test("removes the shared values from the phone's contacts", async () => {
    const app = await openDeletionDialog();

    await pressButton('Delete for good');
    await findWelcomeButton();

    await waitForContactValues(app, [[]]);
});

test('sends nothing when the confirmation is cancelled', async () => {
    const { stub } = await openDeletionDialog();

    await pressButton('Cancel');

    expect(stub.getRequests('deleteAccount')).toEqual([]);
});

test('stays signed in when the server fails', async () => {
    const { stub } = await openDeletionDialog();
    stub.setFaults({ deleteAccount: { errorCode: 'internal_error' } });

    await pressButton('Delete for good');
    await pressButton('OK');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('needs a connection', async () => {
    const app = await renderWithContacts();
    await openAccount('Delete account');

    await app.setOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent('Deleting your account needs a connection');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
