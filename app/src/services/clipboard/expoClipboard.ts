import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from './clipboard.ts';

export function createExpoClipboard(): Clipboard {
    return {
        async copyText(text) {
            await setStringAsync(text);
        },
    };
}
