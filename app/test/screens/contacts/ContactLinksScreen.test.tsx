import { screen } from '@testing-library/react-native';
import { renderWithContacts, waitForContactValues } from '../../support/contactSyncApp.ts';
import { insertUserContact } from '../../support/contactSyncPhone.ts';
import { buildCounterpart, buildField, buildRelation } from '../../support/factories.ts';
import { pressButton, pressControl } from '../../support/screenActions.ts';

const erikRelation = buildRelation({
    fields: [buildField({ value: '+46707654321' }), buildField({ category: 'email', value: 'erik@example.com' })],
});
const liisRelation = buildRelation({
    counterpart: buildCounterpart({ firstName: 'Liis', legalName: 'Liis Kask' }),
    fields: [buildField({ category: 'email', value: 'liis@example.com' }), buildField({ value: '+37251234567' })],
});

async function openContactLinks(relations = [erikRelation, liisRelation]) {
    const app = await renderWithContacts({
        relations,
        prepareAddressBook(addressBook) {
            insertUserContact(addressBook, { value: '070-765 43 21' }, 'Erik Padel');
            insertUserContact(addressBook, { kind: 'email', value: 'liis@example.com' }, 'Liis');
        },
    });
    await pressButton('Link contacts');

    return app;
}

test('says that a value the user already had stays when sharing ends', async () => {
    await openContactLinks();

    expect(await screen.findByText(/isn’t added twice, and stays when sharing ends/)).toBeOnTheScreen();
});

test('cannot be saved before the user has chosen', async () => {
    await openContactLinks();

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('links only the contact that the user chose', async () => {
    const app = await openContactLinks();
    await pressControl('radio', 'Link to “Erik Padel”');

    await pressButton('Save');

    await waitForContactValues(app, [['070-765 43 21', 'erik@example.com'], ['liis@example.com']]);
});

test('links every match at once', async () => {
    const app = await openContactLinks();
    await pressButton('Select all matches');

    await pressButton('Save');

    await waitForContactValues(app, [
        ['070-765 43 21', 'erik@example.com'],
        ['liis@example.com', '+37251234567'],
    ]);
});

test('creates a new contact when the user chooses that', async () => {
    const app = await openContactLinks([erikRelation]);
    await pressControl('radio', 'Create a new contact');

    await pressButton('Save');

    await screen.findByText('Nothing left to link');
    expect(app.services.addressBook.getContacts().map(({ name }) => name)).toEqual(['Erik Padel', 'Liis', 'Erik Berg']);
});
