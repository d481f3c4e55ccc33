import { act, screen, waitFor } from '@testing-library/react-native';
import { changeOutsideApp, renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { insertUserContact } from '../../support/contactSyncPhone.ts';
import { pressButton, pressControl } from '../../support/screenActions.ts';

const SWITCH_NAME = 'Sync to contacts';

async function openRelation(options?) {
    const app = await renderWithContacts(options);
    await pressButton(/Erik Berg/);

    return app;
}

test('is on and up to date once the contact is written', async () => {
    await openRelation();

    await screen.findByText('Up to date');

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
});

test('stores the switch on the server', async () => {
    const { stub } = await openRelation();

    await pressControl('switch', SWITCH_NAME);

    await waitFor(() =>
        expect(stub.getRequests('updateRelationSettings')).toMatchObject([{ body: { contactSyncEnabled: false } }])
    );
});

test('removes the written values when it is turned off without a connection', async () => {
    const app = await openRelation();
    await app.setOnline(false);

    await pressControl('switch', SWITCH_NAME);

    await waitForContactValues(app, [[]]);
});

test('stays off with an explanation when the user denies the permission', async () => {
    await openRelation({
        permission: 'undetermined',
        prepareAddressBook: (addressBook) => addressBook.setPromptResult('denied'),
    });

    await pressControl('switch', SWITCH_NAME);

    expect(await screen.findByRole('alert')).toHaveTextContent(/You can still read every shared detail/);
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

test('says that sync is off because the contact was deleted', async () => {
    const app = await openRelation();

    await changeOutsideApp(app, (addressBook, contactId) => addressBook.deleteContact(contactId));

    expect(await screen.findByText(/^Off, because the contact was deleted/)).toBeOnTheScreen();
});

test('turns the global switch on after a confirmation', async () => {
    const app = await openRelation();
    await act(() => app.runtime.contactSync.setEnabled(false));
    await pressControl('switch', SWITCH_NAME);

    await pressButton('Turn on');

    await waitForContactValues(app, [['+46707654321']]);
});

test('leads to the linking list when an existing contact matches', async () => {
    await openRelation({
        prepareAddressBook: (addressBook) => insertUserContact(addressBook, { value: '0707654321' }),
    });

    await pressButton('Link contacts');

    expect(await screen.findByRole('radio', { name: 'Link to “Erik Padel”' })).toBeOnTheScreen();
});

test('offers a new contact when the linked one is missing under limited access', async () => {
    const app = await openRelation({ permission: 'limited' });
    await changeOutsideApp(app, (addressBook, contactId) => addressBook.deleteContact(contactId));

    await pressButton('Create a new contact');

    await waitForContactValues(app, [['+46707654321']]);
});
