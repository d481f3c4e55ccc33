import { useRef, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BrowserOutcome, BrowserRequest } from './eidBrowser.ts';
import type { VerificationFailure } from './idVerifier.ts';
import { parseResultLink } from './resultLink.ts';
import { getAppSwitchUrl, isAllowedPageUrl } from './webViewUrls.ts';

export interface WebViewRequest extends BrowserRequest {
    /** Can be called several times. Only the first call counts. */
    onOutcome: (outcome: BrowserOutcome) => void;
}

interface EidWebViewProps extends WebViewRequest {
    onAppSwitch: (url: string) => void;
}

export function EidWebView({ startUrl, appSwitchPrefixes, onOutcome, onAppSwitch }: EidWebViewProps): ReactElement {
    // The library's default type argument, undefined, reduces the props to `never`.
    const webViewRef = useRef<WebView<object>>(null);

    function reportFailure(failure: VerificationFailure): void {
        onOutcome({ status: 'failed', failure });
    }

    function isApiUrl(url: string): boolean {
        return url.startsWith(`${new URL(startUrl).origin}/`);
    }

    function handleLoadRequest({ url }: { url: string }): boolean {
        const resultLink = parseResultLink(url);
        const appSwitchUrl = getAppSwitchUrl(url, appSwitchPrefixes);

        if (resultLink) {
            onOutcome({ status: 'redirected', resultLink });
        } else if (appSwitchUrl) {
            onAppSwitch(appSwitchUrl);
        }

        return appSwitchUrl === null && isAllowedPageUrl(url, startUrl);
    }

    function handleLoadError(event: NativeSyntheticEvent<{ url: string }>): void {
        const { url } = event.nativeEvent;

        // iOS reports the URL of the current page, which is empty when the first request fails.
        if (url === '' || isApiUrl(url)) {
            reportFailure('unreachable');
        } else if (isAllowedPageUrl(url, startUrl)) {
            reportFailure('provider_unavailable');
        } else {
            // Android tries to load an app link itself when handleLoadRequest takes over 250 ms.
            event.preventDefault();
            webViewRef.current?.goBack();
        }
    }

    return (
        <WebView<object>
            ref={webViewRef}
            source={{ uri: startUrl }}
            incognito
            startInLoadingState
            // A URL outside the whitelist, or in a new window, would bypass onShouldStartLoadWithRequest.
            originWhitelist={['*']}
            setSupportMultipleWindows={false}
            onShouldStartLoadWithRequest={handleLoadRequest}
            onError={handleLoadError}
            // A provider's error page is written for people, so it stays visible. The API's is JSON.
            onHttpError={({ nativeEvent }) => isApiUrl(nativeEvent.url) && reportFailure('failed')}
            onContentProcessDidTerminate={() => reportFailure('failed')}
            onRenderProcessGone={() => reportFailure('failed')}
        />
    );
}
