import { renderApp } from './renderApp.tsx';
import { openTab, pressButton } from './screenActions.ts';
import { waitForRequest } from './sentRequests.ts';

export async function renderNearbyTab(options?: Parameters<typeof renderApp>[0]) {
    const app = await renderApp(options);

    await openTab('Nearby');

    return app;
}

/** Submits the open request form, and resolves to the `target` that the API receives. */
export async function submitRequestForm(app: Awaited<ReturnType<typeof renderApp>>) {
    await pressButton('Send request');

    return (await waitForRequest(app, 'createRelation')).body.target;
}
