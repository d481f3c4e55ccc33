import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingChangesContainer } from '../containers/sync/PendingChangesContainer.tsx';
import { useHeader } from '../navigation/useHeader.tsx';

export function PendingChangesScreen(): ReactElement {
    const { t } = useTranslation('sync');
    useHeader(t('pendingChanges.title'));

    return <PendingChangesContainer />;
}
