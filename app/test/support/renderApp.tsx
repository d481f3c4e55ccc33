import { createFakeServices, type FakeServices } from '@ambocard/dev/fakes/fakeServices.ts';
import { createCredentials } from '@ambocard/dev/stubApi/accountHandlers.ts';
import type { StubAccount } from '@ambocard/dev/stubApi/stubAccount.ts';
import { startStubApi, type StubApi } from '@ambocard/dev/stubApi/stubApi.ts';
import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App.tsx';
import { getRuntime } from '../../src/runtime/runtime.ts';
import type { Credentials } from '../../src/sync/memberSync.ts';
import { createAppProcess } from './appProcess.ts';
import { addTeardown } from './teardown.ts';

interface RenderAppOptions extends Partial<StubAccount> {
    isSignedIn?: boolean;
    /** A real API to use in place of the stub. The app then starts signed out, unless `credentials` are given. */
    apiUrl?: string;
    credentials?: Credentials;
    /** Runs after the sign-in has filled the cache, and before the app is launched. */
    prepare?: (context: { services: FakeServices; stub: StubApi }) => unknown;
}

async function launchApp(phoneServices: FakeServices) {
    const { services, kill } = createAppProcess(phoneServices);
    const runtime = getRuntime(services);
    const { unmount } = await render(<App services={services} />);

    await act(async () => {
        await runtime.sessionManager.restoreSession();
        await runtime.refresh();
    });

    return { runtime, unmount, kill };
}

/** Renders the whole app with fake services, and resolves after its first refresh. */
export async function renderApp({
    isSignedIn = true,
    apiUrl,
    credentials,
    prepare,
    ...account
}: RenderAppOptions = {}) {
    const stub = await startStubApi(account);
    const services = createFakeServices({ apiUrl: apiUrl ?? stub.url });
    const session = apiUrl || !isSignedIn ? credentials : createCredentials(stub.account);
    addTeardown(stub.close);

    if (session) {
        await getRuntime(createAppProcess(services).services).signIn(session);
    }

    await prepare?.({ services, stub });
    let launch = await launchApp(services);
    addTeardown(() => launch.kill());

    return {
        services,
        stub,
        get runtime() {
            return launch.runtime;
        },
        refresh: () => act(() => launch.runtime.refresh()),
        setOnline: (isOnline: boolean) => act(async () => services.connectivity.setOnline(isOnline)),
        async restart() {
            await launch.unmount();
            launch.kill();
            launch = await launchApp(services);
        },
    };
}
