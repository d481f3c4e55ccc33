import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openAccount } from '../../support/accountScreen.ts';
import { buildCounterpart, getTimeAfterDays } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { pressButton } from '../../support/screenActions.ts';

const block = { id: randomUUID(), createdAt: getTimeAfterDays(-3), counterpart: buildCounterpart() };

async function openBlockedMembers({ blocks = [block], faults = {} } = {}) {
    const app = await renderApp();
    app.stub.setResponse('listBlocks', { blocks });
    app.stub.setFaults(faults);
    await openAccount('Blocked members');

    return app;
}

test('names a blocked member who has deleted their account', async () => {
    const counterpart = { firstName: null, legalName: null, isDeleted: true };

    await openBlockedMembers({ blocks: [{ ...block, counterpart }] });

    expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
});

test('deletes the block after a confirmation', async () => {
    const { stub, refresh } = await openBlockedMembers();
    await pressButton('Unblock Erik Berg');

    await pressButton('Unblock');
    await screen.findByText('Erik Berg was unblocked');
    await refresh();

    expect(stub.getRequests('deleteBlock')).toMatchObject([{ params: { id: block.id } }]);
});

test('shows the empty state after the last unblock', async () => {
    const { stub, refresh } = await openBlockedMembers();
    await pressButton('Unblock Erik Berg');
    stub.setResponse('listBlocks', { blocks: [] });

    await pressButton('Unblock');
    await screen.findByText('Erik Berg was unblocked');
    await refresh();

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});

test('reports a server error instead of an empty list', async () => {
    await openBlockedMembers({ faults: { listBlocks: { errorCode: 'internal_error' } } });

    expect(await screen.findByText('Couldn’t load this list')).toBeOnTheScreen();
});
