import type { Relation } from '@ambocard/core';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { formatCounterpartNames } from '../../formatting/members.ts';

type ConfirmEnding = (endingRelations: Relation[], action: 'save' | 'delete') => Promise<boolean>;

/** Returns a function that names the relations that a change would end, and asks whether to make it. */
export function useEndingConfirmation(): ConfirmEnding {
    const { t } = useTranslation('cards');
    const confirm = useConfirm();

    return (endingRelations, action) =>
        confirm({
            title: t('ending.title', { count: endingRelations.length }),
            message: t('ending.message', { names: formatCounterpartNames(endingRelations) }),
            confirmLabel: t(`ending.${action}`),
            destructive: true,
        });
}
