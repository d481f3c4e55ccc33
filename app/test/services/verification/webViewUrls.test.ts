import { getAppSwitchUrl, isAllowedPageUrl } from '../../../src/services/verification/webViewUrls.ts';

describe('getAppSwitchUrl', () => {
    const prefixes = ['bankid:', 'https://app.bankid.com/'];

    test.each(['bankid:///?autostarttoken=1', 'https://app.bankid.com/?autostarttoken=1'])('allows %s', (url) => {
        expect(getAppSwitchUrl(url, prefixes)).toBe(url);
    });

    test('unwraps an intent URL and drops its extras', () => {
        const url = 'intent:///?autostarttoken=1#Intent;package=com.bankid.bus;scheme=bankid;S.extra=1;end';

        expect(getAppSwitchUrl(url, prefixes)).toBe('bankid:///?autostarttoken=1');
    });

    test.each([
        ['an unlisted scheme', 'sms:+46701740605'],
        ['an intent URL with an unlisted scheme', 'intent://contacts#Intent;scheme=content;end'],
        ['an intent URL without a scheme', 'intent:#Intent;component=com.example/.Main;end'],
        ['a host that only starts like a listed one', 'https://app.bankid.com.example/'],
    ])('refuses %s', (_description, url) => {
        expect(getAppSwitchUrl(url, prefixes)).toBeNull();
    });
});

describe('isAllowedPageUrl', () => {
    const startUrl = 'https://ambocard.example/v1/eid/start';

    test.each(['https://eid.example/', 'about:blank'])('allows %s', (url) => {
        expect(isAllowedPageUrl(url, startUrl)).toBe(true);
    });

    test.each(['http://eid.example/', 'file:///page.html', 'data:text/html,page'])('refuses %s', (url) => {
        expect(isAllowedPageUrl(url, startUrl)).toBe(false);
    });

    test('allows http when the API itself uses it', () => {
        expect(isAllowedPageUrl('http://localhost:4000/auth', 'http://localhost:3000/v1/eid/start')).toBe(true);
    });
});
