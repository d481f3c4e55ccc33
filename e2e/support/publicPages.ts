import { TEST_LOGINS } from '@ambocard/dev/server/testLogins.ts';
import { createInviteUrl, createTrustSummaryUrl } from './links.ts';

interface PublicPage {
    name: string;
    getUrl: () => string | Promise<string>;
    heading: string | RegExp;
}

export const PUBLIC_PAGES: PublicPage[] = [
    { name: 'home', getUrl: () => '/', heading: 'Know who you’re sharing with' },
    { name: 'code-entry', getUrl: () => '/t', heading: 'Check a trust code' },
    { name: 'code-entry-invalid', getUrl: () => '/t?code=ABC', heading: 'Check a trust code' },
    { name: 'trust-summary', getUrl: createTrustSummaryUrl, heading: 'Trust summary' },
    { name: 'trust-summary-unavailable', getUrl: () => '/t/AAAAAAAA', heading: 'This summary is no longer available.' },
    { name: 'invite', getUrl: () => createInviteUrl(TEST_LOGINS.maja.identity), heading: /invited to swap cards/ },
    { name: 'invite-expired', getUrl: () => '/i/AAAAAAAAAAAA', heading: 'Code expired' },
    { name: 'rating-request', getUrl: () => '/rating-request?label=Blue+city+bike', heading: /asks for your ratings/ },
    { name: 'privacy', getUrl: () => '/privacy', heading: /^Privacy/ },
    { name: 'terms', getUrl: () => '/terms', heading: /^Terms/ },
    { name: 'delete-account', getUrl: () => '/delete-account', heading: /^Delete/ },
];
