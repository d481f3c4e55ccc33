import type { Field } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { formatFieldLabel } from '../../formatting/fields.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useProfile, useRelations } from '../../store/hooks.ts';
import { findEndingRelations } from '../../selectors/cards.ts';
import { useEndingConfirmation } from '../cards/useEndingConfirmation.ts';

export function DeleteFieldButton({ field, onDeleted }: { field: Field; onDeleted: () => void }): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const confirm = useConfirm();
    const confirmEnding = useEndingConfirmation();
    const enqueueWrite = useEnqueueWrite();
    const { cards, fields } = useProfile();
    const relations = useRelations();

    function confirmDeletion(): Promise<boolean> {
        return confirm({
            title: t('delete.title', { label: formatFieldLabel(field) }),
            message: t('delete.message'),
            confirmLabel: t('common:actions.delete'),
            destructive: true,
        });
    }

    async function deleteField(): Promise<void> {
        const changedCards = cards.filter((card) => card.fieldIds.includes(field.id));
        const remainingFields = fields.filter(({ id }) => id !== field.id);
        const endingRelations = findEndingRelations(relations, changedCards, remainingFields);
        const endRelationIds = endingRelations.map((relation) => relation.id);
        const isConfirmed =
            endingRelations.length > 0 ? await confirmEnding(endingRelations, 'delete') : await confirmDeletion();

        if (
            isConfirmed &&
            (await enqueueWrite('deleteField', { params: { id: field.id }, query: { endRelationIds } }))
        ) {
            onDeleted();
        }
    }

    return <Button label={t('delete.action')} variant="destructive" onPress={deleteField} />;
}
