import { createFakeServices } from '@ambocard/dev/fakes/fakeServices.ts';
import { startStubApi } from '@ambocard/dev/stubApi/stubApi.ts';
import { render } from '@testing-library/react-native';
import { UiProvider } from '../../../src/components/UiProvider.tsx';
import { createEidVerifier } from '../../../src/services/verification/eidVerifier.tsx';
import { addTeardown } from '../../support/teardown.ts';

/** Creates the real verifier on fake services and the stub API, with its modal mounted. */
export async function setUpVerifier() {
    const stub = await startStubApi();
    addTeardown(stub.close);
    const services = createFakeServices({ apiUrl: stub.url });
    const verifier = createEidVerifier(services);

    await render(<verifier.VerificationModal />, { wrapper: UiProvider });

    return { stub, services, verifier };
}

/** Returns the link at which the server ends the verification that `startUrl` began. */
export function buildResultLink(startUrl: URL, result = 'code=one-time-code') {
    return `ambocard://verified?${result}&state=${startUrl.searchParams.get('state')}`;
}
