import type { Unsubscribe } from '../unsubscribe.ts';

export interface Links {
    /** Returns the URL that launched the app. */
    getInitialUrl: () => Promise<string | null>;
    /** Calls `listener` with each URL that arrives while the app runs. */
    subscribe: (listener: (url: string) => void) => Unsubscribe;
    /** Rejects when no installed app handles `url`. */
    openUrl: (url: string) => Promise<void>;
    openSettings: () => Promise<void>;
}
