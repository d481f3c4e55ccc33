import { act, screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/screenActions.ts';
import { openRelation, pressAndConfirm, readSharedUrl, waitUntilSynced } from './support/appActions.ts';
import { advanceHours } from './support/backend.ts';
import { createActiveRelation, createAlva } from './support/members.ts';
import { createPhone, openApp } from './support/phones.tsx';

async function openRateScreen({ phone }, legalName) {
    await openApp(phone);
    await openRelation(legalName);
    await pressButton('Rate');
}

test('check 7: rating is blocked with an explanation during the first 24 hours', async () => {
    const { alva } = await createActiveRelation();

    await openRateScreen(alva, 'Bo Sandberg');

    expect(await screen.findByText(/^You can rate someone once your relation has lasted 24 hours/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save rating' })).not.toBeOnTheScreen();
});

test('check 7: after 24 hours, submitting 4/5/3/4 gives an average of 4.0', async () => {
    const { alva, bo } = await createActiveRelation();
    await advanceHours(24);

    await openRateScreen(alva, 'Bo Sandberg');
    await pressControl('radio', 'Reliability: 4 stars');
    await pressControl('radio', 'Honesty: 5 stars');
    await pressControl('radio', 'Communication: 3 stars');
    await pressControl('radio', 'Respect: 4 stars');
    await pressButton('Save rating');
    await screen.findByRole('button', { name: 'Stop sharing' });
    await waitUntilSynced();

    await openApp(bo.phone);
    await openTab('Profile');
    expect(await screen.findByText('4.0 from 1 person')).toBeOnTheScreen();
});

test('check 10: the link of a revoked trust share says "This summary is no longer available."', async () => {
    const alva = await createAlva();
    await openApp(alva.phone);
    await openTab('Profile');
    await pressButton('Share trust summary');
    await pressControl('radio', '24 hours');
    await pressButton('Create link');
    await pressButton('Share link');
    const summaryUrl = await readSharedUrl(alva.phone);
    const fetchPage = async () => (await fetch(summaryUrl)).text();
    expect(await act(fetchPage)).toContain('Alva');

    await pressAndConfirm('Revoke', 'Revoke this link?');

    await waitFor(async () => expect(await alva.call('listTrustShares', {})).toEqual({ trustShares: [] }));
    expect(await act(fetchPage)).toContain('This summary is no longer available.');
    const verifierPhone = createPhone();
    verifierPhone.links.setInitialUrl(summaryUrl);
    await openApp(verifierPhone);
    expect(await screen.findByText('This summary is no longer available.')).toBeOnTheScreen();
});
