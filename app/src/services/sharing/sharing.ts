export interface SharedFile {
    /** Includes the extension, from which iOS derives the file type. */
    name: string;
    mimeType: string;
    content: string;
    encoding: 'utf8' | 'base64';
}

/** Opens the system share sheet. Closing the sheet without sharing is not an error. */
export interface Sharing {
    shareText: (text: string) => Promise<void>;
    shareFile: (file: SharedFile) => Promise<void>;
}
