import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PastRelationsContainer } from '../containers/relations/PastRelationsContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function PastRelationsScreen({ navigation }: AppScreenProps<'PastRelations'>): ReactElement {
    const { t } = useTranslation('relations');

    useHeader(t('past.title'));

    return (
        <PastRelationsContainer
            onOpenRelation={(relationId) => navigation.navigate('RelationDetail', { relationId })}
        />
    );
}
