export interface EditorCallbacks {
    onDirtyChange: (isDirty: boolean) => void;
    /** Called once the change is in the outbox. */
    onDone: () => void;
}
