import { act, screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/screenActions.ts';
import {
    acceptWithCard,
    listSharedFieldLabels,
    openInvites,
    openPastRelation,
    openRelation,
    pressAndConfirm,
    readSharedUrl,
    requestByQrCode,
    sendRequestWithCard,
    stopSharing,
    verifyWithEid,
    waitUntilSynced,
} from './support/appActions.ts';
import { ALVA_EMAIL, buildIdentity, createActiveRelation, createAlva, createBo } from './support/members.ts';
import { closeApp, createPhone, openApp } from './support/phones.tsx';

async function signUpWithPhoneNumber(phone, identity, phoneNumber) {
    await verifyWithEid(phone, identity);
    await pressButton('Add a phone number');
    await enterText('Phone number', phoneNumber);
    await pressButton('Save');
    await pressButton('Continue');
}

test("a seller's link connects a buyer who has no account yet", async () => {
    const seller = await createAlva();
    await openApp(seller.phone);
    await openInvites();
    await pressButton('Share a new link');
    const inviteUrl = await readSharedUrl(seller.phone);
    await closeApp();

    // Without the app, the link opens a page, which must not use up the invite.
    expect(await (await fetch(inviteUrl)).text()).toContain('Install the app on your phone.');
    const buyerPhone = createPhone();
    buyerPhone.links.setInitialUrl(inviteUrl);
    await openApp(buyerPhone);
    await signUpWithPhoneNumber(buyerPhone, buildIdentity('Kaj', 'Nord'), '070-174 06 30');
    await screen.findByRole('heading', { name: 'Swap cards with Alva' });
    await sendRequestWithCard('Business');

    await openApp(seller.phone);
    await openRelation('Kaj Nord');
    await acceptWithCard('Work');
    expect(screen.getByText('+46 70 174 06 30')).toBeOnTheScreen();

    buyerPhone.links.setInitialUrl(null);
    await openApp(buyerPhone);
    await openRelation('Alva Lindqvist');
    expect(await screen.findByText(ALVA_EMAIL)).toBeOnTheScreen();
});

test('a date who is blocked after Stop sharing keeps no detail and cannot request again', async () => {
    const [alva, bo] = await Promise.all([createAlva(), createBo()]);
    await requestByQrCode(bo, 'Dating', alva);
    await openApp(alva.phone);
    await openRelation('Bo Sandberg');
    await acceptWithCard('Dating');
    expect(listSharedFieldLabels()).toEqual(['Age']);

    await stopSharing();
    await pressButton('More options');
    await pressAndConfirm('Block', 'Block Bo Sandberg?');
    await screen.findByText(/^You have blocked this person/);
    await waitUntilSynced();

    await openApp(bo.phone);
    await openPastRelation('Alva Lindqvist');
    await screen.findByText(/^Sharing has ended/);
    expect(listSharedFieldLabels()).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Request again' })).not.toBeOnTheScreen();

    const invite = await alva.call('createInvite', { body: { kind: 'link' } });
    await act(async () => bo.phone.links.receiveUrl(invite.url));
    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
});

test('a request to a counterpart leads to the relation that exists', async () => {
    const { alva, bo } = await createActiveRelation();
    const invite = await alva.call('createInvite', { body: { kind: 'link' } });
    bo.phone.links.setInitialUrl(invite.url);
    await openApp(bo.phone);

    await pressButton('Send request');
    await pressButton('Show this person');

    expect(await screen.findByText(ALVA_EMAIL)).toBeOnTheScreen();
});
