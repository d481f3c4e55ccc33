import { TEST_LOGINS } from '@ambocard/dev/server/testLogins.ts';
import { signInToApi } from '../../support/api.ts';
import type { Scene, Step } from '../scene.ts';
import { failRoute, goOffline, openTab, restartApp, selectInPanel, stallRoute, waitForText } from '../steps.ts';

const openAccount = [openTab('Profile'), 'Account'];
const openContactSync = [...openAccount, 'Contact sync'];
const blockPastRelation = [
    'Past',
    /Simon Blom/,
    'More options',
    'Block',
    'Block',
    waitForText(/^You have blocked/),
    restartApp,
];
const signInOnSecondDevice: Step = () => signInToApi(TEST_LOGINS.ingrid.identity, 'iPhone 17');
const addMatchingContact: Step = (phone) => phone.addContact('Erik Padel', '070-174 06 22');

export const ACCOUNT_SCENES: Scene[] = [
    { name: 'account', steps: openAccount, expectedText: 'This phone' },
    {
        name: 'account-unavailable',
        loginName: null,
        steps: [failRoute('getProfile', 'internal_error'), (phone) => phone.openApp('maja')],
        expectedText: 'Your account couldn’t be opened',
    },
    { name: 'account-sign-out', steps: [...openAccount, 'Sign out'], expectedText: 'Sign out of this phone?' },
    {
        name: 'devices',
        loginName: 'ingrid',
        steps: [signInOnSecondDevice, 'Continue', ...openAccount, 'Devices'],
        expectedText: 'iPhone 17',
    },
    {
        name: 'devices-loading',
        steps: [stallRoute('listSessions'), ...openAccount, 'Devices'],
        expectedText: 'Devices',
        isLoading: true,
    },
    { name: 'devices-offline', steps: [goOffline, ...openAccount, 'Devices'], expectedText: /needs a connection/ },
    {
        name: 'devices-error',
        steps: [failRoute('listSessions', 'internal_error'), ...openAccount, 'Devices'],
        expectedText: 'Couldn’t load this list',
    },
    {
        name: 'blocked-members-empty',
        loginName: 'jonas',
        steps: ['Continue', ...openAccount, 'Blocked members'],
        expectedText: 'No one is blocked',
    },
    {
        name: 'blocked-members',
        steps: [...blockPastRelation, ...openAccount, 'Blocked members'],
        expectedText: 'Unblock',
    },
    { name: 'delete-account', steps: [...openAccount, 'Delete account'], expectedText: 'This can’t be undone' },
    {
        name: 'delete-account-confirm',
        steps: [...openAccount, 'Delete account', 'Delete my account'],
        expectedText: 'Delete for good',
    },
    {
        name: 'contact-sync',
        steps: [selectInPanel('Contacts', 'granted'), ...openContactSync],
        expectedText: /are in your contacts/,
    },
    {
        name: 'contact-sync-denied',
        steps: [selectInPanel('Contacts', 'blocked'), ...openContactSync],
        expectedText: /^No access/,
    },
    {
        name: 'contact-sync-limited',
        steps: [selectInPanel('Contacts', 'limited'), ...openContactSync],
        expectedText: /^Limited access/,
    },
    {
        name: 'contact-links',
        steps: [addMatchingContact, selectInPanel('Contacts', 'granted'), 'Link contacts'],
        expectedText: 'Link to “Erik Padel”',
    },
];
