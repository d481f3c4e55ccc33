import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { canPromptForContacts } from '../../services/contacts/addressBook.ts';
import { useServices } from '../../services/servicesContext.ts';

interface ContactSyncActions {
    /** Shows the system's prompt, or its settings when it no longer prompts. */
    requestAccess: () => Promise<void>;
    setGloballyEnabled: (isEnabled: boolean) => Promise<void>;
    setRelationEnabled: (relationId: string, isEnabled: boolean) => Promise<boolean>;
}

/** Each action opens the global error dialog instead of rejecting. */
export function useContactSyncActions(): ContactSyncActions {
    const { contactSync, showError } = useRuntime();
    const { links } = useServices();
    const enqueueWrite = useEnqueueWrite();

    return {
        requestAccess() {
            const canPrompt = canPromptForContacts(contactSync.store.getState().permission);

            return (canPrompt ? contactSync.requestPermission() : links.openSettings()).catch(showError);
        },
        setGloballyEnabled: (isEnabled) => contactSync.setEnabled(isEnabled).catch(showError),
        setRelationEnabled: (id, contactSyncEnabled) =>
            enqueueWrite('updateRelationSettings', { params: { id }, body: { contactSyncEnabled } }),
    };
}
