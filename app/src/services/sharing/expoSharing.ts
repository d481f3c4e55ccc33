import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile, Sharing } from './sharing.ts';

async function shareFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
    const directory = new Directory(Paths.cache, 'shared');

    // On Android the receiving app can read the file after shareAsync resolves, so the next share deletes it.
    if (directory.exists) {
        directory.delete();
    }

    directory.create();

    const file = new File(directory, name);

    await file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
}

export function createExpoSharing(): Sharing {
    return {
        // expo-sharing accepts only local files.
        async shareText(text) {
            await Share.share({ message: text });
        },
        shareFile,
    };
}
