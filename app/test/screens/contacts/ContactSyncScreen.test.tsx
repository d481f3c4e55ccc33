import { screen } from '@testing-library/react-native';
import { openAccount } from '../../support/accountScreen.ts';
import { changeOutsideApp, renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { pressButton, pressControl } from '../../support/screenActions.ts';

const SWITCH_NAME = 'Sync relations to contacts';

async function openContactSync(options?) {
    const app = await renderWithContacts(options);
    await openAccount('Contact sync');

    return app;
}

test('counts the synced relations', async () => {
    await openContactSync();

    expect(await screen.findByText('1 relation is in your contacts')).toBeOnTheScreen();
});

test('asks for the permission when the switch is turned on', async () => {
    const app = await openContactSync({ permission: 'undetermined' });

    await pressControl('switch', SWITCH_NAME);

    await waitForContactValues(app, [['+46707654321']]);
});

test('removes the written values when the switch is turned off', async () => {
    const app = await openContactSync();
    await pressControl('switch', SWITCH_NAME);

    await pressButton('Turn off');

    await waitForContactValues(app, [[]]);
});

test.each(['blocked', 'limited'])('offers the system settings with permission=%s', async (permission) => {
    const { services } = await openContactSync({ permission });

    await pressButton('Open settings');

    expect(services.links.getOpenedUrls()).toEqual(['app-settings:']);
});

test('turns the switch on when the permission is granted in the system settings', async () => {
    const app = await openContactSync({ permission: 'blocked' });

    await changeOutsideApp(app, (addressBook) => addressBook.setPermission('granted'));

    expect(await screen.findByRole('switch', { name: SWITCH_NAME, checked: true })).toBeOnTheScreen();
});

test('restores the deleted contacts', async () => {
    const app = await openContactSync();
    await changeOutsideApp(app, (addressBook, contactId) => addressBook.deleteContact(contactId));

    await pressButton('Add to contacts again');
    await app.refresh();

    await waitForContactValues(app, [['+46707654321']]);
});
