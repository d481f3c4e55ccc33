import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogVisibilityContext } from '../dialogVisibilityContext.ts';
import { ConfirmDialog, type DialogContent } from './ConfirmDialog.tsx';

type OpenDialog = (content: DialogContent) => Promise<boolean>;

interface DialogRequest {
    content: DialogContent;
    resolve: (isConfirmed: boolean) => void;
}

const DialogContext = createContext<OpenDialog>(() => {
    throw new Error('useConfirm and useAlert require a DialogProvider ancestor');
});

/** Shows the requested dialogs one at a time, in order. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
    const [queue, setQueue] = useState<DialogRequest[]>([]);
    const [currentRequest] = queue;

    const openDialog = useCallback<OpenDialog>(
        (content) => new Promise((resolve) => setQueue((requests) => [...requests, { content, resolve }])),
        []
    );

    function closeDialog(isConfirmed: boolean): void {
        setQueue((requests) => requests.filter((request) => request !== currentRequest));
        currentRequest?.resolve(isConfirmed);
    }

    return (
        <DialogContext value={openDialog}>
            <DialogVisibilityContext value={currentRequest !== undefined}>{children}</DialogVisibilityContext>
            {currentRequest && <ConfirmDialog {...currentRequest.content} onClose={closeDialog} />}
        </DialogContext>
    );
}

/** Returns a function that asks a question, and resolves to whether the user confirmed. */
export function useConfirm(): OpenDialog {
    const { t } = useTranslation();
    const openDialog = use(DialogContext);

    return useCallback((content) => openDialog({ cancelLabel: t('actions.cancel'), ...content }), [openDialog, t]);
}

/** Returns a function that shows a message, and resolves when the user closes it. */
export function useAlert(): (content: Pick<DialogContent, 'title' | 'message'>) => Promise<void> {
    const { t } = useTranslation();
    const openDialog = use(DialogContext);

    return useCallback(
        async (content) => {
            await openDialog({ confirmLabel: t('actions.ok'), ...content });
        },
        [openDialog, t]
    );
}
