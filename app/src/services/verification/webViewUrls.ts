/** The `about:` URLs are those of a frame without a source. */
const PAGE_PREFIXES = ['https://', 'about:blank', 'about:srcdoc'];

const INTENT_URL = /^intent:([^#]*)#Intent;(?:.*;)?scheme=([^;]+);.*$/;

/** Returns the URL that opens an eID's app, or null when `url` is not an allowed app switch. */
export function getAppSwitchUrl(url: string, appSwitchPrefixes: string[]): string | null {
    // Linking.openURL does not parse Android's intent: syntax, so the URL that it wraps is rebuilt without its extras.
    const targetUrl = url.replace(INTENT_URL, '$2:$1');

    return appSwitchPrefixes.some((prefix) => targetUrl.startsWith(prefix)) ? targetUrl : null;
}

/** An http page is allowed only when `startUrl` uses http, which only the development configuration accepts. */
export function isAllowedPageUrl(url: string, startUrl: string): boolean {
    const prefixes = startUrl.startsWith('http://') ? [...PAGE_PREFIXES, 'http://'] : PAGE_PREFIXES;

    return prefixes.some((prefix) => url.startsWith(prefix));
}
