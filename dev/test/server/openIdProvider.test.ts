import { expect, onTestFinished, test } from 'vitest';
import { PUBLIC_URL, startRelyingParty } from '../../../server/test/support/eid/testEid.ts';
import { createUserAgent } from '../../../server/test/support/eid/userAgent.ts';
import { setUpTestApi } from '../../../server/test/support/testApi.ts';
import { startDevOpenIdProvider } from '../../server/openIdProvider/startDevOpenIdProvider.ts';
import { TEST_LOGINS } from '../../server/testLogins.ts';

const api = setUpTestApi();

async function startDevEid() {
    const provider = await startDevOpenIdProvider({ host: '127.0.0.1', publicUrl: PUBLIC_URL });
    onTestFinished(() => provider.close());

    return startRelyingParty(api, provider.identity);
}

async function getSignInPage(country) {
    const { location } = await (await startDevEid()).startVerification(country);
    const navigate = createUserAgent();

    return (await navigate(location)).body;
}

test("the sign-in page lists only the chosen country's test logins", async () => {
    const page = await getSignInPage('NO');

    expect(page).toContain('Ingrid Solheim');
    expect(page).not.toContain('Maja Lind');
});

test('the sign-in page refers to no other host', async () => {
    expect(await getSignInPage('SE')).not.toContain('//');
});

test('a test login has the same account through the provider and through /dev/sessions', async () => {
    const { identity } = TEST_LOGINS.maja;
    const { id } = await api.createMember(identity);
    const eid = await startDevEid();

    expect(await eid.signInPerson({ accountId: identity.subject })).toMatchObject({ id, legalName: 'Maja Lind' });
});
