import { createTrustSummaryUrl } from '../../support/links.ts';
import type { Scene } from '../scene.ts';
import { enterText, goOffline, openLink, openTab } from '../steps.ts';

const openProfile = openTab('Profile');
const openShareForm = [openProfile, 'Share trust summary'];
const checkUnknownCode = ['Check a trust code', enterText('Code or link', 'AAAAAAAA'), 'Show summary'];

export const TRUST_SCENES: Scene[] = [
    { name: 'rate', steps: [/Erik Berg/, 'Rate'], expectedText: 'Save rating' },
    { name: 'rate-unrated', steps: [/Liis Kask/, 'Rate'], expectedText: 'How was it to deal with them?' },
    { name: 'rate-waiting', steps: [/Viktor Sandell/, 'Accept', 'Rate'], expectedText: /^Rating opens/ },
    { name: 'my-ratings', steps: [openProfile, 'My ratings'], expectedText: 'Reliability' },
    {
        name: 'my-ratings-empty',
        loginName: 'jonas',
        steps: ['Continue', openProfile, 'My ratings'],
        expectedText: /^People can rate you/,
    },
    { name: 'share-trust-summary', steps: openShareForm, expectedText: 'Create link' },
    { name: 'share-trust-summary-offline', steps: [goOffline, ...openShareForm], expectedText: /^Creating a link/ },
    {
        name: 'trust-share',
        steps: [...openShareForm, enterText('Made for (optional)', 'Blue city bike'), 'Create link'],
        expectedText: 'Share link',
    },
    {
        name: 'trust-share-qr-code',
        steps: [...openShareForm, 'Create link', 'QR code'],
        expectedText: 'Share as image',
    },
    { name: 'trust-share-revoke', steps: [...openShareForm, 'Create link', 'Revoke'], expectedText: /^Revoke this/ },
    { name: 'ask-for-ratings', steps: [openProfile, 'Ask for ratings'], expectedText: 'How it works' },
    { name: 'trust-viewer', loginName: null, steps: [openLink(createTrustSummaryUrl)], expectedText: 'Reliability' },
    { name: 'trust-viewer-entry', loginName: null, steps: ['Check a trust code'], expectedText: 'Show summary' },
    { name: 'trust-viewer-unavailable', loginName: null, steps: checkUnknownCode, expectedText: /no longer available/ },
    {
        name: 'trust-viewer-offline',
        loginName: null,
        steps: [goOffline, ...checkUnknownCode],
        expectedText: 'Checking a code needs a connection',
    },
];
