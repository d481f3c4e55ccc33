import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from './screenActions.ts';

/** Opens Account, and then the screen of the row `rowTitle`. */
export async function openAccount(rowTitle?: string) {
    await openTab('Profile');
    await pressButton('Account');

    if (rowTitle) {
        await pressButton(rowTitle);
    }
}

export function findWelcomeButton() {
    return screen.findByRole('button', { name: 'Verify with eID', disabled: false });
}
