import { buildRouteUrl, type EidCountry } from '@ambocard/core';
import { createApiClient } from '../../api/apiClient.ts';
import { createTaskQueue } from '../../sync/concurrency.ts';
import type { Links } from '../links/links.ts';
import type { Services } from '../services.ts';
import type { Unsubscribe } from '../unsubscribe.ts';
import type { BrowserOutcome, BrowserRequest, EidBrowser } from './eidBrowser.ts';
import type { IdVerifier, VerificationResult } from './idVerifier.ts';
import { parseResultLink, type ResultLink } from './resultLink.ts';
import { settleSessionRequest } from './sessionRequest.ts';
import { createSystemBrowser } from './systemBrowser.ts';
import { createAttempt, createCodeChallenge, readAttempt, removeAttempt, writeAttempt } from './verificationAttempt.ts';
import { createWebViewBrowser } from './webViewBrowser.tsx';

type Dependencies = Pick<
    Services,
    'config' | 'cryptography' | 'deviceInfo' | 'fetch' | 'keyValueStorage' | 'links' | 'secureStorage'
>;

/** An eID app can return to the default browser instead of `browser`. The result then arrives as an app link. */
function waitForOutcome(
    browser: EidBrowser,
    links: Links,
    request: BrowserRequest,
    state: string
): Promise<BrowserOutcome> {
    let unsubscribe: Unsubscribe;

    const outcome = new Promise<BrowserOutcome>((resolve, reject) => {
        unsubscribe = links.subscribe((url) => {
            const resultLink = parseResultLink(url);

            if (resultLink?.state === state) {
                resolve({ status: 'redirected', resultLink });
                browser.close();
            }
        });

        browser.open(request).then(resolve, reject);
    });

    return outcome.finally(() => unsubscribe());
}

export function createEidVerifier(dependencies: Dependencies): IdVerifier {
    const { config, cryptography, deviceInfo, links, secureStorage } = dependencies;
    const { callApi } = createApiClient(dependencies);
    const browsers = { webview: createWebViewBrowser(links), system: createSystemBrowser() };
    // One result link can arrive several times. In a queue, only the first delivery finds the stored attempt.
    const runInOrder = createTaskQueue();

    /** Returns null when the link does not belong to the stored attempt. */
    async function redeemResultLink(resultLink: ResultLink): Promise<VerificationResult | null> {
        const attempt = await readAttempt(secureStorage);

        if (attempt?.state !== resultLink.state) {
            return null;
        }

        await removeAttempt(secureStorage);

        if ('error' in resultLink) {
            return { status: 'failed', failure: resultLink.error };
        }

        const body = {
            exchangeCode: resultLink.exchangeCode,
            codeVerifier: attempt.codeVerifier,
            deviceName: deviceInfo.getDeviceName() ?? '',
        };

        return settleSessionRequest(callApi('createSession', { body }));
    }

    async function runVerification({
        country,
        browserMode,
        appSwitchPrefixes,
    }: EidCountry): Promise<VerificationResult> {
        const attempt = createAttempt(cryptography);
        await writeAttempt(secureStorage, attempt);

        const codeChallenge = await createCodeChallenge(cryptography, attempt.codeVerifier);
        const query = { country, codeChallenge, state: attempt.state };
        const startUrl = config.apiUrl + buildRouteUrl('startVerification', { query });
        const request = { startUrl, appSwitchPrefixes };
        const outcome = await waitForOutcome(browsers[browserMode], links, request, attempt.state);

        if (outcome.status !== 'redirected') {
            // The attempt stays stored, because a browser in the background can still deliver its result.
            return outcome;
        }

        return (await redeemResultLink(outcome.resultLink)) ?? { status: 'failed', failure: 'failed' };
    }

    return {
        verifyIdentity: (eidCountry) => runInOrder(() => runVerification(eidCountry)),
        async resumeVerification(url) {
            const resultLink = parseResultLink(url);

            return resultLink && runInOrder(() => redeemResultLink(resultLink));
        },
        VerificationModal: browsers.webview.BrowserModal,
    };
}
