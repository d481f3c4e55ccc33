import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/molecules/DialogProvider.tsx';

interface DiscardGuard {
    setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
    /** Call after a save, before navigating away. */
    allowLeaving: () => void;
}

/** Asks before a back button or gesture closes a screen that has unsaved changes. */
export function useDiscardGuard(): DiscardGuard {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
    const isLeavingAllowed = useRef(false);

    async function dispatchIfConfirmed(action: NavigationAction): Promise<void> {
        const isConfirmed = await confirm({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            cancelLabel: t('discard.cancel'),
            destructive: true,
        });

        if (isConfirmed) {
            navigation.dispatch(action);
        }
    }

    function allowLeaving(): void {
        isLeavingAllowed.current = true;
    }

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        if (isLeavingAllowed.current) {
            navigation.dispatch(data.action);
        } else {
            void dispatchIfConfirmed(data.action);
        }
    });

    return { setHasUnsavedChanges, allowLeaving };
}
