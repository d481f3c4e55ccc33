import type { Scene } from '../scene.ts';
import { enterText, failRoute, goBack, goOffline, openTab, pressControl } from '../steps.ts';

const openProfile = openTab('Profile');
const openCards = openTab('Cards');
const editEmail = [openProfile, /^Work e-mail/, enterText('E-mail address', 'maja@studio.example'), 'Save'];

export const PROFILE_SCENES: Scene[] = [
    { name: 'profile-setup', loginName: 'jonas', steps: [], expectedText: 'How can people reach you?' },
    { name: 'profile', steps: [openProfile], expectedText: 'Your details' },
    { name: 'profile-empty', loginName: 'jonas', steps: ['Continue', openProfile], expectedText: 'No ratings yet' },
    { name: 'profile-pending-sync', steps: [goOffline, ...editEmail], expectedText: 'pending sync' },
    { name: 'pending-changes', steps: [goOffline, ...editEmail, 'Review changes'], expectedText: /^Change detail/ },
    {
        name: 'pending-changes-rejected',
        steps: [failRoute('putField', 'version_conflict'), ...editEmail, 'Review changes'],
        expectedText: /^Not saved/,
    },
    { name: 'field-editor', steps: [openProfile, /^Mobile/], expectedText: 'Edit detail' },
    {
        name: 'field-editor-invalid',
        steps: [openProfile, 'Add a detail', enterText('Phone number', '123'), 'Save'],
        expectedText: 'This number is too short.',
    },
    {
        name: 'field-editor-delete',
        steps: [openProfile, /^Mobile/, 'Delete detail'],
        expectedText: /^End \d+ relations/,
    },
    {
        name: 'criteria',
        steps: [openProfile, 'Criteria', pressControl('switch', 'Minimum rating')],
        expectedText: 'Lowest average',
    },
    { name: 'cards', steps: [openCards], expectedText: 'Your cards' },
    { name: 'cards-empty', loginName: 'jonas', steps: ['Continue', openCards], expectedText: 'Tap to add one' },
    { name: 'cards-options', steps: [openCards, 'Options for Work'], expectedText: 'Duplicate' },
    { name: 'cards-in-use', steps: [openCards, 'Options for Work', 'Delete'], expectedText: /is in use$/ },
    {
        name: 'card-editor-discard',
        steps: [openCards, 'New card', enterText('Card name', 'Club'), goBack],
        expectedText: 'Discard your changes?',
    },
    { name: 'card-editor', steps: [openCards, 'Work'], expectedText: 'Edit card' },
    {
        name: 'card-editor-invalid',
        steps: [openCards, 'New card', 'Save'],
        expectedText: 'Choose at least one detail.',
    },
];
