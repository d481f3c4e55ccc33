/** A key may contain only letters, digits, `.`, `-` and `_`. On iOS the values survive an uninstall. */
export interface SecureStorage {
    /** Rejects when the value cannot be read, for example before the first unlock after a reboot. */
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}
