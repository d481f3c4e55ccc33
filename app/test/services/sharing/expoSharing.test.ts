import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createExpoSharing } from '../../../src/services/sharing/expoSharing.ts';

jest.mock('expo-sharing', () => ({
    shareAsync: jest.fn(async (url) => {
        if (!url.startsWith('file://')) {
            throw new Error('Only local file URLs are supported');
        }
    }),
}));

const EXPORT_FILE = { name: 'export.json', mimeType: 'application/json', content: '{"name":"Åsa"}', encoding: 'utf8' };
const IMAGE_FILE = { name: 'code.png', mimeType: 'image/png', content: 'iVBORw==', encoding: 'base64' };

async function shareFile(file) {
    await createExpoSharing().shareFile(file);

    return new File(shareAsync.mock.lastCall[0]);
}

test('shares a link as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await createExpoSharing().shareText('https://ambocard.example/t/7KQ4M2XD');

    expect(share).toHaveBeenCalledWith({ message: 'https://ambocard.example/t/7KQ4M2XD' });
});

test('shares text content as a local file', async () => {
    const file = await shareFile(EXPORT_FILE);

    expect(await file.text()).toBe('{"name":"Åsa"}');
});

test('decodes base64 content', async () => {
    const file = await shareFile(IMAGE_FILE);

    expect([...(await file.bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('deletes the previously shared file', async () => {
    const previousFile = await shareFile(EXPORT_FILE);

    await shareFile(IMAGE_FILE);

    expect(previousFile.exists).toBe(false);
});
