import { COUNTERPARTS, NEARBY_PEOPLE } from '@ambocard/dev/server/seed/people.ts';
import { TEST_LOGINS } from '@ambocard/dev/server/testLogins.ts';
import { createInviteUrl } from '../../support/links.ts';
import { receiveCounterOffer, receiveExtensionOffer } from '../counterpartSteps.ts';
import type { Scene } from '../scene.ts';
import { enterText, failRoute, goOffline, openLink, pressControl, selectInPanel } from '../steps.ts';

const LONG_NAME = 'Maximiliana-Wilhelmina-Charlotta-Alexandra-Josefina-Victoria';
const LONG_NAME_IDENTITY = { ...NEARBY_PEOPLE.sofia.identity, subject: 'long-name', givenName: LONG_NAME };

const allowContacts = selectInPanel('Contacts', 'granted');
const openAdultInvite = openLink(() => createInviteUrl(NEARBY_PEOPLE.sofia.identity));
const openMinorInvite = openLink(() => createInviteUrl(TEST_LOGINS.elsa.identity));
const openLongNameInvite = openLink(() => createInviteUrl(LONG_NAME_IDENTITY));
const openUnknownInvite = openLink(() => 'AAAAAAAAAAAA');
const chooseMismatchedCard = [/Viktor Sandell/, 'Change your card', pressControl('radio', 'Dating')];

export const RELATION_SCENES: Scene[] = [
    { name: 'relations', steps: [allowContacts], expectedText: 'Active relations' },
    { name: 'relations-first-use', steps: [], expectedText: 'Keep your contacts up to date' },
    { name: 'relations-empty', loginName: 'jonas', steps: ['Continue'], expectedText: 'No relations yet' },
    { name: 'relations-offline', steps: [allowContacts, goOffline], expectedText: 'You’re offline' },
    { name: 'relations-no-match', steps: [enterText('Search', 'Zoe')], expectedText: 'No one matches' },
    { name: 'relations-add', steps: ['Add someone'], expectedText: 'Invite by link' },
    { name: 'past-relations', steps: ['Past'], expectedText: 'Anna Ek' },
    { name: 'relation', steps: [allowContacts, /Amira Haddad/], expectedText: 'Up to date' },
    { name: 'relation-stop', steps: [/Amira Haddad/, 'Stop sharing'], expectedText: 'Stop sharing with Amira?' },
    {
        name: 'relation-stopped-offline',
        steps: [goOffline, /Amira Haddad/, 'Stop sharing', 'Stop sharing'],
        expectedText: 'Amira still has access',
    },
    { name: 'relation-expired', steps: ['Past', /Anna Ek/], expectedText: 'Request again' },
    { name: 'relation-block', steps: [/Amira Haddad/, 'More options', 'Block'], expectedText: 'Block Amira Haddad?' },
    { name: 'relation-note', steps: [/Amira Haddad/, 'Private note'], expectedText: 'Only you can see this' },
    { name: 'change-card', steps: [/Amira Haddad/, 'Change my card'], expectedText: 'Share this card' },
    { name: 'report', steps: [/Amira Haddad/, 'More options', 'Report'], expectedText: 'Send report' },
    { name: 'request', steps: [/Viktor Sandell/], expectedText: 'Viktor offers' },
    { name: 'request-card-choice', steps: [/Viktor Sandell/, 'Change your card'], expectedText: 'Choose your card' },
    {
        name: 'request-mismatch',
        steps: chooseMismatchedCard,
        expectedText: 'Your card doesn’t match the request',
    },
    { name: 'request-counter-offer', steps: [...chooseMismatchedCard, 'Counter-offer'], expectedText: /^Offer your/ },
    { name: 'request-decline', steps: [/Viktor Sandell/, 'Decline'], expectedText: 'Decline the request?' },
    { name: 'request-accepted-offline', steps: [goOffline, /Viktor Sandell/, 'Accept'], expectedText: /^You agreed/ },
    {
        name: 'request-queued',
        steps: [goOffline, openUnknownInvite, 'Send request'],
        expectedText: 'Your request is saved',
    },
    { name: 'request-below-criteria', steps: [/^Below your criteria/, /Kim Dahl/], expectedText: 'Continue anyway' },
    {
        name: 'request-rejected',
        steps: [failRoute('createRelation', 'request_cooldown'), openAdultInvite, 'Send request'],
        expectedText: 'The request wasn’t sent',
    },
    { name: 'request-sent', steps: [/Freja/], expectedText: 'Waiting for Freja' },
    { name: 'new-request', steps: [openAdultInvite], expectedText: 'Swap cards with Sofia' },
    { name: 'new-request-categories', steps: [openAdultInvite, /^You ask for/], expectedText: /want in return/ },
    { name: 'new-request-minor', steps: [openMinorInvite], expectedText: 'This person is under 18' },
    { name: 'new-request-expired', steps: [openUnknownInvite], expectedText: 'Code expired' },
    { name: 'new-request-offline', steps: [goOffline, openUnknownInvite], expectedText: /without a connection/ },
    {
        name: 'request-counter-offer-received',
        steps: [receiveCounterOffer(COUNTERPARTS.freja), /Freja/],
        expectedText: /^Freja.* made a counter-offer$/,
    },
    {
        name: 'relation-extension-offer',
        steps: [receiveExtensionOffer(COUNTERPARTS.amira), /Amira Haddad/],
        expectedText: 'Amira has offered more time',
    },
    { name: 'request-long-name', steps: [openLongNameInvite, 'Send request'], expectedText: /^Waiting for Maxi/ },
    { name: 'relations-long-name', steps: [allowContacts], expectedText: /^Maxi/ },
];
