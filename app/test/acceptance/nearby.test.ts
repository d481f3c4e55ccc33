import { getPositionNorth } from '@ambocard/dev/fakes/fakeLocation.ts';
import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../support/screenActions.ts';
import { buildIdentity, createAlva, signInOnNewPhone } from './support/members.ts';
import { openApp } from './support/phones.tsx';

async function becomeVisible(phone) {
    await openApp(phone);
    await openTab('Nearby');
    await pressControl('switch', 'Visible for 15 min');
}

async function addVisibleMember(givenName, distanceMeters) {
    const { phone } = await signInOnNewPhone(buildIdentity(givenName, 'Ek'));
    phone.location.setPosition(getPositionNorth(distanceMeters));

    await becomeVisible(phone);
    await screen.findByText('No one nearby yet');
}

test('check 8: Nearby lists the member 50 m away, and not the one 300 m away', async () => {
    const alva = await createAlva();
    await addVisibleMember('Nora', 50);
    await addVisibleMember('Fredrik', 300);

    await becomeVisible(alva.phone);

    expect(await screen.findByRole('button', { name: /Nora/ })).toBeOnTheScreen();
    expect(screen.queryByText('Fredrik')).not.toBeOnTheScreen();
});

test('check 9: with location denied, Nearby shows the fallback message and the QR code, and no list', async () => {
    const alva = await createAlva();
    alva.phone.location.setPermission('denied');
    await openApp(alva.phone);

    await openTab('Nearby');

    expect(await screen.findByText('Nearby needs location; you can still use QR')).toBeOnTheScreen();
    expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
    expect(screen.queryByText('Within 100 m')).not.toBeOnTheScreen();
});
