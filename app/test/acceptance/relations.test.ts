import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { formatDate } from '../../src/formatting/dates.ts';
import { enterText, openTab, pressButton, pressControl } from '../support/screenActions.ts';
import {
    acceptWithCard,
    listSharedFieldLabels,
    openPastRelation,
    openRelation,
    requestByQrCode,
    stopSharing,
    waitUntilSynced,
} from './support/appActions.ts';
import {
    ALVA_EMAIL,
    ALVA_PHONE_NUMBER,
    BO_PHONE_NUMBER,
    createActiveRelation,
    createAlva,
    createBo,
    fetchRelations,
    NEW_PHONE_NUMBER,
    syncContacts,
} from './support/members.ts';
import { openApp, waitForContactValues } from './support/phones.tsx';

test('check 3: an accepted request shares only the carded fields, for the shorter duration', async () => {
    const [alva, bo] = await Promise.all([createAlva(), createBo()]);

    await requestByQrCode(alva, 'Work', bo);
    await openApp(bo.phone);
    await openRelation('Alva Lindqvist');
    await acceptWithCard('Social');

    const [{ acceptedAt }] = await fetchRelations(bo);
    const expectedExpiry = new RegExp(`until ${formatDate(addHours(acceptedAt, 7 * 24))}`);
    expect(screen.getByText(expectedExpiry)).toBeOnTheScreen();
    expect(listSharedFieldLabels()).toEqual(['Mobile', 'Office']);
    expect(screen.getByText('+46 70 174 06 10')).toBeOnTheScreen();
    expect(screen.getByText(ALVA_EMAIL)).toBeOnTheScreen();

    await openApp(alva.phone);
    await screen.findByRole('heading', { name: 'Active relations' });
    await openRelation('Bo Sandberg');
    expect(await screen.findByText('+46 70 174 06 20')).toBeOnTheScreen();
    expect(screen.getByText(expectedExpiry)).toBeOnTheScreen();
    expect(listSharedFieldLabels()).toEqual(['Mobile']);
});

test('check 4: without push, a changed number reaches the contact within 1 minute of opening the app', async () => {
    const { alva, bo } = await createActiveRelation();
    bo.phone.push.setPermission('blocked');
    bo.phone.push.setToken(null);
    await syncContacts(bo, [ALVA_PHONE_NUMBER, ALVA_EMAIL]);

    await openApp(alva.phone);
    await openTab('Profile');
    await pressButton('Mobile, +46 70 174 06 10');
    await enterText('Phone number', '070-174 06 99');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Mobile, +46 70 174 06 99' });
    await waitUntilSynced();
    await openApp(bo.phone);

    await waitForContactValues(bo.phone, [NEW_PHONE_NUMBER, ALVA_EMAIL], { timeout: 60_000 });
});

test("check 5: Stop sharing removes the fields from the other side's app, API and contact", async () => {
    const { alva, bo } = await createActiveRelation();
    await syncContacts(alva, [BO_PHONE_NUMBER]);

    await openApp(bo.phone);
    await openRelation('Alva Lindqvist');
    await stopSharing();

    expect(await fetchRelations(alva)).toMatchObject([{ status: 'ended', fields: [] }]);
    await openApp(alva.phone);
    await openPastRelation('Bo Sandberg');
    expect(await screen.findByText(/^Sharing has ended/)).toBeOnTheScreen();
    expect(listSharedFieldLabels()).toEqual([]);
    await waitForContactValues(alva.phone, []);
    const expectedContact = { name: 'Bo Sandberg', note: 'Sharing ended [Ambocard]' };
    await waitFor(() => expect(alva.phone.addressBook.getContacts()).toMatchObject([expectedContact]));
});

test('check 6: a request without a required category is "Below your criteria" and cannot be accepted', async () => {
    const [alva, bo] = await Promise.all([createAlva(), createBo()]);
    await openApp(bo.phone);
    await openTab('Profile');
    await pressButton('Criteria');
    await pressControl('switch', 'Phone');
    await pressButton('Save');
    await screen.findByText('Requires a phone number');
    await waitUntilSynced();

    await requestByQrCode(alva, 'E-mail only', bo);

    await openApp(bo.phone);
    await pressButton('Below your criteria (1)');
    await pressButton(/Alva Lindqvist/);
    expect(await screen.findByRole('alert', { name: /^Below your criteria/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});
