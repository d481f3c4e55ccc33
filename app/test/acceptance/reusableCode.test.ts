import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { parseScannedCode } from '../../src/containers/scanner/scannedCode.ts';
import { getRuntime } from '../../src/runtime/runtime.ts';
import { startSyncTriggers } from '../../src/runtime/syncTriggers.ts';
import { createAppProcess } from '../support/appProcess.ts';
import { pressButton } from '../support/screenActions.ts';
import { addTeardown } from '../support/teardown.ts';
import { openInvites, readInviteUrl, scanQrCode } from './support/appActions.ts';
import { advanceHours } from './support/backend.ts';
import { createAlva, createBo } from './support/members.ts';
import { closeApp, openApp } from './support/phones.tsx';

const VISITOR_COUNT = 60;

async function restoreRuntime(phone) {
    const runtime = getRuntime(createAppProcess(phone).services);
    await runtime.sessionManager.restoreSession();

    return runtime;
}

async function createOfflineVisitor() {
    const visitor = await createBo();

    await (await restoreRuntime(visitor.phone)).refresh();
    visitor.phone.connectivity.setOnline(false);

    return visitor;
}

async function queueRequestOnScreen({ phone }, inviteUrl) {
    await openApp(phone);
    await scanQrCode(phone, inviteUrl);
    await pressButton('Send request');
    await screen.findByText('pending sync');
    await closeApp();
}

/** Queues what the request form queues, without the cost of rendering the app once per visitor. */
async function queueRequestInOutbox({ phone, cards: [card] }, inviteUrl) {
    const runtime = await restoreRuntime(phone);
    const target = { inviteCode: parseScannedCode(inviteUrl).code };

    await runtime.enqueueWrite('createRelation', {
        body: { id: randomUUID(), target, cardId: card.id, expectedFieldIds: card.fieldIds },
    });
}

/** Starts the background work of an open app, which has to send the outbox by itself. */
function reconnectVisitor({ phone }) {
    addTeardown(startSyncTriggers(createAppProcess(phone).services));
    phone.connectivity.setOnline(true);
}

test('60 people scan one reusable code offline, and all their requests arrive an hour later', async () => {
    const host = await createAlva();
    const visitors = [];

    while (visitors.length < VISITOR_COUNT) {
        visitors.push(await createOfflineVisitor());
    }

    await openApp(host.phone);
    await openInvites();
    await pressButton('New reusable code');
    await pressButton('Create code');
    const inviteUrl = await readInviteUrl(host.phone);

    await queueRequestOnScreen(visitors[0], inviteUrl);
    await Promise.all(visitors.slice(1).map((visitor) => queueRequestInOutbox(visitor, inviteUrl)));
    await advanceHours(1);
    await openApp(host.phone);
    await screen.findByText('No relations yet');
    visitors.forEach(reconnectVisitor);

    expect(await screen.findByLabelText(`Relations, ${VISITOR_COUNT} waiting`)).toBeOnTheScreen();
});
