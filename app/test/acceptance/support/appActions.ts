import { buildCodeUrl, parseCode } from '@ambocard/core';
import type { FakeServices } from '@ambocard/dev/fakes/fakeServices.ts';
import type { TestIdentity } from '@ambocard/dev/server/testLogins.ts';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { findWelcomeButton } from '../../support/accountScreen.ts';
import { openTab, pressButton, pressControl } from '../../support/screenActions.ts';
import type { Member } from './members.ts';
import { openApp } from './phones.tsx';

export async function verifyWithEid(phone: FakeServices, identity: TestIdentity) {
    phone.idVerifier.setIdentity(identity);
    await userEvent.press(await findWelcomeButton());
}

/** Returns the link for the code under the QR code on the screen. The browser tests decode the image itself. */
export async function readInviteUrl(phone: FakeServices) {
    const codeText = await screen.findByText(/^\w{4}-\w{4}-\w{4}$/);

    return buildCodeUrl('invite', phone.config.linkUrl, parseCode('invite', codeText.children.join('')));
}

/** Returns the link in the text that the app passed to the share sheet. */
export async function readSharedUrl({ sharing }: FakeServices) {
    await waitFor(() => expect(sharing.getSharedTexts()).toHaveLength(1));

    return sharing.getSharedTexts()[0].match(/http\S+/)[0];
}

export async function scanQrCode(phone: FakeServices, url: string) {
    phone.scanner.setPermission('granted');
    await openTab('Nearby');
    await pressButton('Scan a code');
    await screen.findByRole('button', { name: 'Turn the torch on' });
    await act(async () => phone.scanner.scanCode(url));
}

async function chooseCard(cardName: string) {
    await pressButton('Change your card');
    await pressControl('radio', cardName);
}

/** Submits the open request form, and resolves once the server has the request. */
export async function sendRequestWithCard(cardName: string) {
    await chooseCard(cardName);
    await pressButton('Send request');
    await screen.findByRole('heading', { name: /^Waiting for/ });
    await waitUntilSynced();
}

/** The recipient shows their code, and the requester scans it and sends a request. */
export async function requestByQrCode(requester: Member, cardName: string, recipient: Member) {
    await openApp(recipient.phone);
    await pressButton('Show my code');
    const inviteUrl = await readInviteUrl(recipient.phone);

    await openApp(requester.phone);
    await scanQrCode(requester.phone, inviteUrl);
    await sendRequestWithCard(cardName);
}

/** Accepts the open request, and resolves once the relation is active. */
export async function acceptWithCard(cardName: string) {
    await chooseCard(cardName);
    await pressButton('Accept');
    await screen.findByRole('button', { name: 'Stop sharing' });
}

export async function openInvites() {
    await pressButton('Add someone');
    await pressButton('Invite by link');
}

export async function openRelation(legalName: string) {
    await openTab('Relations');
    await pressButton(new RegExp(legalName));
}

export async function openPastRelation(legalName: string) {
    await openTab('Relations');
    await pressButton('Past');
    await pressButton(new RegExp(legalName));
}

/** Presses the button called `name`, and then the button with that name in the dialog called `dialogTitle`. */
export async function pressAndConfirm(name: string, dialogTitle: string | RegExp) {
    await pressButton(name);
    await screen.findByText(dialogTitle);
    await pressButton(name);
}

/** Ends the open relation, and resolves once the server has ended it. */
export async function stopSharing() {
    await pressAndConfirm('Stop sharing', /^Stop sharing with/);
    await screen.findByText(/^Sharing has ended/);
}

export function waitUntilSynced() {
    return waitFor(() => expect(screen.queryAllByText('pending sync')).toHaveLength(0));
}

/** Returns the labels of the counterpart's fields in the open relation. Each field has a copy button. */
export function listSharedFieldLabels() {
    return screen
        .queryAllByRole('button', { name: /^Copy / })
        .map(({ props }) => props.accessibilityLabel.replace('Copy ', ''));
}
