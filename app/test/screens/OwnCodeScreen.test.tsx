import { formatCode } from '@ambocard/core';
import { screen } from '@testing-library/react-native';
import { buildIncomingRequest, buildInvite } from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { pressButton } from '../support/screenActions.ts';
import { waitForRequest } from '../support/sentRequests.ts';

async function openOwnCode(options) {
    const app = await renderApp(options);
    await pressButton('Show my code');

    return app;
}

test('leads to a request that arrives while the code is shown', async () => {
    const app = await openOwnCode();

    app.stub.account.relations = [buildIncomingRequest()];
    await app.refresh();
    await pressButton(/Erik Berg/);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('Replace code revokes the code and shows another', async () => {
    const invite = buildInvite({ kind: 'qr' });
    const app = await openOwnCode({ invites: [invite] });

    await pressButton('Replace code');
    await pressButton('Replace');
    await app.refresh();

    expect(await waitForRequest(app, 'revokeInvite')).toMatchObject({ params: { code: invite.code } });
    expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).not.toHaveTextContent(formatCode(invite.code));
});
