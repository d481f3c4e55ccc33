import * as SecureStore from 'expo-secure-store';
import { createExpoSecureStorage } from '../../../src/services/secureStorage/expoSecureStorage.ts';

jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}));

test('stores a value so that the background task can read it on a locked phone', async () => {
    await createExpoSecureStorage().setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});

test('rejects instead of returning null when the Keychain is unreadable', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(createExpoSecureStorage().getItem('key')).rejects.toThrow('User interaction is not allowed');
});
