import type { Scene } from '../scene.ts';
import { failRoute, goOffline, restartApp } from '../steps.ts';

export const WELCOME_SCENES: Scene[] = [
    { name: 'welcome', loginName: null, steps: [], expectedText: /^Sweden/ },
    { name: 'welcome-countries', loginName: null, steps: [/^Country/], expectedText: 'Choose your country' },
    {
        name: 'welcome-cancelled',
        loginName: null,
        steps: ['Verify with eID', 'Close'],
        expectedText: 'Verification not completed',
    },
    { name: 'welcome-offline', loginName: null, steps: [goOffline], expectedText: 'Verification needs a connection' },
    {
        name: 'welcome-signed-out',
        steps: [failRoute('getProfile', 'unauthenticated'), restartApp],
        expectedText: 'You’ve been signed out',
    },
];
