import { describe, expect, test } from 'vitest';
import { startRelyingParty, startTestEid } from '../../support/eid/testEid.ts';
import { generateSigningKey, rewriteIdToken, STANDARD_CLAIMS } from '../../support/eid/testProvider.ts';
import { submitSignInPage } from '../../support/eid/userAgent.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

/** The app learns only that the verification failed, so the log shows which check refused it. */
async function expectRejection(eid, expectedLogPattern, choice) {
    const { error, code } = await eid.verifyPerson(choice);

    expect({ error, code }).toEqual({ error: 'failed' });
    expect(eid.getLog()).toMatch(expectedLogPattern);
}

async function getCallbackUrl(eid) {
    const { location } = await eid.startVerification();

    return submitSignInPage(location, { accountId: 'maja', acr: 'high' });
}

async function getCallbackError(eid, callbackUrl) {
    return (await eid.getRedirect(callbackUrl)).searchParams.get('error');
}

describe('an ID token', () => {
    test('is accepted when the test signs it again without a change', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({}) });

        expect(await eid.verifyPerson()).toHaveProperty('code');
    });

    test('is rejected with a wrong issuer', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({ iss: 'https://other.example' }) });

        await expectRejection(eid, /\(issuer\) claim value/);
    });

    test('is rejected with a wrong audience', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({ aud: 'other-client' }) });

        await expectRejection(eid, /\(audience\) claim value/);
    });

    test('is rejected with a wrong nonce', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({ nonce: 'other-nonce' }) });

        await expectRejection(eid, /nonce\W+claim value/);
    });

    test('is rejected with a wrong signature', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({}, generateSigningKey()) });

        await expectRejection(eid, /signature verification failed/);
    });

    test('is rejected after its expiry', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({ exp: 1_000_000_000 }) });

        await expectRejection(eid, /\(expiration time\) claim value/);
    });

    test('is rejected with a low assurance level', async () => {
        await expectRejection(await startTestEid(api), /is not in assuranceLevels/, { acr: 'low' });
    });

    test('is rejected without an assurance level', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({ acr: undefined }) });

        await expectRejection(eid, /is not in assuranceLevels/);
    });
});

describe('a userinfo response', () => {
    test('is rejected with a different subject', async () => {
        const eid = await startTestEid(api, { middleware: rewriteIdToken({ sub: 'other-person' }) });

        await expectRejection(eid, /sub\W+property value/);
    });

    test('is rejected without a name', async () => {
        const eid = await startTestEid(api, { userinfoClaims: { birthdate: '1992-05-13' } });

        await expectRejection(eid, /claims\.givenName/);
    });

    test('is rejected without a birth date', async () => {
        const eid = await startTestEid(api, { userinfoClaims: { ...STANDARD_CLAIMS, birthdate: undefined } });

        await expectRejection(eid, /claims\.birthDate/);
    });

    test('is rejected without the configured subject claim', async () => {
        const eid = await startTestEid(api, { settings: { claims: { subject: [['national_number']] } } });

        await expectRejection(eid, /claims\.subject/);
    });
});

describe('a callback', () => {
    test('is rejected with a wrong state', async () => {
        const eid = await startTestEid(api);
        const callbackUrl = await getCallbackUrl(eid);

        callbackUrl.searchParams.set('state', 'other-state');

        expect((await eid.getRedirect(callbackUrl)).href).toBe('ambocard://verified?error=failed');
    });

    test('is rejected with a wrong issuer parameter', async () => {
        const eid = await startTestEid(api);
        const callbackUrl = await getCallbackUrl(eid);

        callbackUrl.searchParams.set('iss', 'https://other.example');

        expect(await getCallbackError(eid, callbackUrl)).toBe('failed');
    });

    test('is rejected when it is replayed', async () => {
        const eid = await startTestEid(api);
        const callbackUrl = await getCallbackUrl(eid);

        await eid.getRedirect(callbackUrl);

        expect(await getCallbackError(eid, callbackUrl)).toBe('failed');
    });

    test("is rejected with another verification's authorization code", async () => {
        const eid = await startTestEid(api);
        const callbackUrl = await getCallbackUrl(eid);

        callbackUrl.searchParams.set('code', (await getCallbackUrl(eid)).searchParams.get('code'));

        expect(await getCallbackError(eid, callbackUrl)).toBe('failed');
    });

    test('is rejected 15 minutes after the start', async () => {
        const eid = await startTestEid(api);
        const callbackUrl = await getCallbackUrl(eid);

        await api.shiftTime({ minutes: 15 });

        expect(await getCallbackError(eid, callbackUrl)).toBe('failed');
    });
});

test('a provider on plain HTTP gets no request unless insecure HTTP is allowed', async () => {
    const { provider, identity } = await startTestEid(api);
    const relyingParty = await startRelyingParty(api, { ...identity, allowsInsecureHttp: false });

    const { location } = await relyingParty.startVerification();

    expect(location.searchParams.get('error')).toBe('failed');
    expect(provider.requests).toEqual({});
});
