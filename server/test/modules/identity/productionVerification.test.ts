import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { generate as generateCertificate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { getRedirectUri } from '../../../src/modules/identity/routes.ts';
import { writeTemporaryFile } from '../../support/eid/temporaryFiles.ts';
import { PUBLIC_URL } from '../../support/eid/testEid.ts';
import { MINIMAL_SETTINGS, startTestProvider } from '../../support/eid/testProvider.ts';
import { prepareVerification, submitSignInPage } from '../../support/eid/userAgent.ts';
import { createProductionEnvironment, startProductionServer } from '../../support/productionProcess.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

async function startHttpsProvider() {
    const { private: key, cert } = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
        algorithm: 'sha256',
    });
    const client = {
        client_id: MINIMAL_SETTINGS.clientId,
        client_secret: MINIMAL_SETTINGS.clientAuthentication.clientSecret,
        redirect_uris: [getRedirectUri(PUBLIC_URL)],
    };
    const { issuer } = await startTestProvider({ tls: { key, cert }, client });

    return { issuer, certificate: cert };
}

/** The test process acts as the browser, so it must trust the provider too. */
function trustCertificate(certificate) {
    const previousCertificates = getCACertificates();
    setDefaultCACertificates([certificate]);
    onTestFinished(() => setDefaultCACertificates(previousCertificates));
}

/** Returns a `fetch` for the paths of a server that runs main.ts in a child process. */
async function startServer(issuer, variables) {
    const environment = await createProductionEnvironment(api.databaseUrl, {
        PUBLIC_URL,
        EID_PROVIDERS_FILE: await writeTemporaryFile(JSON.stringify([{ ...MINIMAL_SETTINGS, issuer }])),
        ...variables,
    });
    const server = await startProductionServer(environment);
    onTestFinished(() => server.stop());

    return (path, options) => fetch(server.url + path, { redirect: 'manual', ...options });
}

test('the production entry point completes a verification against a provider on https', async () => {
    const { issuer, certificate } = await startHttpsProvider();
    const sendRequest = await startServer(issuer, { NODE_EXTRA_CA_CERTS: await writeTemporaryFile(certificate) });
    const { startPath, codeVerifier } = await prepareVerification('SE');
    trustCertificate(certificate);

    const start = await sendRequest(startPath);
    const callbackUrl = await submitSignInPage(start.headers.get('location'), { accountId: 'maja', acr: 'high' });
    const callback = await sendRequest(callbackUrl.pathname + callbackUrl.search);
    const exchangeCode = new URL(callback.headers.get('location')).searchParams.get('code');
    const session = await sendRequest('/v1/sessions', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ exchangeCode, codeVerifier }),
    });

    const { token } = await session.json();
    const profile = await sendRequest('/v1/me', { headers: { authorization: `Bearer ${token}` } });
    expect(await profile.json()).toMatchObject({ member: { legalName: 'Maja Elisabet Lind', country: 'SE' } });
});

test('the production entry point refuses a provider with an untrusted certificate', async () => {
    const { issuer } = await startHttpsProvider();
    const sendRequest = await startServer(issuer);
    const { startPath } = await prepareVerification('SE');

    const start = await sendRequest(startPath);

    expect(start.headers.get('location')).toContain('error=provider_unavailable');
});
