import { screen } from '@testing-library/react-native';
import { renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { buildIncomingRequest } from '../../support/factories.ts';
import { pressButton } from '../../support/screenActions.ts';

const PROMPT_TITLE = 'Keep your contacts up to date';

test('does not ask before there is an active relation', async () => {
    await renderWithContacts({ permission: 'undetermined', relations: [buildIncomingRequest()] });

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test("gives the reason before the system's prompt", async () => {
    const { services } = await renderWithContacts({ permission: 'undetermined' });

    await screen.findByText(PROMPT_TITLE);

    expect(await services.addressBook.getPermission()).toBe('undetermined');
});

test('syncs once the permission is granted', async () => {
    const app = await renderWithContacts({ permission: 'undetermined' });

    await pressButton('Sync to contacts');

    await waitForContactValues(app, [['+46707654321']]);
});

test('does not ask again after the user has declined', async () => {
    const app = await renderWithContacts({ permission: 'undetermined' });
    await pressButton('No thanks');

    await app.restart();

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('offers a retry after a failed write', async () => {
    const app = await renderWithContacts({
        prepareAddressBook: (addressBook) =>
            jest.spyOn(addressBook, 'createContact').mockRejectedValue(new Error('The storage is full')),
    });
    await screen.findByText('Couldn’t update all contacts');
    app.services.addressBook.createContact.mockRestore();

    await pressButton('Try again');

    await waitForContactValues(app, [['+46707654321']]);
});
