import { createFakeAddressBook } from '@ambocard/dev/fakes/fakeAddressBook.ts';
import { createFakeAppState } from '@ambocard/dev/fakes/fakeAppState.ts';
import { createFakeConnectivity } from '@ambocard/dev/fakes/fakeConnectivity.ts';
import { createFakeCryptography } from '@ambocard/dev/fakes/fakeCryptography.ts';
import { createFakeFetch } from '@ambocard/dev/fakes/fakeFetch.ts';
import { createFakeKeyValueStorage } from '@ambocard/dev/fakes/fakeKeyValueStorage.ts';
import { createFakePush } from '@ambocard/dev/fakes/fakePush.ts';
import { createFakeSecureStorage } from '@ambocard/dev/fakes/fakeSecureStorage.ts';
import type { FakeServices } from '@ambocard/dev/fakes/fakeServices.ts';
import { createCredentials } from '@ambocard/dev/stubApi/accountHandlers.ts';
import type { StubAccount } from '@ambocard/dev/stubApi/stubAccount.ts';
import { startStubApi } from '@ambocard/dev/stubApi/stubApi.ts';
import { parseAppConfig } from '../../src/config/appConfig.ts';
import { getRuntime } from '../../src/runtime/runtime.ts';
import { createAppProcess } from './appProcess.ts';
import { addTeardown } from './teardown.ts';

interface PhoneOptions extends Partial<StubAccount> {
    /** Applies after the sign-in. */
    isOnline?: boolean;
}

/** Returns the fakes that the runtime uses, none of which imports React Native. */
function createRuntimeServices(apiUrl: string, storedEntries: Map<string, string>) {
    const connectivity = createFakeConnectivity();

    return {
        addressBook: createFakeAddressBook(),
        appState: createFakeAppState(),
        config: parseAppConfig({ environment: 'development', apiUrl }),
        connectivity,
        cryptography: createFakeCryptography(),
        fetch: createFakeFetch(connectivity),
        keyValueStorage: createFakeKeyValueStorage(storedEntries),
        push: createFakePush(),
        secureStorage: createFakeSecureStorage(),
    } as FakeServices;
}

/** Starts a signed-in runtime against a stub API of its own, with no UI, timer or trigger. */
export async function startPhone({ isOnline = true, ...account }: PhoneOptions = {}) {
    const stub = await startStubApi(account);
    const storedEntries = new Map<string, string>();
    const services = createRuntimeServices(stub.url, storedEntries);
    let appProcess = createAppProcess(services);

    await getRuntime(appProcess.services).signIn(createCredentials(stub.account));
    services.addressBook.setPermission('granted');
    services.connectivity.setOnline(isOnline);
    addTeardown(stub.close);
    addTeardown(() => appProcess.kill());

    return {
        stub,
        storedEntries,
        get services() {
            return appProcess.services;
        },
        get runtime() {
            return getRuntime(appProcess.services);
        },
        get view() {
            return this.runtime.stores.view.getState();
        },
        get session() {
            return this.runtime.stores.session.getState();
        },
        killApp() {
            appProcess.kill();
            appProcess = createAppProcess(services);
        },
        async restart() {
            this.killApp();
            await this.runtime.sessionManager.restoreSession();
        },
        /** Goes online, and resolves once the outbox has been attempted and the cache reflects the outcome. */
        async syncOnline() {
            services.connectivity.setOnline(true);
            await this.runtime.refresh();
            await this.runtime.sessionManager.getMemberSync()?.refreshCache();
            await this.runtime.sessionManager.waitUntilIdle();
        },
        getContactValues: () =>
            services.addressBook.getContacts().flatMap(({ entries }) => entries.map(({ value }) => value)),
        /** Returns the route names of the outbox's requests, in order. */
        getSentWrites: () => stub.getRequests().flatMap((request) => (request.idempotencyKey ? request.routeName : [])),
    };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
