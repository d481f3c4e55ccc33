import type { PermissionControl } from '../permission.ts';
import type { Unsubscribe } from '../unsubscribe.ts';

export interface Push extends PermissionControl {
    /** Android shows `name` in the system settings, and shows no permission prompt until the channel exists. */
    createChannel: (name: string) => Promise<void>;
    /** Returns null when push is unavailable, for example offline or in a build without a project ID. */
    getToken: () => Promise<string | null>;
    /** Calls `listener` for each message that arrives in the foreground. */
    subscribeToMessages: (listener: () => void) => Unsubscribe;
    /** Calls `listener` once for each tapped notification, including the one that launched the app. */
    subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
    /** Call this from the entry file, because the system runs `task` without mounting the app. */
    registerBackgroundTask: (task: () => Promise<void>) => void;
}
