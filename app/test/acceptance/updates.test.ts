import { act, screen, waitFor } from '@testing-library/react-native';
import { runBackgroundSync } from '../../src/runtime/backgroundSync.ts';
import { createAppProcess } from '../support/appProcess.ts';
import { openRelation } from './support/appActions.ts';
import { listPushMessages } from './support/backend.ts';
import {
    ALVA_EMAIL,
    ALVA_PHONE_NUMBER,
    createActiveRelation,
    NEW_PHONE_NUMBER,
    putPhoneNumber,
    syncContacts,
} from './support/members.ts';
import { listContactValues, openApp } from './support/phones.tsx';

test('an open relation shows a changed number without any action', async () => {
    const { alva, bo } = await createActiveRelation();
    await openApp(bo.phone);
    await openRelation('Alva Lindqvist');
    await screen.findByText('+46 70 174 06 10');

    await act(() => putPhoneNumber(alva, NEW_PHONE_NUMBER));

    expect(await screen.findByText('+46 70 174 06 99')).toBeOnTheScreen();
});

test('a background push updates the contact while the app is closed', async () => {
    const { alva, bo } = await createActiveRelation();
    const pushToken = await bo.phone.push.getToken();
    await syncContacts(bo, [ALVA_PHONE_NUMBER, ALVA_EMAIL]);

    await putPhoneNumber(alva, NEW_PHONE_NUMBER);
    const expectedMessage = { to: pushToken, data: { kind: 'refresh' }, contentAvailable: true };
    await waitFor(async () => expect(await listPushMessages(pushToken)).toContainEqual(expectedMessage));
    await runBackgroundSync(createAppProcess(bo.phone).services);

    expect(listContactValues(bo.phone)).toEqual([NEW_PHONE_NUMBER, ALVA_EMAIL]);
});
