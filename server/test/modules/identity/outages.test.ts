import { expect, test } from 'vitest';
import { startRelyingParty, startTestEid } from '../../support/eid/testEid.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

function createOutageMiddleware(isAffected) {
    return async (context, next) => {
        if (isAffected(context.path)) {
            context.status = 503;
        } else {
            await next();
        }
    };
}

test('a start ends with provider_unavailable when the provider refuses connections', async () => {
    const eid = await startTestEid(api);
    eid.provider.stop();

    const { location, state } = await eid.startVerification();

    expect(location.href).toBe(`ambocard://verified?state=${state}&error=provider_unavailable`);
});

test('a start ends with provider_unavailable when the provider serves a maintenance page', async () => {
    const eid = await startTestEid(api, { middleware: (context) => (context.body = '<h1>Back soon</h1>') });

    const { location } = await eid.startVerification();

    expect(location.searchParams.get('error')).toBe('provider_unavailable');
});

test('a start ends with provider_unavailable for a country without a provider', async () => {
    const eid = await startTestEid(api);

    const { location } = await eid.startVerification('IS');

    expect(location.searchParams.get('error')).toBe('provider_unavailable');
});

test.each(['/token', '/jwks', '/me'])(
    'a callback ends with provider_unavailable when %s fails',
    async (failingPath) => {
        const eid = await startTestEid(api, { middleware: createOutageMiddleware((path) => path === failingPath) });

        expect(await eid.verifyPerson()).toMatchObject({ error: 'provider_unavailable' });
    }
);

test('a callback ends with provider_unavailable when the token request times out', async () => {
    const noResponse = new Promise(() => {});
    const eid = await startTestEid(api, { middleware: ({ path }, next) => (path === '/token' ? noResponse : next()) });

    expect(await eid.verifyPerson()).toMatchObject({ error: 'provider_unavailable' });
});

test("a server that starts during one provider's outage verifies people of another country", async () => {
    const sweden = await startTestEid(api);
    const norway = await startTestEid(api, {
        settings: { country: 'NO' },
        middleware: createOutageMiddleware(() => true),
    });
    const providers = [...sweden.identity.providers, ...norway.identity.providers];

    const relyingParty = await startRelyingParty(api, { providers });
    await relyingParty.startVerification('NO');

    expect(await relyingParty.signInPerson()).toMatchObject({ country: 'SE' });
});

test('a provider works again after its outage, without a restart', async () => {
    let isDown = true;
    const eid = await startTestEid(api, { middleware: createOutageMiddleware(() => isDown) });
    await eid.startVerification();

    isDown = false;

    expect(await eid.verifyPerson()).toHaveProperty('code');
});
