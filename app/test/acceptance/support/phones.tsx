import { createFakeServices, type FakeServices } from '@ambocard/dev/fakes/fakeServices.ts';
import { configure, render, waitFor } from '@testing-library/react-native';
import { App } from '../../../src/App.tsx';
import { createAppProcess } from '../../support/appProcess.ts';
import { listValues } from '../../support/contactSyncPhone.ts';
import { addTeardown } from '../../support/teardown.ts';
import { getApiUrl } from './backend.ts';

// A test launches the app several times, and shares the processor with the server and PostgreSQL.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });

let runningApp: { unmount: () => Promise<void>; kill: () => void } | undefined;

// The real server's responses and events update the app at any time, which no act() call can enclose.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Returns a phone with a fresh install. */
export function createPhone() {
    return createFakeServices({ apiUrl: getApiUrl() });
}

export async function closeApp() {
    await runningApp?.unmount();
    runningApp?.kill();
    runningApp = undefined;
}

/** Launches the app on `phone`. Testing Library has one `screen`, so this closes the app that was open before. */
export async function openApp(phone: FakeServices) {
    await closeApp();

    const { services, kill } = createAppProcess(phone);
    const { unmount } = await render(<App services={services} />);

    runningApp = { unmount, kill };
    addTeardown(closeApp);
}

export function listContactValues({ addressBook }: FakeServices) {
    return listValues(addressBook.getContacts()).flat().sort();
}

export function waitForContactValues(phone: FakeServices, expectedValues: string[], options?: { timeout: number }) {
    return waitFor(() => expect(listContactValues(phone)).toEqual(expectedValues), options);
}

/** Returns every key and value that the app has stored, as one string. */
export async function dumpStorage({ keyValueStorage }: FakeServices) {
    const entries = await keyValueStorage.getItems(await keyValueStorage.getKeys());

    return JSON.stringify([...entries]);
}
