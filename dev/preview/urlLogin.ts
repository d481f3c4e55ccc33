import { getRuntime } from '@ambocard/app/runtime/runtime.ts';
import type { Services } from '@ambocard/app/services/services.ts';
import { createDevSession } from '../fakes/fakeIdVerifier.ts';
import { TEST_LOGINS } from '../server/testLogins.ts';

/** Signs in as the test login that `?login=` names, and removes the parameter so that a reload keeps the session. */
export async function signInFromUrl(services: Services): Promise<void> {
    const loginName = new URLSearchParams(window.location.search).get('login');
    const login = Object.entries(TEST_LOGINS).find(([name]) => name === loginName)?.[1];

    if (login !== undefined) {
        window.history.replaceState(null, '', '/');
        await getRuntime(services).signIn(await createDevSession(services, login.identity));
    }
}
