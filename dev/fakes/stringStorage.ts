/** Where a fake keeps its data: a Map in tests, and the tab's session storage in the preview. */
export interface StringStorage {
    get(key: string): string | undefined;
    set(key: string, value: string): void;
    delete(key: string): void;
    keys(): Iterable<string>;
}
