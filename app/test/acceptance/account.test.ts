import { screen, waitFor } from '@testing-library/react-native';
import { findWelcomeButton, openAccount } from '../support/accountScreen.ts';
import { pressButton } from '../support/screenActions.ts';
import { openPastRelation } from './support/appActions.ts';
import {
    ALVA_EMAIL,
    ALVA_PHONE_NUMBER,
    createActiveRelation,
    signInOnNewPhone,
    syncContacts,
} from './support/members.ts';
import { dumpStorage, openApp, waitForContactValues } from './support/phones.tsx';

const ALVA_VALUES = [ALVA_PHONE_NUMBER, ALVA_EMAIL];

async function listStoredAlvaData(phone) {
    const storageDump = await dumpStorage(phone);

    return ['Alva Lindqvist', ...ALVA_VALUES].filter((text) => storageDump.includes(text));
}

test("deleting an account removes its values from the counterpart's app and contact", async () => {
    const { alva, bo } = await createActiveRelation();
    await syncContacts(bo, ALVA_VALUES);

    await openApp(alva.phone);
    await openAccount('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await findWelcomeButton();

    await openApp(bo.phone);
    await openPastRelation('Deleted member');
    await waitForContactValues(bo.phone, []);
    await waitFor(async () => expect(await listStoredAlvaData(bo.phone)).toEqual([]));
});

test("a phone that was signed out remotely holds no one else's values after its next call", async () => {
    const { bo } = await createActiveRelation();
    await syncContacts(bo, ALVA_VALUES);
    expect(await listStoredAlvaData(bo.phone)).toHaveLength(3);

    const { phone: newPhone } = await signInOnNewPhone(bo.identity);
    await openApp(newPhone);
    await openAccount('Devices');
    await pressButton('Sign out Test phone');
    await pressButton('Sign out');
    await screen.findByText('You’re not signed in on any other device.');

    await openApp(bo.phone);
    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
    await waitForContactValues(bo.phone, []);
    expect(await listStoredAlvaData(bo.phone)).toEqual([]);
});
