export interface KeyValueStorage {
    /** The result has no entry for a key that is not stored. */
    getItems: (keys: readonly string[]) => Promise<Map<string, string>>;
    setItems: (entries: readonly (readonly [key: string, value: string])[]) => Promise<void>;
    removeItems: (keys: readonly string[]) => Promise<void>;
    getKeys: () => Promise<readonly string[]>;
}
