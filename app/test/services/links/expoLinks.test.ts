import * as Linking from 'expo-linking';
import { createExpoLinks } from '../../../src/services/links/expoLinks.ts';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), openURL: jest.fn() }));

test('passes on a URL that arrives while the app runs', () => {
    const listener = jest.fn();
    createExpoLinks().subscribe(listener);

    Linking.addEventListener.mock.lastCall[1]({ url: 'ambocard://verified' });

    expect(listener).toHaveBeenCalledWith('ambocard://verified');
});

test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    await expect(createExpoLinks().openUrl('bankid:///')).rejects.toThrow('Unable to open URL');
});
