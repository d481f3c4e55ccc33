import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createEidVerifier } from '../../../src/services/verification/eidVerifier.tsx';
import { buildResultLink, setUpVerifier } from './setUpVerifier.tsx';
import { queryWebView } from './webViewDouble.tsx';

jest.mock('react-native-webview', () => jest.requireActual('./webViewDouble.tsx'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), dismissAuthSession: jest.fn() }));

afterEach(() => jest.clearAllMocks());

async function startVerification() {
    const context = await setUpVerifier();
    const openedUrl = Promise.withResolvers();
    const authSession = Promise.withResolvers();

    jest.mocked(openAuthSessionAsync).mockImplementation((url) => {
        openedUrl.resolve(new URL(url));

        return authSession.promise;
    });

    const result = context.verifier.verifyIdentity({ country: 'DK', eidName: 'MitID', browserMode: 'system' });

    return { ...context, result, startUrl: await openedUrl.promise, endAuthSession: authSession.resolve };
}

test('opens a private authentication session instead of the WebView', async () => {
    const { startUrl } = await startVerification();

    expect(openAuthSessionAsync).toHaveBeenCalledWith(startUrl.href, 'ambocard://verified', {
        preferEphemeralSession: true,
    });
    expect(queryWebView()).toBeNull();
});

test('verifies when the session ends at the result link', async () => {
    const { startUrl, result, endAuthSession } = await startVerification();

    endAuthSession({ type: 'success', url: buildResultLink(startUrl) });

    expect((await result).status).toBe('verified');
});

test.each(['cancel', 'dismiss'])('fails as cancelled when the session ends with type=%s', async (type) => {
    const { result, endAuthSession } = await startVerification();

    endAuthSession({ type });

    expect(await result).toEqual({ status: 'failed', failure: 'cancelled' });
});

test('is pending, not failed, after a resume link without parameters', async () => {
    const { result, endAuthSession } = await startVerification();

    endAuthSession({ type: 'success', url: 'ambocard://verified' });

    expect(await result).toEqual({ status: 'pending' });
});

test('dismisses the session, on iOS only, when the result arrives as an app link', async () => {
    const { services, startUrl, result } = await startVerification();

    services.links.receiveUrl(buildResultLink(startUrl));
    await result;

    expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

describe('resumeVerification', () => {
    test('redeems a result that arrives after the browser was dismissed', async () => {
        const { verifier, startUrl, endAuthSession } = await startVerification();
        endAuthSession({ type: 'dismiss' });

        const result = await verifier.resumeVerification(buildResultLink(startUrl));

        expect(result.status).toBe('verified');
    });

    test('redeems a result in a new process', async () => {
        const { services, startUrl } = await startVerification();

        const result = await createEidVerifier(services).resumeVerification(buildResultLink(startUrl));

        expect(result.status).toBe('verified');
    });

    test('ignores a result that an earlier process has redeemed', async () => {
        const { services, startUrl } = await startVerification();
        await createEidVerifier(services).resumeVerification(buildResultLink(startUrl));

        expect(await createEidVerifier(services).resumeVerification(buildResultLink(startUrl))).toBeNull();
    });

    test('keeps the attempt after a link with another state', async () => {
        const { services, startUrl } = await startVerification();
        const verifier = createEidVerifier(services);
        await verifier.resumeVerification('ambocard://verified?error=cancelled&state=other');

        const result = await verifier.resumeVerification(buildResultLink(startUrl));

        expect(result.status).toBe('verified');
    });

    test.each([
        ['a result that this phone did not request', 'ambocard://verified?code=one-time-code&state=other'],
        ['a result without a state', 'ambocard://verified?code=one-time-code'],
        ['a resume link', 'ambocard://verified'],
        ['an invite link', 'https://ambocard.example/i/7KQ4M201ABCD'],
    ])('ignores %s', async (_description, url) => {
        const { verifier } = await setUpVerifier();

        expect(await verifier.resumeVerification(url)).toBeNull();
    });
});
