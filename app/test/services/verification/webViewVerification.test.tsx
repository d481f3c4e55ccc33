import { createHash } from 'node:crypto';
import { ROUTES, VERIFICATION_ERRORS } from '@ambocard/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildResultLink, setUpVerifier } from './setUpVerifier.tsx';
import { emitWebViewEvent, findWebViewUrl, goBack, queryWebView, requestLoad } from './webViewDouble.tsx';

jest.mock('react-native-webview', () => jest.requireActual('./webViewDouble.tsx'));

const SWEDEN = { country: 'SE', eidName: 'BankID', browserMode: 'webview', appSwitchPrefixes: ['bankid:'] };
const APP_SWITCH_URL = 'bankid:///?autostarttoken=1';

async function startVerification() {
    const context = await setUpVerifier();
    const result = context.verifier.verifyIdentity(SWEDEN);

    return { ...context, result, startUrl: await findWebViewUrl() };
}

describe('the start', () => {
    test("opens the API's start route with a valid query", async () => {
        const { stub, startUrl } = await startVerification();

        expect(startUrl.origin + startUrl.pathname).toBe(`${stub.url}/v1/eid/start`);
        expect(ROUTES.startVerification.query.parse(Object.fromEntries(startUrl.searchParams)).country).toBe('SE');
    });

    test('uses new secrets for a retry', async () => {
        const { verifier, startUrl } = await startVerification();
        await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

        verifier.verifyIdentity(SWEDEN);

        const { searchParams } = await findWebViewUrl();
        expect(searchParams.get('state')).not.toBe(startUrl.searchParams.get('state'));
        expect(searchParams.get('codeChallenge')).not.toBe(startUrl.searchParams.get('codeChallenge'));
    });
});

describe('a result link', () => {
    test('gives the credentials of a new session', async () => {
        const { stub, startUrl, result } = await startVerification();
        const credentials = { token: 'new-token', memberId: stub.account.profile.member.id };
        stub.setResponse('createSession', credentials);

        await requestLoad(buildResultLink(startUrl));

        expect(await result).toEqual({ status: 'verified', credentials });
    });

    test('is redeemed with its code and the device name', async () => {
        const { stub, startUrl, result } = await startVerification();

        await requestLoad(buildResultLink(startUrl));
        await result;

        expect(stub.getRequests('createSession')[0].body).toMatchObject({
            exchangeCode: 'one-time-code',
            deviceName: 'Test phone',
        });
    });

    test('is redeemed with the verifier of the code challenge', async () => {
        const { stub, startUrl, result } = await startVerification();

        await requestLoad(buildResultLink(startUrl));
        await result;

        const { codeVerifier } = stub.getRequests('createSession')[0].body;
        expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
            startUrl.searchParams.get('codeChallenge')
        );
    });

    test('closes the WebView when it arrives as an app link', async () => {
        const { services, startUrl, result } = await startVerification();

        await act(async () => services.links.receiveUrl(buildResultLink(startUrl)));

        expect((await result).status).toBe('verified');
        expect(queryWebView()).toBeNull();
    });

    test('is redeemed once when it arrives twice', async () => {
        const { stub, verifier, startUrl } = await startVerification();

        const secondResult = verifier.resumeVerification(buildResultLink(startUrl));
        await requestLoad(buildResultLink(startUrl));

        expect(await secondResult).toBeNull();
        expect(stub.getRequests('createSession')).toHaveLength(1);
    });

    test('is not redeemed when its state differs', async () => {
        const { stub, result } = await startVerification();

        await requestLoad('ambocard://verified?code=one-time-code&state=other');

        expect(await result).toEqual({ status: 'failed', failure: 'failed' });
        expect(stub.getRequests('createSession')).toEqual([]);
    });

    test.each([...VERIFICATION_ERRORS.map((error) => [error, error]), ['added_later', 'failed']])(
        'with error=%s fails as %s',
        async (error, failure) => {
            const { startUrl, result } = await startVerification();

            await requestLoad(buildResultLink(startUrl, `error=${error}`));

            expect(await result).toEqual({ status: 'failed', failure });
        }
    );

    test.each([
        ['failed', 'the code has expired', { errorCode: 'verification_invalid' }],
        ['suspended', 'the member is suspended', { errorCode: 'member_suspended' }],
        ['unreachable', 'the connection is refused', { isRefused: true }],
    ])('fails as %s when %s', async (failure, _description, fault) => {
        const { stub, startUrl, result } = await startVerification();
        stub.setFaults({ createSession: fault });

        await requestLoad(buildResultLink(startUrl));

        expect(await result).toEqual({ status: 'failed', failure });
    });
});

describe('the WebView', () => {
    test("loads a provider's page", async () => {
        await startVerification();

        expect(await requestLoad('https://eid.example/authorize')).toBe(true);
    });

    test('hands an app-switch link to the system instead of loading it', async () => {
        const { services } = await startVerification();

        expect(await requestLoad(APP_SWITCH_URL)).toBe(false);
        expect(services.links.getOpenedUrls()).toEqual([APP_SWITCH_URL]);
    });

    test('neither loads nor opens an unlisted scheme', async () => {
        const { services } = await startVerification();

        expect(await requestLoad('tel:+46701740605')).toBe(false);
        expect(services.links.getOpenedUrls()).toEqual([]);
    });

    test('explains a missing eID app', async () => {
        const { services } = await startVerification();
        jest.spyOn(services.links, 'openUrl').mockRejectedValue(new Error('No app handles the URL'));

        await requestLoad(APP_SWITCH_URL);

        expect(await screen.findByText('The eID app didn’t open')).toBeOnTheScreen();
    });

    test.each([
        ['a resume link without parameters', 'ambocard://verified'],
        ['an app link with another state', 'ambocard://verified?error=cancelled&state=other'],
    ])('stays open after %s', async (_description, url) => {
        const { services } = await startVerification();

        await act(async () => services.links.receiveUrl(url));

        expect(queryWebView()).toBeOnTheScreen();
    });

    test("stays open on a provider's error page", async () => {
        await startVerification();

        await emitWebViewEvent('onHttpError', 'https://eid.example/authorize');

        expect(queryWebView()).toBeOnTheScreen();
    });

    test('returns to the page after Android has tried to load an app-switch link', async () => {
        await startVerification();

        await emitWebViewEvent('onError', APP_SWITCH_URL);

        expect(goBack).toHaveBeenCalledTimes(1);
    });

    test('fails as cancelled after Cancel', async () => {
        const { result } = await startVerification();

        await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

        expect(await result).toEqual({ status: 'failed', failure: 'cancelled' });
    });

    test.each([
        ['unreachable', 'the API does not load', 'onError', '/v1/eid/start'],
        ['provider_unavailable', 'the provider does not load', 'onError', 'https://eid.example/authorize'],
        ['failed', 'the API responds with an error', 'onHttpError', '/v1/eid/callback'],
        ['failed', 'iOS ends its process', 'onContentProcessDidTerminate', '/'],
        ['failed', 'Android ends its process', 'onRenderProcessGone', '/'],
    ])('fails as %s when %s', async (failure, _description, handlerName, url) => {
        const { startUrl, result } = await startVerification();

        await emitWebViewEvent(handlerName, new URL(url, startUrl).href);

        expect(await result).toEqual({ status: 'failed', failure });
    });
});
