import { act, screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton, pressControl } from '../support/screenActions.ts';
import { verifyWithEid, waitUntilSynced } from './support/appActions.ts';
import { ALVA_EMAIL, buildIdentity, createAlva, createBo, fetchOwnField } from './support/members.ts';
import { createPhone, openApp } from './support/phones.tsx';

async function fillWorkCardForm() {
    await openTab('Cards');
    await pressButton('New card');
    await enterText('Card name', 'Work');
    await pressControl('radio', 'Business');
    await pressControl('radio', 'Temporary');
    await enterText('Number of days', '30');
}

async function fetchCustomCards({ call }) {
    const { cards } = await call('getProfile', {});

    return cards.filter((card) => !card.preset);
}

test('check 1: verifying on a fresh install gives a locked identity and no relations', async () => {
    const phone = createPhone();
    await openApp(phone);

    await verifyWithEid(phone, buildIdentity('Alva', 'Lindqvist'));
    await pressButton('Continue');

    expect(await screen.findByText('No relations yet')).toBeOnTheScreen();
    await openTab('Profile');
    expect(await screen.findByText('Alva Lindqvist')).toBeOnTheScreen();
    expect(screen.getByText('13 May 1992 · Sweden')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Locked: your name, birth date and country/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Alva Lindqvist|13 May 1992/ })).not.toBeOnTheScreen();
});

test('check 2: a new custom card appears in the Cards list', async () => {
    const bo = await createBo();
    await openApp(bo.phone);

    await fillWorkCardForm();
    await pressControl('checkbox', 'Mobile');
    await pressControl('checkbox', 'Private');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Work' })).toHaveTextContent(/Business · 30 days/);
    await waitUntilSynced();
    const fields = [await fetchOwnField(bo, 'phone'), await fetchOwnField(bo, 'email')];
    const [savedCard] = await fetchCustomCards(bo);
    expect(new Set(savedCard.fieldIds)).toEqual(new Set(fields.map(({ id }) => id)));
});

test('check 2: saving a card with zero fields is blocked', async () => {
    const bo = await createBo();
    await openApp(bo.phone);

    await fillWorkCardForm();
    await pressButton('Save');

    expect(await screen.findByText('Choose at least one detail.')).toBeOnTheScreen();
    expect(await fetchCustomCards(bo)).toEqual([]);
});

test('check 11: an offline edit shows "pending sync" and is sent after reconnecting', async () => {
    const alva = await createAlva();
    await openApp(alva.phone);
    await openTab('Profile');
    await screen.findByText(ALVA_EMAIL);
    await act(async () => alva.phone.connectivity.setOnline(false));

    await pressButton(`Office, ${ALVA_EMAIL}`);
    await enterText('E-mail address', 'alva@new.example');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Office, alva@new.example' })).toHaveTextContent(/pending sync/);
    expect(await fetchOwnField(alva, 'email')).toMatchObject({ value: ALVA_EMAIL });

    await act(async () => alva.phone.connectivity.setOnline(true));

    await waitUntilSynced();
    expect(await fetchOwnField(alva, 'email')).toMatchObject({ value: 'alva@new.example' });
});
