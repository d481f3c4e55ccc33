import type { Card } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/molecules/ActionSheet.tsx';
import { useAlert, useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { formatCardName } from '../../formatting/cards.ts';
import { formatCounterpartNames } from '../../formatting/members.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useRelations } from '../../store/hooks.ts';
import { findRelationsUsingCards } from '../../selectors/cards.ts';
import type { CardEditorTarget } from './useCardForm.ts';

interface CardActionSheetProps {
    card: Card;
    onOpenCardEditor: (target: CardEditorTarget) => unknown;
    onDismiss: () => void;
}

export function CardActionSheet({ card, onOpenCardEditor, onDismiss }: CardActionSheetProps): ReactElement {
    const { t } = useTranslation(['cards', 'common']);
    const confirm = useConfirm();
    const showAlert = useAlert();
    const enqueueWrite = useEnqueueWrite();
    const usingRelations = findRelationsUsingCards(useRelations(), [card]);
    const name = formatCardName(card);

    async function deleteCard(): Promise<void> {
        if (usingRelations.length > 0) {
            return showAlert({
                title: t('inUse.title', { name }),
                message: t('inUse.message', { names: formatCounterpartNames(usingRelations) }),
            });
        }

        const isConfirmed = await confirm({
            title: t('delete.title', { name }),
            message: t('delete.message'),
            confirmLabel: t('delete.confirm'),
            destructive: true,
        });

        if (isConfirmed) {
            await enqueueWrite('deleteCard', { params: { id: card.id } });
        }
    }

    const actions: SheetAction[] = [
        { icon: 'edit', label: t('common:actions.edit'), onPress: () => onOpenCardEditor({ cardId: card.id }) },
        { icon: 'copy', label: t('duplicate'), onPress: () => onOpenCardEditor({ sourceCardId: card.id }) },
    ];

    if (!card.preset) {
        actions.push({ icon: 'delete', label: t('common:actions.delete'), destructive: true, onPress: deleteCard });
    }

    return <ActionSheet visible title={name} actions={actions} onDismiss={onDismiss} />;
}
