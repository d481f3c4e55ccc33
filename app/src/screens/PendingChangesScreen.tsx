import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingChangesContainer } from '../containers/sync/PendingChangesContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function PendingChangesScreen({ navigation }: AppScreenProps<'PendingChanges'>): ReactElement {
    const { t } = useTranslation('sync');
    useHeader(t('pendingChanges.title'));

    return (
        <PendingChangesContainer
            onOpenRequest={(relationId) => navigation.navigate('RelationDetail', { relationId })}
        />
    );
}
