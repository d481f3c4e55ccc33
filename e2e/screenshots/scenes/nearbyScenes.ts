import type { Scene } from '../scene.ts';
import { enterText, failRoute, goOffline, openTab, pressControl, selectInPanel } from '../steps.ts';

const openNearby = openTab('Nearby');
const becomeVisible = pressControl('switch', 'Visible for 15 min');
const openOwnCode = ['Add someone', 'Show my code'];
const openScanner = ['Add someone', 'Scan a code'];
const openCodeEntry = ['Add someone', 'Enter a code'];
const openInvites = ['Add someone', 'Invite by link'];

export const NEARBY_SCENES: Scene[] = [
    { name: 'nearby-hidden', steps: [openNearby], expectedText: /^Become visible/ },
    {
        name: 'nearby-denied',
        steps: [selectInPanel('Location', 'blocked'), openNearby],
        expectedText: /needs location/,
    },
    {
        name: 'nearby-approximate',
        steps: [selectInPanel('Location', 'approximate'), openNearby],
        expectedText: /needs precise location/,
    },
    { name: 'nearby-offline', steps: [goOffline, openNearby], expectedText: 'Nearby needs a connection' },
    {
        name: 'nearby-error',
        loginName: 'elsa',
        steps: [failRoute('createInvite', 'internal_error'), 'Continue', openNearby],
        expectedText: 'Couldn’t create your code',
    },
    // Visibility is stored on the server, so each of these two scenes has a member of its own.
    { name: 'nearby', loginName: 'jonas', steps: ['Continue', openNearby, becomeVisible], expectedText: 'Noor' },
    {
        name: 'nearby-empty',
        loginName: 'ingrid',
        steps: ['Continue', selectInPanel('This phone is at', '300 m north'), openNearby, becomeVisible],
        expectedText: 'No one nearby yet',
    },
    { name: 'my-code', steps: openOwnCode, expectedText: /^One use/ },
    { name: 'my-code-empty', loginName: 'jonas', steps: ['Continue', 'Show my code'], expectedText: /^One use/ },
    {
        name: 'my-code-offline',
        loginName: 'elsa',
        steps: ['Continue', goOffline, 'Show my code'],
        expectedText: 'Your code needs a connection',
    },
    { name: 'my-code-replace', steps: [...openOwnCode, 'Replace code'], expectedText: 'Replace your code?' },
    { name: 'scanner', steps: [selectInPanel('Camera', 'granted'), ...openScanner], expectedText: /^Point the camera/ },
    { name: 'scanner-first-use', steps: openScanner, expectedText: 'Scan with your camera' },
    {
        name: 'scanner-denied',
        steps: [selectInPanel('Camera', 'blocked'), ...openScanner],
        expectedText: 'Scanning needs the camera',
    },
    { name: 'enter-code', steps: openCodeEntry, expectedText: /^Type the code/ },
    {
        name: 'enter-code-invalid',
        steps: [...openCodeEntry, enterText('Invite code', 'ABC'), 'Continue'],
        expectedText: /^An invite code has/,
    },
    { name: 'invites-empty', loginName: 'jonas', steps: ['Continue', ...openInvites], expectedText: 'No open invites' },
    { name: 'invites', steps: [...openInvites, 'Share a new link'], expectedText: /^One use/ },
    { name: 'invites-offline', steps: [goOffline, ...openInvites], expectedText: 'A new invite needs a connection' },
    { name: 'invites-reusable', steps: [...openInvites, 'New reusable code'], expectedText: /^For a conference/ },
    { name: 'invite', steps: [...openInvites, 'New reusable code', 'Create code'], expectedText: 'Share link' },
    { name: 'invite-revoke', steps: [...openInvites, /^Reusable/, 'Revoke'], expectedText: 'Revoke this invite?' },
];
